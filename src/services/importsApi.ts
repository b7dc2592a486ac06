import {
  applyImportRoute,
  catalogueLinkRoute,
  type ImportDetail,
  importProblemsRoute,
  importRoute,
  importsRoute,
  previewImportRoute,
  publishImportRoute,
} from '../../models/imports';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';
import {type Upload, uploadTo} from './uploadsApi';

export const {
  usePreviewImportMutation,
  useImportsInfiniteQuery,
  useImportQuery,
  useImportProblemsInfiniteQuery,
  useApplyImportMutation,
  usePublishImportMutation,
  useCatalogueLinkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation<ImportDetail, Upload>({
      query: upload => uploadTo(previewImportRoute, upload, {view: 'brief'}),
      invalidatesTags: preview => (preview ? ['Import'] : []),
    }),
    imports: pagedQuery(build, importsRoute, {providesTags: ['Import']}),
    import: query(build, importRoute, {providesTags: ['Import']}),
    importProblems: pagedQuery(build, importProblemsRoute),
    applyImport: mutation(build, applyImportRoute, {invalidatesTags: ['Import']}),
    publishImport: mutation(build, publishImportRoute, {invalidatesTags: ['Import']}),
    catalogueLink: mutation(build, catalogueLinkRoute),
  }),
});
