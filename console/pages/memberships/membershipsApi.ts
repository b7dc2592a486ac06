import {
  looseTransfersRoute,
  membershipSettingsRoute,
  recordMembershipRoute,
  refundMembershipRoute,
  savePlanRoute,
  soldMembershipsRoute,
  switchReferralsRoute,
} from '../../../models/operatorMemberships';
import {api} from '../../../src/services';
import {mutation, pagedQuery, query} from '../../../src/services/endpoints';

export const {
  useMembershipSettingsQuery,
  useSavePlanMutation,
  useSwitchReferralsMutation,
  useSoldMembershipsInfiniteQuery,
  useLooseTransfersQuery,
  useRecordMembershipMutation,
  useRefundMembershipMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    membershipSettings: query(build, membershipSettingsRoute, {providesTags: ['Plan']}),
    savePlan: mutation(build, savePlanRoute, {invalidatesTags: ['Plan']}),
    switchReferrals: mutation(build, switchReferralsRoute, {invalidatesTags: ['Plan']}),
    soldMemberships: pagedQuery(build, soldMembershipsRoute, {providesTags: ['Money']}),
    looseTransfers: query(build, looseTransfersRoute, {providesTags: ['Money']}),
    recordMembership: mutation(build, recordMembershipRoute, {invalidatesTags: ['Money']}),
    refundMembership: mutation(build, refundMembershipRoute, {invalidatesTags: ['Money']}),
  }),
});
