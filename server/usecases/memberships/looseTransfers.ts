import {
  type LooseTransfer,
  readMembershipMemo,
  type SoldMembership,
} from '../../../models/operatorMemberships';
import {lockName, type Transaction} from '../../platform/database';
import {closeCase} from '../../records/cases';
import {balanceOf, moveMoney} from '../../records/ledger';
import {setReceipt} from '../../records/memberships';
import {readRecordedSince} from '../../records/membershipViews';
import type {Receipt} from '../../records/receipts';

// One transfer can reach the books twice, in either order: from the bank, and from an operator.

export function takeTurnAtTransfers(tx: Transaction): void {
  lockName(tx, 'membership transfers');
}

export function plainReference(typed: string): string {
  return typed.replace(/\s/g, '').toUpperCase();
}

/** Undoes the bank's entry, because the membership has its own. */
export async function countOnce(
  tx: Transaction,
  {id, amountVnd}: LooseTransfer,
  membershipId: string,
): Promise<void> {
  const wasKept = (await balanceOf(tx, ['unmatched', id])) === 0;
  moveMoney(
    tx,
    amountVnd,
    [wasKept ? 'operator' : 'unmatched', id],
    ['outside', membershipId],
    'membership',
  );
  closeCase(tx, {kind: 'unmatched_payment', subjectId: id});
  setReceipt(tx, membershipId, id);
}

/** The membership that an operator has already recorded for this transfer. */
export async function findRecorded(
  tx: Transaction,
  transfer: LooseTransfer,
  phone: string | undefined,
): Promise<SoldMembership | undefined> {
  const reference = plainReference(transfer.reference);
  const recorded = await readRecordedSince(tx, transfer, reference);
  return recorded.find(one => one.reference === reference || one.userPhone === phone);
}

export async function matchRecordedMembership(
  tx: Transaction,
  {id, eventId, amount, memo, at}: Receipt,
): Promise<void> {
  const transfer = {id, reference: eventId, amountVnd: amount, memo, at};
  takeTurnAtTransfers(tx);
  const recorded = await findRecorded(tx, transfer, readMembershipMemo(memo)?.phone);
  if (recorded) {
    await countOnce(tx, transfer, recorded.id);
  }
}
