import {
  buyMembershipRoute,
  checkPlanChoiceRoute,
  memberDealsRoute,
  myMembershipRoute,
  plansRoute,
  transferOrderRoute,
} from '../../models/memberships';
import {
  looseTransfersRoute,
  membershipSettingsRoute,
  recordMembershipRoute,
  refundMembershipRoute,
  savePlanRoute,
  soldMembershipsRoute,
  switchReferralsRoute,
} from '../../models/operatorMemberships';
import {commissionsRoute, commissionTotalsRoute, invitationRoute} from '../../models/referrals';
import {newestFirst} from '../platform/cursors';
import {readCommissions, readCommissionTotals} from '../records/commissions';
import {readMembershipSettings} from '../records/membershipPlans';
import {listLooseTransfers, listSoldMemberships} from '../records/membershipViews';
import {
  buyMembership,
  checkPlanChoice,
  prepareTransfer,
} from '../usecases/memberships/buyMembership';
import {savePlan, switchReferrals} from '../usecases/memberships/changeSettings';
import {readInvitation} from '../usecases/memberships/invite';
import {listMemberDeals, readMyMembership, readOffer} from '../usecases/memberships/readMembership';
import {recordMembership} from '../usecases/memberships/recordMembership';
import {refundMembership} from '../usecases/memberships/refundMembership';
import {serve} from './endpoint';

export const membershipEndpoints = [
  serve(plansRoute, ({context, query}) => readOffer(context, query)),
  serve(memberDealsRoute, ({context, query}) => listMemberDeals(context, query)),
  serve(myMembershipRoute, ({context, caller}) => readMyMembership(context, caller)),
  serve(checkPlanChoiceRoute, ({context, caller, query}) =>
    checkPlanChoice(context, caller, query),
  ),
  serve(transferOrderRoute, ({context, caller, query}) => prepareTransfer(context, caller, query)),
  serve(buyMembershipRoute, ({context, caller, body}) => buyMembership(context, caller, body)),

  serve(invitationRoute, ({context, caller}) => readInvitation(context, caller)),
  serve(commissionsRoute, ({context: {database, clock}, caller, query}) =>
    newestFirst(query, (before, take) =>
      readCommissions(database, clock.now(), caller.id, before, take),
    ),
  ),
  serve(commissionTotalsRoute, ({context: {database, clock}, caller}) =>
    readCommissionTotals(database, clock.now(), caller.id),
  ),

  serve(membershipSettingsRoute, ({context}) => readMembershipSettings(context.database)),
  serve(savePlanRoute, ({context, caller, body}) => savePlan(context, caller, body)),
  serve(switchReferralsRoute, ({context, caller, body}) =>
    switchReferrals(context, caller, body.on),
  ),
  serve(soldMembershipsRoute, ({context, query}) =>
    newestFirst(query, (before, take) =>
      listSoldMemberships(context.database, query.q, before, take),
    ),
  ),
  serve(looseTransfersRoute, ({context, query}) =>
    newestFirst(query, (before, take) => listLooseTransfers(context.database, before, take)),
  ),
  serve(recordMembershipRoute, ({context, caller, body}) =>
    recordMembership(context, caller, body),
  ),
  serve(refundMembershipRoute, ({context, caller, params, body}) =>
    refundMembership(context, caller, params.id, body),
  ),
];
