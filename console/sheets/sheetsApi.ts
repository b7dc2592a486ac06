import {
  applySheetRoute,
  mapSheetRoute,
  type SheetDetail,
  type SheetKindName,
  sheetRowsRoute,
  sheetUploadRoute,
  sheetUploadsRoute,
  uploadSheetRoute,
} from '../../models/operatorSheets';
import {api} from '../../src/services';
import {mutation, pagedQuery, query} from '../../src/services/endpoints';
import {type Upload, uploadTo} from '../../src/services/uploadsApi';

export const {
  useUploadSheetMutation,
  useSheetUploadsInfiniteQuery,
  useSheetUploadQuery,
  useSheetRowsInfiniteQuery,
  useMapSheetMutation,
  useApplySheetMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    uploadSheet: build.mutation<SheetDetail, Upload & {kind: SheetKindName; name: string}>({
      query: ({kind, name, ...upload}) => uploadTo(uploadSheetRoute, upload, {kind, name}),
    }),
    sheetUploads: pagedQuery(build, sheetUploadsRoute, {providesTags: ['Sheet']}),
    sheetUpload: query(build, sheetUploadRoute, {providesTags: ['Sheet']}),
    sheetRows: pagedQuery(build, sheetRowsRoute, {providesTags: ['Sheet'], keepUnusedDataFor: 0}),
    mapSheet: mutation(build, mapSheetRoute, {invalidatesTags: ['Sheet']}),
    applySheet: mutation(build, applySheetRoute, {invalidatesTags: ['Sheet']}),
  }),
});
