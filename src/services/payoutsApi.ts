import {balanceRoute, earningsRoute, payoutsRoute} from '../../models/earnings';
import {api} from '.';
import {pagedQuery, query} from './endpoints';

export const {useBalanceQuery, useEarningsInfiniteQuery, usePayoutsInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      balance: query(build, balanceRoute, {providesTags: ['Money']}),
      earnings: pagedQuery(build, earningsRoute, {providesTags: ['Money']}),
      payouts: pagedQuery(build, payoutsRoute, {providesTags: ['Money']}),
    }),
  });
