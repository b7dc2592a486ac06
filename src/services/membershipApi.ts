import {
  buyMembershipRoute,
  checkPlanChoiceRoute,
  memberDealsRoute,
  myMembershipRoute,
  plansRoute,
  transferOrderRoute,
} from '../../models/memberships';
import {commissionsRoute, commissionTotalsRoute, invitationRoute} from '../../models/referrals';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useMembershipOfferQuery,
  useMyMembershipQuery,
  useMemberDealsInfiniteQuery,
  useCheckPlanChoiceMutation,
  usePrepareTransferMutation,
  useBuyMembershipMutation,
  useInvitationQuery,
  useCommissionsInfiniteQuery,
  useCommissionTotalsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    membershipOffer: query(build, plansRoute, {providesTags: ['Plan']}),
    myMembership: query(build, myMembershipRoute, {providesTags: ['Me', 'Money']}),
    memberDeals: pagedQuery(build, memberDealsRoute, {providesTags: ['Product']}),
    checkPlanChoice: mutation(build, checkPlanChoiceRoute, {invalidatesTags: ['Plan']}),
    prepareTransfer: mutation(build, transferOrderRoute, {invalidatesTags: ['Plan']}),
    buyMembership: mutation(build, buyMembershipRoute, {invalidatesTags: ['Me', 'Cart', 'Quote']}),
    invitation: query(build, invitationRoute),
    commissions: pagedQuery(build, commissionsRoute, {providesTags: ['Money']}),
    commissionTotals: query(build, commissionTotalsRoute, {providesTags: ['Money']}),
  }),
});
