import type {User} from '../../../models/accounts';
import {formatVnd, sumOf} from '../../../models/money';
import {found} from '../../../models/refusals';
import {renderBankSheet} from '../../documents/bankSheet';
import type {Download} from '../../platform/http/downloads';
import {audit} from '../../records/auditLog';
import {readBatch} from '../../records/transferViews';
import type {Context} from '../context';

export async function exportBatch(
  context: Context,
  operator: User,
  batchId: string,
): Promise<Download> {
  const transfers = await context.database.transaction(async tx => {
    const batch = await readBatch(tx, tx.now, batchId);
    found(batch[0]);
    const subject = formatVnd(sumOf(batch, transfer => transfer.amountVnd));
    audit(tx, operator, {action: 'transfers_exported', subjectId: batchId, subject, note: ''});
    return batch;
  });
  return renderBankSheet(transfers, context.language);
}
