import {later} from '../../../models/time';
import {lockName, shareName, type Transaction} from '../../platform/database';
import {
  type BankReceipt,
  countBankReceipts,
  lockStatedReceipts,
  markReported,
  type Period,
  readBankReceipts,
  type Receipt,
} from '../../records/receipts';
import type {Pairing} from './Pairing';
import {FARTHEST_APART, mayBeSame, type Sighting, sightingOf} from './sameTransfer';

// One transfer can be reported many times: by overlapping statements, and by a webhook before or
// after them. A statement's row waits for all other reports of its amount. Webhooks wait only for it.
const lockOf = (amount: number): string => `transfers of ${amount}`;

export function periodAround(first: string, last: string): Period {
  return {from: later(first, -FARTHEST_APART), until: later(last, FARTHEST_APART)};
}

export function sightingsOf(receipts: BankReceipt[]): Map<string, Sighting> {
  return new Map(receipts.map(receipt => [receipt.id, sightingOf(receipt, receipt.stated)]));
}

/** Whether the row is still uncounted. It stays so until the transaction ends. */
export async function lockIfNew(
  tx: Transaction,
  pairing: Pairing,
  row: Sighting,
  period: Period,
): Promise<boolean> {
  lockName(tx, lockOf(row.amount));
  if ((await countBankReceipts(tx, row.amount, period)) !== pairing.receiptCount) {
    pairing.meet(sightingsOf(await readBankReceipts(tx, [row.amount], period)));
  }
  return !pairing.isCounted(row);
}

/** Each of a statement's receipts answers for one webhook at most. */
export async function wasOnAStatement(
  tx: Transaction,
  event: Pick<Receipt, 'eventId' | 'amount' | 'memo' | 'at'>,
): Promise<boolean> {
  shareName(tx, lockOf(event.amount));
  const receipts = await lockStatedReceipts(tx, event, periodAround(event.at, event.at));
  const heard = sightingOf({...event, reference: null}, null);
  const same =
    receipts.find(({eventId, reportedAs}) => [eventId, reportedAs].includes(event.eventId)) ??
    receipts
      .filter(one => !one.reportedAs && mayBeSame(heard, sightingOf(one, one.stated)))
      .sort(
        (a, b) => Math.abs(Date.parse(a.at) - heard.at) - Math.abs(Date.parse(b.at) - heard.at),
      )[0];
  if (same?.stated && !same.reportedAs) {
    markReported(tx, same.id, event.eventId);
  }
  return Boolean(same?.stated);
}
