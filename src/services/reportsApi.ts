import {reportCodeRoute, reportContentRoute} from '../../models/reports';
import {api} from '.';
import {mutation} from './endpoints';

export const {useReportContentMutation, useReportCodeMutation} = api.injectEndpoints({
  endpoints: build => ({
    reportContent: mutation(build, reportContentRoute),
    reportCode: mutation(build, reportCodeRoute),
  }),
});
