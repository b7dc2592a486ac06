import type {User} from '../../../models/accounts';
import {type Membership, type PlanChoice, termAfter} from '../../../models/memberships';
import {found, Refusal} from '../../../models/refusals';
import {formatDate, notAfter, vietnamDay} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {newId} from '../../platform/ids';
import {moveMoney} from '../../records/ledger';
import {findPlan} from '../../records/membershipPlans';
import {insertMembership} from '../../records/memberships';
import {lockMember} from '../../records/users';
import type {Context} from '../context';
import {notify} from '../steps/announce';
import {earnCommission, referrerOf} from './commissions';
import {endMembershipOn, MEMBERSHIP_LINK} from './memberDays';

type Payment = Pick<Membership, 'channel' | 'priceVnd'> & {reference: string; paidAt: string};

/** The money has been paid, so a plan that has since been withdrawn or repriced is honoured. */
export async function grantMembership(
  context: Context,
  tx: Transaction,
  user: User,
  {plan, referralCode}: PlanChoice,
  {channel, priceVnd, reference, paidAt}: Payment,
): Promise<Membership> {
  const {years} = found(await findPlan(tx, plan), 'plan');
  const referrerId = await referrerOf(tx, user, referralCode);
  const {memberUntil} = await lockMember(tx, user.id);
  const id = newId();
  const membership: Membership = {
    id,
    userId: user.id,
    plan,
    years,
    priceVnd,
    ...termAfter(memberUntil, vietnamDay(tx.now), years),
    referrerId,
    paymentStatus: 'paid',
    channel,
    createdAt: tx.now.toISOString(),
  };
  if (!(await insertMembership(tx, membership, reference))) {
    throw new Refusal('payment_already_counted');
  }
  moveMoney(tx, priceVnd, ['outside', id], ['membership', id], 'received');
  endMembershipOn(tx, user.id, membership.endsAt);
  await earnCommission(context, tx, membership, notAfter(paidAt, tx.now));
  const values = {date: formatDate(membership.endsAt)};
  await notify(context, tx, user.id, {kind: 'membership_bought', values, link: MEMBERSHIP_LINK});
  return membership;
}
