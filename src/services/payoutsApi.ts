import {balanceRoute, earningsRoute, payoutsRoute} from '../../models/earnings';
import {myStatementLinkRoute, myStatementMonthsRoute} from '../../models/storeStatements';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useBalanceQuery,
  useEarningsInfiniteQuery,
  usePayoutsInfiniteQuery,
  useMyStatementMonthsQuery,
  useMyStatementLinkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    balance: query(build, balanceRoute, {providesTags: ['Money']}),
    earnings: pagedQuery(build, earningsRoute, {providesTags: ['Money']}),
    myStatementMonths: query(build, myStatementMonthsRoute),
    myStatementLink: mutation(build, myStatementLinkRoute),
    payouts: pagedQuery(build, payoutsRoute, {providesTags: ['Money']}),
  }),
});
