import {membershipMemo} from '../../models/operatorMemberships';
import {DAY} from '../../models/time';
import {markAllRead} from '../../server/records/notifications';
import type {Context} from '../../server/usecases/context';
import {releaseCommissions} from '../../server/usecases/memberships/commissions';
import {grantMembership} from '../../server/usecases/memberships/grantMembership';
import {demoPhones} from '../contracts/demoPhones';
import {type Ago, userWith} from './stage';
import {addBankAccount, payOutTo, transfer} from './trade';

const PRICE = 360_000;

/** As if billed at the context's time. */
export async function joinForAYear(
  context: Context,
  phone: string,
  referralCode = '',
): Promise<void> {
  const user = await userWith(context, phone);
  await context.transaction(tx =>
    grantMembership(
      context,
      tx,
      user,
      {plan: '1-year', referralCode},
      {
        channel: 'billing',
        priceVnd: PRICE,
        reference: `BILL-${user.referralCode}`,
        paidAt: tx.now.toISOString(),
      },
    ),
  );
}

/** The member's card, commissions at every stage, and a transfer for the operator to record. */
export async function seedMemberships(ago: Ago): Promise<void> {
  await joinForAYear(ago(30 * DAY), demoPhones.member);
  const member = await userWith(ago(0), demoPhones.member);
  const {referralCode} = member;
  for (const [at, days] of [29, 27, 19, 17, 15, 6, 1].entries()) {
    await joinForAYear(ago(days * DAY), `+849000007${at + 11}`, referralCode);
  }

  // No bank issues this number.
  const account = {bankBin: '970436', number: '0000000003', holder: member.displayName};
  await addBankAccount(ago(28 * DAY), member, account);
  await releaseCommissions(ago(12 * DAY));
  await payOutTo(ago(11 * DAY), member.id);
  await releaseCommissions(ago(0));
  await ago(0).transaction(async tx => markAllRead(tx, member.id));

  const {phone} = await userWith(ago(DAY), '+84900000720');
  await transfer(ago(DAY), PRICE, membershipMemo(phone, referralCode));
}
