import {
  appealReturnRoute,
  requestReturnRoute,
  returnRoute,
  returnsRoute,
  withdrawReturnRoute,
} from '../../models/returns';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useReturnsInfiniteQuery,
  useReturnQuery,
  useRequestReturnMutation,
  useWithdrawReturnMutation,
  useAppealReturnMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    returns: pagedQuery(build, returnsRoute, {providesTags: ['Return']}),
    return: query(build, returnRoute, {providesTags: ['Return']}),
    requestReturn: mutation(build, requestReturnRoute, {invalidatesTags: ['Return', 'Order']}),
    withdrawReturn: mutation(build, withdrawReturnRoute, {invalidatesTags: ['Return', 'Order']}),
    appealReturn: mutation(build, appealReturnRoute, {invalidatesTags: ['Return', 'Order']}),
  }),
});
