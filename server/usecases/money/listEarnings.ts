import type {Earning} from '../../../models/earnings';
import type {Page, PageQuery} from '../../../models/paging';
import {mapPage, newestFirst} from '../../platform/cursors';
import {type EarningRow, readEarnings} from '../../records/earningViews';
import type {Context, Seller} from '../context';

function showEarning({
  deliveredAt,
  deadline,
  hasOpenReturn,
  payoutStatus,
  ...order
}: EarningRow): Earning {
  const earning = {...order, feeVnd: 0, heldFor: null, heldUntil: null} as const;
  if (payoutStatus) {
    return {...earning, status: payoutStatus === 'paid' ? 'paid' : 'payable'};
  }
  if (hasOpenReturn) {
    return {...earning, status: 'held', heldFor: 'open_return'};
  }
  if (deliveredAt && deadline) {
    return {...earning, status: 'held', heldFor: 'return_window', heldUntil: deadline};
  }
  return {...earning, status: 'held', heldFor: deliveredAt ? 'remittance' : 'delivery'};
}

export async function listEarnings(
  context: Context,
  seller: Seller,
  query: PageQuery,
): Promise<Page<Earning>> {
  const page = await newestFirst(query, (before, take) =>
    readEarnings(context.database, seller.storeId, before, take),
  );
  return mapPage(page, showEarning);
}
