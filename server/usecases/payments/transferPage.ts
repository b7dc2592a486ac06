import type {transferPageRoute} from '../../../models/payments';
import {found} from '../../../models/refusals';
import type {Received} from '../../../models/route';
import {DAY, later} from '../../../models/time';
import {renderTransferPage} from '../../documents/transferPage';
import type {Download} from '../../platform/http/downloads';
import {findPayment} from '../../records/payments';
import type {Context} from '../context';
import {checkLink, signLink} from '../steps/signedLinks';
import {hasBankWebhook} from './paymentMethods';

type PageQuery = Received<typeof transferPageRoute, 'query'>;

export function transferPageUrl(context: Context, id: string, theme: PageQuery['theme']): string {
  const link = signLink(context, `payment ${id}`, later(context.clock.now(), 7 * DAY));
  return `${context.publicUrl}/payments/${id}/page?${link}&language=${context.language}&theme=${theme}`;
}

export async function readTransferPage(
  context: Context,
  id: string,
  query: PageQuery,
): Promise<Download> {
  checkLink(context, `payment ${id}`, query);
  const {status, expiresAt, amount, reference} = found(await findPayment(context.database, id));
  const isOpen = status === 'open' && context.clock.now() <= new Date(expiresAt);
  return renderTransferPage({
    // A QR never expires, so the page stops showing one that should no longer be paid.
    state: isOpen ? 'open' : status === 'paid' ? 'paid' : 'closed',
    account: found(context.operatorAccount),
    amount,
    reference,
    byStatement: !hasBankWebhook(context),
    language: query.language,
    theme: query.theme,
  });
}
