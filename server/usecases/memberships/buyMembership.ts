import type {User} from '../../../models/accounts';
import type {Membership, Plan, PlanChoice, TransferOrder} from '../../../models/memberships';
import {membershipMemo} from '../../../models/operatorMemberships';
import {Refusal} from '../../../models/refusals';
import {drawVietQr} from '../../documents/qr';
import {findPlan} from '../../records/membershipPlans';
import type {Context} from '../context';
import {referrerOf} from './commissions';
import {grantMembership} from './grantMembership';

function setUp<Channel>(channel: Channel | undefined): Channel {
  if (!channel) {
    throw new Refusal('membership_channel_closed');
  }
  return channel;
}

async function planOnSale({database}: Context, id: string): Promise<Plan> {
  const plan = await findPlan(database, id);
  if (!plan?.onSale) {
    throw new Refusal('plan_not_sold');
  }
  return plan;
}

/** Refuses now whatever would be refused once the user has been billed. */
export async function checkPlanChoice(
  context: Context,
  user: User,
  choice: PlanChoice,
): Promise<Plan> {
  setUp(context.billing);
  await referrerOf(context.database, user, choice.referralCode);
  return planOnSale(context, choice.plan);
}

export async function prepareTransfer(
  context: Context,
  user: User,
  choice: PlanChoice,
): Promise<TransferOrder> {
  const account = setUp(context.operatorAccount);
  const {priceVnd} = await planOnSale(context, choice.plan);
  const referrerId = await referrerOf(context.database, user, choice.referralCode);
  const memo = membershipMemo(user.phone, referrerId ? choice.referralCode : '');
  const qr = await drawVietQr(account, priceVnd, memo);
  return {account, amountVnd: priceVnd, memo, qr};
}

export async function buyMembership(
  context: Context,
  user: User,
  {receipt, ...choice}: PlanChoice & {receipt: string},
): Promise<Membership> {
  const purchase = await setUp(context.billing).verify({
    receipt,
    userId: user.id,
    plan: choice.plan,
  });
  if (!purchase) {
    throw new Refusal('receipt_not_genuine');
  }
  const {id: reference, priceVnd, paidAt} = purchase;
  return context.transaction(tx =>
    grantMembership(context, tx, user, choice, {channel: 'billing', reference, priceVnd, paidAt}),
  );
}
