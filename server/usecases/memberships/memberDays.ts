import {REMINDER_DAYS, termAfter} from '../../../models/memberships';
import {isMember} from '../../../models/pricing';
import {addDays, formatDate, vietnamDay} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {setTerm} from '../../records/memberships';
import {readMembershipsOf} from '../../records/membershipViews';
import {lockMember, readMembersToRemind, setMemberUntil} from '../../records/users';
import type {Context} from '../context';
import {notify} from '../steps/announce';
import {sweepEach} from '../steps/sweepEach';

export const MEMBERSHIP_LINK = 'membership';

export function endMembershipOn(tx: Transaction, userId: string, lastDay: string | null): void {
  const remindAt = lastDay && new Date(`${addDays(lastDay, -REMINDER_DAYS)}T09:00+07:00`);
  setMemberUntil(tx, userId, lastDay, remindAt && remindAt > tx.now ? remindAt : null);
}

/** Works a locked member's dates out again, as if what was refunded had never been bought. */
export async function recountDays(tx: Transaction, userId: string): Promise<void> {
  let lastDay: string | null = null;
  for (const {id, paymentStatus, createdAt, years} of await readMembershipsOf(tx, userId)) {
    if (paymentStatus === 'paid') {
      const term = termAfter(lastDay, vietnamDay(createdAt), years);
      setTerm(tx, id, term);
      lastDay = term.endsAt;
    }
  }
  endMembershipOn(tx, userId, lastDay);
}

async function remind(context: Context, tx: Transaction, userId: string): Promise<void> {
  const {memberUntil, memberReminderAt} = await lockMember(tx, userId);
  if (!memberUntil || !memberReminderAt || new Date(memberReminderAt) > tx.now) {
    return;
  }
  setMemberUntil(tx, userId, memberUntil, null);
  if (isMember({memberUntil}, tx.now)) {
    const values = {date: formatDate(memberUntil)};
    await notify(context, tx, userId, {kind: 'membership_ending', values, link: MEMBERSHIP_LINK});
  }
}

export function remindMembers(context: Context): Promise<void> {
  const {database} = context;
  return sweepEach(
    context,
    (now, take) => readMembersToRemind(database, now, take),
    ({id}) => database.transaction(tx => remind(context, tx, id)),
  );
}
