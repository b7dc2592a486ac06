import {
  awaitedTransfersRoute,
  bankDeskRoute,
  giveUpTransfersRoute,
  saveStaffedHoursRoute,
} from '../../../models/operatorBank';
import {api} from '../../../src/services';
import {mutation, pagedQuery, query} from '../../../src/services/endpoints';

export const {
  useBankDeskQuery,
  useSaveStaffedHoursMutation,
  useAwaitedTransfersInfiniteQuery,
  useGiveUpTransfersMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    bankDesk: query(build, bankDeskRoute, {providesTags: ['Money']}),
    saveStaffedHours: mutation(build, saveStaffedHoursRoute, {invalidatesTags: ['Money']}),
    awaitedTransfers: pagedQuery(build, awaitedTransfersRoute, {providesTags: ['Money']}),
    giveUpTransfers: mutation(build, giveUpTransfersRoute, {invalidatesTags: ['Money']}),
  }),
});
