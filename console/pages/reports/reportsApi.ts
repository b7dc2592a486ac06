import {decideReportRoute, reportsRoute} from '../../../models/reports';
import {api} from '../../../src/services';
import {mutation, pagedQuery} from '../../../src/services/endpoints';

export const {useReportsInfiniteQuery, useDecideReportMutation} = api.injectEndpoints({
  endpoints: build => ({
    reports: pagedQuery(build, reportsRoute, {providesTags: ['Report']}),
    decideReport: mutation(build, decideReportRoute, {invalidatesTags: ['Report']}),
  }),
});
