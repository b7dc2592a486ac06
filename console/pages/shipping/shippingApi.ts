import {
  carrierWordsRoute,
  correctTrackingCodeRoute,
  recordParcelEventRoute,
  saveCarrierWordsRoute,
  unknownWordsRoute,
} from '../../../models/operatorShipping';
import {priceListRoute, savePriceListRoute} from '../../../models/priceList';
import {api} from '../../../src/services';
import {mutation, query} from '../../../src/services/endpoints';

export const {
  usePriceListQuery,
  useSavePriceListMutation,
  useCarrierWordsQuery,
  useSaveCarrierWordsMutation,
  useUnknownWordsQuery,
  useRecordParcelEventMutation,
  useCorrectTrackingCodeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    priceList: query(build, priceListRoute, {providesTags: ['Quote']}),
    savePriceList: mutation(build, savePriceListRoute, {invalidatesTags: ['Quote']}),
    carrierWords: query(build, carrierWordsRoute, {providesTags: ['Sheet']}),
    saveCarrierWords: mutation(build, saveCarrierWordsRoute, {invalidatesTags: ['Sheet']}),
    unknownWords: query(build, unknownWordsRoute, {providesTags: ['Sheet']}),
    correctTrackingCode: mutation(build, correctTrackingCodeRoute, {
      invalidatesTags: ['Order', 'Money'],
    }),
    recordParcelEvent: mutation(build, recordParcelEventRoute, {
      invalidatesTags: ['Order', 'Money'],
    }),
  }),
});
