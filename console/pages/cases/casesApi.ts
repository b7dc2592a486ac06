import {casesRoute, resolveCaseRoute} from '../../../models/operatorMoney';
import {api} from '../../../src/services';
import {mutation, pagedQuery} from '../../../src/services/endpoints';

export const {useCasesInfiniteQuery, useResolveCaseMutation} = api.injectEndpoints({
  endpoints: build => ({
    cases: pagedQuery(build, casesRoute, {providesTags: ['Money']}),
    resolveCase: mutation(build, resolveCaseRoute, {invalidatesTags: ['Money']}),
  }),
});
