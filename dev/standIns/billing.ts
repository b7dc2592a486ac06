import {v4} from 'uuid';
import type {Plan} from '../../models/memberships';
import type {BillingVerifier} from '../../server/partners/billing';
import type {Clock} from '../../server/platform/clock';
import {type Queries, sql} from '../../server/platform/database';
import type {BillingOutcome} from '../contracts/billing';

export interface BillingStandIn extends BillingVerifier {
  /** How the app's next purchases end. */
  outcome: BillingOutcome;
  charge(userId: string, plan: Plan): Promise<{receipt: string}>;
}

export function createBilling(database: Queries, clock: Clock): BillingStandIn {
  return {
    outcome: 'paid',
    charge: (userId, plan) =>
      database.one(sql`
        INSERT INTO dev.purchases (receipt, user_id, plan, price, paid_at)
        VALUES (${v4()}, ${userId}, ${plan.id}, ${plan.priceVnd}, ${clock.now()}) RETURNING receipt`),
    verify: async ({receipt, userId, plan}) =>
      (await database.row(sql`
        SELECT 'BILL-' || number AS id, price AS price_vnd, paid_at FROM dev.purchases
        WHERE receipt = ${receipt} AND user_id = ${userId} AND plan = ${plan}`)) ?? null,
  };
}
