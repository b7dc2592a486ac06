import {
  bankAccountRoute,
  banksRoute,
  requestBankCodeRoute,
  saveBankAccountRoute,
} from '../../models/bankAccounts';
import {api} from '.';
import {mutation, query} from './endpoints';

export const {
  useBanksQuery,
  useBankAccountQuery,
  useRequestBankCodeMutation,
  useSaveBankAccountMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    banks: query(build, banksRoute),
    bankAccount: query(build, bankAccountRoute, {providesTags: ['Money']}),
    requestBankCode: mutation(build, requestBankCodeRoute),
    saveBankAccount: mutation(build, saveBankAccountRoute, {
      invalidatesTags: ['Money', 'Order', 'Return'],
    }),
  }),
});
