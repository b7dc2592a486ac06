import type {Plan} from '../../models/memberships';
import type {MembershipSettings, PlanInput} from '../../models/operatorMemberships';
import {type Queries, sql, type Transaction} from '../platform/database';

const plans = sql`SELECT id, years, price AS price_vnd, on_sale FROM membership_plans`;

export function findPlan(db: Queries, id: string): Promise<Plan | undefined> {
  return db.row(sql`${plans} WHERE id = ${id}`);
}

export async function areReferralsOn(db: Queries): Promise<boolean> {
  return (await db.one<{referralsOn: boolean}>(sql`SELECT referrals_on FROM membership_settings`))
    .referralsOn;
}

export async function readMembershipSettings(db: Queries): Promise<MembershipSettings> {
  return {
    plans: await db.rows(sql`${plans} ORDER BY years`),
    referralsOn: await areReferralsOn(db),
  };
}

export function writePlan(tx: Transaction, {years, priceVnd, onSale}: PlanInput): void {
  tx.send(sql`
    INSERT INTO membership_plans (years, price, on_sale) VALUES (${years}, ${priceVnd}, ${onSale})
    ON CONFLICT (id) DO UPDATE SET price = excluded.price, on_sale = excluded.on_sale`);
}

export function setReferralsOn(tx: Transaction, on: boolean): void {
  tx.send(sql`UPDATE membership_settings SET referrals_on = ${on}`);
}
