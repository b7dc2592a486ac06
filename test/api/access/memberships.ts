import * as memberships from '../../../models/memberships';
import * as operator from '../../../models/operatorMemberships';
import * as referrals from '../../../models/referrals';
import {billed, codeOf, join, recordOf, YEARLY} from '../../support/members';
import {sample} from './scene';

export const membershipSamples = [
  sample(memberships.plansRoute),
  sample(memberships.memberDealsRoute),
  sample(memberships.myMembershipRoute),
  sample(memberships.checkPlanChoiceRoute, () => ({plan: YEARLY})),
  sample(memberships.transferOrderRoute, () => ({plan: YEARLY})),
  sample(memberships.buyMembershipRoute, async ({buyer, seller}) => ({
    ...(await billed(buyer)),
    referralCode: await codeOf(seller),
  })),
  sample(referrals.commissionsRoute),
  sample(referrals.commissionTotalsRoute),
  sample(referrals.invitationRoute),
  sample(referrals.invitationPageRoute, async ({buyer}) => ({code: await codeOf(buyer)})),
  sample(operator.membershipSettingsRoute),
  sample(operator.savePlanRoute, () => ({years: 2, priceVnd: 720_000, onSale: true})),
  sample(operator.switchReferralsRoute, () => ({on: true})),
  sample(operator.soldMembershipsRoute),
  sample(operator.looseTransfersRoute),
  sample(operator.recordMembershipRoute, ({buyer}) => recordOf(buyer)),
  sample(operator.refundMembershipRoute, async ({buyer}) => ({
    id: (await join(buyer)).id,
    reason: 'Mua nhầm',
  })),
];
