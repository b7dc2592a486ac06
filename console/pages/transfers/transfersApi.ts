import type {AxiosResponseTransformer} from 'axios';
import {
  failTransfersRoute,
  finishTransfersRoute,
  operatorPayoutsRoute,
  operatorRefundsRoute,
  startTransfersRoute,
  transferSheetRoute,
} from '../../../models/operatorMoney';
import {api} from '../../../src/services';
import {callTo} from '../../../src/services/calls';
import {mutation, pagedQuery} from '../../../src/services/endpoints';

// A refusal is JSON even where a file was asked for, and the client must read it to renew a token.
const fileOrRefusal: AxiosResponseTransformer = (bytes: ArrayBuffer, headers) =>
  headers.hasContentType(/json/) ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;

const transfersApi = api.injectEndpoints({
  endpoints: build => ({
    operatorPayouts: pagedQuery(build, operatorPayoutsRoute, {providesTags: ['Money']}),
    operatorRefunds: pagedQuery(build, operatorRefundsRoute, {providesTags: ['Money']}),
    startTransfers: mutation(build, startTransfersRoute, {invalidatesTags: ['Money']}),
    finishTransfers: mutation(build, finishTransfersRoute, {invalidatesTags: ['Money']}),
    failTransfers: mutation(build, failTransfersRoute, {invalidatesTags: ['Money']}),
    /** Gives the address of the file in the browser's memory. */
    workbook: build.mutation<string, {id: string}>({
      query(args) {
        const {route, request} = callTo(transferSheetRoute, args);
        return {
          route,
          request: {...request, responseType: 'arraybuffer', transformResponse: fileOrRefusal},
        };
      },
      transformResponse: (bytes: ArrayBuffer) =>
        URL.createObjectURL(new Blob([bytes], {type: transferSheetRoute.download})),
    }),
  }),
});

export const {
  useStartTransfersMutation,
  useFinishTransfersMutation,
  useFailTransfersMutation,
  useWorkbookMutation,
} = transfersApi;

export const transferLists = {
  payouts: transfersApi.endpoints.operatorPayouts,
  refunds: transfersApi.endpoints.operatorRefunds,
};
export type TransferKind = keyof typeof transferLists;
