import {
  answerHandoffRoute,
  handBackRoute,
  handoffHistoryRoute,
  handoffOrderRoute,
  handoffOrdersRoute,
  handoffsRoute,
} from '../../../models/operatorChats';
import {api} from '../../../src/services';
import {mutation, pagedQuery, query} from '../../../src/services/endpoints';

export const {
  useHandoffsInfiniteQuery,
  useHandoffHistoryInfiniteQuery,
  useHandoffOrdersInfiniteQuery,
  useHandoffOrderQuery,
  useAnswerHandoffMutation,
  useHandBackMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    handoffs: pagedQuery(build, handoffsRoute, {providesTags: ['Chat']}),
    handoffHistory: pagedQuery(build, handoffHistoryRoute, {providesTags: ['Chat']}),
    handoffOrders: pagedQuery(build, handoffOrdersRoute, {providesTags: ['Chat']}),
    handoffOrder: query(build, handoffOrderRoute),
    answerHandoff: mutation(build, answerHandoffRoute, {invalidatesTags: ['Chat']}),
    handBack: mutation(build, handBackRoute, {invalidatesTags: ['Chat']}),
  }),
});
