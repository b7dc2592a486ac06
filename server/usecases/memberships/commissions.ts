import type {User} from '../../../models/accounts';
import type {Membership} from '../../../models/memberships';
import {formatVnd} from '../../../models/money';
import {COMMISSION_WAIT_DAYS, commissionOn} from '../../../models/referrals';
import {Refusal} from '../../../models/refusals';
import {DAY, formatDate, later} from '../../../models/time';
import type {Queries, Transaction} from '../../platform/database';
import {
  findStandingCommission,
  insertCommission,
  markPayable,
  markReversed,
  readRipeCommissions,
} from '../../records/commissions';
import {type Account, moveMoney} from '../../records/ledger';
import {areReferralsOn} from '../../records/membershipPlans';
import {addToPayout} from '../../records/transfers';
import {findUserByReferralCode, lockMember} from '../../records/users';
import type {Context} from '../context';
import {notify} from '../steps/announce';
import {askForBankAccount} from '../steps/bankAccounts';
import {sweepEach} from '../steps/sweepEach';

const link = 'referrals';

/** While referrals are off a code is passed over, so that a purchase already paid for goes through. */
export async function referrerOf(db: Queries, buyer: User, code: string): Promise<string | null> {
  if (!code || !(await areReferralsOn(db))) {
    return null;
  }
  const referrer = await findUserByReferralCode(db, code);
  if (!referrer || referrer.id === buyer.id) {
    throw new Refusal(referrer ? 'own_referral_code' : 'unknown_referral_code', {
      field: 'referralCode',
    });
  }
  return referrer.id;
}

export async function earnCommission(
  context: Context,
  tx: Transaction,
  {id, referrerId, priceVnd}: Membership,
  paidAt: string,
): Promise<void> {
  if (referrerId) {
    const amount = commissionOn(priceVnd);
    const payableAt = later(paidAt, COMMISSION_WAIT_DAYS * DAY);
    insertCommission(tx, {id, referrerId, amount}, payableAt);
    moveMoney(tx, amount, ['membership', id], ['commission', id], 'referred');
    const values = {amount: formatVnd(amount), date: formatDate(payableAt)};
    await notify(context, tx, referrerId, {kind: 'commission_earned', values, link});
  }
}

async function release(
  context: Context,
  tx: Transaction,
  id: string,
  memberId: string,
): Promise<void> {
  await lockMember(tx, memberId);
  const commission = await findStandingCommission(tx, id);
  if (commission?.payoutId === null) {
    const {referrerId, amount} = commission;
    const payout = await addToPayout(tx, referrerId, amount);
    moveMoney(tx, amount, ['commission', id], ['transfer', payout.id], 'earned');
    markPayable(tx, id, payout.id);
    if (payout.isNew) {
      await askForBankAccount(context, tx, referrerId, amount);
    }
  }
}

export function releaseCommissions(context: Context): Promise<void> {
  const {database} = context;
  return sweepEach(
    context,
    (now, take) => readRipeCommissions(database, now, take),
    ({id, memberId}) => database.transaction(tx => release(context, tx, id, memberId)),
  );
}

/** From where it is waiting or, once it has joined a payout, off the referrer's next one. */
export async function reverseCommission(
  context: Context,
  tx: Transaction,
  id: string,
): Promise<void> {
  const commission = await findStandingCommission(tx, id);
  if (commission) {
    const {referrerId, amount, payoutId} = commission;
    const chargedId = payoutId && (await addToPayout(tx, referrerId, -amount)).id;
    const from: Account = chargedId ? ['transfer', chargedId] : ['commission', id];
    moveMoney(tx, amount, from, ['membership', id], 'reversed');
    markReversed(tx, id, chargedId);
    const values = {amount: formatVnd(amount)};
    await notify(context, tx, referrerId, {kind: 'commission_reversed', values, link});
  }
}
