import {found} from '../../../models/refusals';
import {findPlan} from '../../../server/records/membershipPlans';
import {type Endpoint, serve} from '../../../server/routes/endpoint';
import {
  billingOutcomeRoute,
  billingReceiptRoute,
  setBillingOutcomeRoute,
} from '../../contracts/billing';
import type {StandIns} from '../../standIns';

export function billingEndpoints({billing}: StandIns): Endpoint[] {
  return [
    serve(billingReceiptRoute, async ({context, caller, body}) =>
      billing.charge(caller.id, found(await findPlan(context.database, body.plan), 'plan')),
    ),
    serve(billingOutcomeRoute, () => ({outcome: billing.outcome})),
    serve(setBillingOutcomeRoute, ({body}) => ({outcome: (billing.outcome = body.outcome)})),
  ];
}
