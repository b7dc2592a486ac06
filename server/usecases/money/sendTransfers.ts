import type {User} from '../../../models/accounts';
import {formatVnd} from '../../../models/money';
import type {AuditAction} from '../../../models/operator';
import type {Transfers} from '../../../models/operatorMoney';
import {Refusal} from '../../../models/refusals';
import type {TransferStatus} from '../../../models/transfers';
import type {Transaction} from '../../platform/database';
import {newId} from '../../platform/ids';
import {audit} from '../../records/auditLog';
import {moveMoney} from '../../records/ledger';
import {readLockedReturn, updateReturn} from '../../records/returns';
import {collectAgain, markDueAgain, markSending} from '../../records/transfers';
import {showTransfers, type TransferRow} from '../../records/transferViews';
import type {Context} from '../context';
import {notify} from '../steps/announce';
import {BANK_ACCOUNT_LINK} from '../steps/bankAccounts';
import {finishTransfer, noticeValuesOf, takeTransfers} from './finishTransfer';

interface Instruction {
  ids: string[];
  note: string;
  batchId?: string | null;
}

/** All of them or none, so that two operators can never send the same money. */
async function actOnTransfers(
  tx: Transaction,
  operator: User,
  {ids, note, batchId}: Instruction,
  {from, action}: {from: TransferStatus; action: AuditAction},
  act: (transfer: TransferRow) => Promise<void> | void,
): Promise<Transfers> {
  const transfers = await takeTransfers(tx, ids);
  if (transfers.length < new Set(ids).size) {
    throw new Refusal('not_found', {field: 'ids'});
  }
  const rebatched = batchId && transfers.some(transfer => transfer.batchId !== batchId);
  if (rebatched || transfers.some(transfer => transfer.status !== from || transfer.waitingFor)) {
    throw new Refusal('transfer_moved_on');
  }
  for (const transfer of transfers) {
    const subject = `${transfer.memo} · ${formatVnd(transfer.amountVnd)}`;
    audit(tx, operator, {action, subjectId: transfer.id, subject, note});
    await act(transfer);
  }
  return {items: await showTransfers(tx, tx.now, ids)};
}

export function startTransfers(
  context: Context,
  operator: User,
  ids: string[],
): Promise<Transfers & {batchId: string}> {
  const batchId = newId();
  const step = {from: 'due', action: 'transfer_started'} as const;
  return context.transaction(async tx => ({
    batchId,
    ...(await actOnTransfers(tx, operator, {ids, note: ''}, step, ({id, account}) =>
      markSending(tx, id, batchId, account),
    )),
  }));
}

export function finishTransfers(
  context: Context,
  operator: User,
  instruction: Instruction,
): Promise<Transfers> {
  return context.transaction(tx =>
    actOnTransfers(
      tx,
      operator,
      instruction,
      {from: 'sending', action: 'transfer_paid'},
      transfer => finishTransfer(context, tx, transfer, instruction.note),
    ),
  );
}

async function failTransfer(
  context: Context,
  tx: Transaction,
  transfer: TransferRow,
  note: string,
): Promise<void> {
  markDueAgain(tx, transfer.id, note);
  if (transfer.reason === 'earnings') {
    const newer = await collectAgain(tx, transfer.id, transfer.userId);
    moveMoney(tx, newer.amount, ['transfer', newer.id], ['transfer', transfer.id], 'joined');
  } else if (transfer.returnId) {
    updateReturn(tx, await readLockedReturn(tx, transfer.returnId), {refundAccount: null});
  }
  await notify(context, tx, transfer.userId, {
    kind: 'transfer_failed',
    values: noticeValuesOf(transfer),
    link: BANK_ACCOUNT_LINK,
  });
}

export function failTransfers(
  context: Context,
  operator: User,
  instruction: Instruction,
): Promise<Transfers> {
  return context.transaction(tx =>
    actOnTransfers(
      tx,
      operator,
      instruction,
      {from: 'sending', action: 'transfer_failed'},
      transfer => failTransfer(context, tx, transfer, instruction.note),
    ),
  );
}
