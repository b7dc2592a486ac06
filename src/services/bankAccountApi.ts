import {bankAccountRoute, banksRoute, saveBankAccountRoute} from '../../models/bankAccounts';
import {api} from '.';
import {mutation, query} from './endpoints';

export const {useBanksQuery, useBankAccountQuery, useSaveBankAccountMutation} = api.injectEndpoints(
  {
    endpoints: build => ({
      banks: query(build, banksRoute),
      bankAccount: query(build, bankAccountRoute, {providesTags: ['Money']}),
      saveBankAccount: mutation(build, saveBankAccountRoute, {invalidatesTags: ['Money', 'Order']}),
    }),
  },
);
