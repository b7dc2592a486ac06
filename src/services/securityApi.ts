import {identitiesRoute, unlinkIdentityRoute} from '../../models/identities';
import {
  deleteAccountRoute,
  deletionObstaclesRoute,
  devicesRoute,
  exportLinkRoute,
  requestDeletionCodeRoute,
  signOutDeviceRoute,
  signOutOthersRoute,
} from '../../models/security';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useDevicesInfiniteQuery,
  useSignOutDeviceMutation,
  useSignOutOthersMutation,
  useIdentitiesQuery,
  useUnlinkIdentityMutation,
  useExportLinkMutation,
  useDeletionObstaclesQuery,
  useRequestDeletionCodeMutation,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    devices: pagedQuery(build, devicesRoute, {providesTags: ['Security']}),
    signOutDevice: mutation(build, signOutDeviceRoute, {invalidatesTags: ['Security']}),
    signOutOthers: mutation(build, signOutOthersRoute, {invalidatesTags: ['Security']}),
    identities: query(build, identitiesRoute, {providesTags: ['Security']}),
    unlinkIdentity: mutation(build, unlinkIdentityRoute, {invalidatesTags: ['Security']}),
    // Not a query, which would be saved to the disk.
    exportLink: mutation(build, exportLinkRoute),
    deletionObstacles: query(build, deletionObstaclesRoute, {providesTags: ['Security', 'Order']}),
    requestDeletionCode: mutation(build, requestDeletionCodeRoute, {invalidatesTags: ['Security']}),
    deleteAccount: mutation(build, deleteAccountRoute),
  }),
});
