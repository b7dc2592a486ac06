import type {Notice} from '../../../models/notices';
import {claimStockAlerts, type StockAlert} from '../../records/stockAlerts';
import type {Context} from '../context';
import {notify} from '../steps/announce';

function noticeOf({count, variantId, goods, stock}: StockAlert): Notice {
  if (count > 1) {
    return {kind: 'stock_low_many', values: {count, goods}, link: 'seller/stock'};
  }
  const kind = stock === 0 ? 'stock_out' : 'stock_low';
  return {kind, values: {goods, stock}, link: `seller/stock/${variantId}`};
}

/** Reads the sales from the stock ledger afterwards, so that a checkout does nothing for it. */
export function warnOfLowStock(context: Context): Promise<void> {
  return context.database.transaction(async tx => {
    for (const alert of await claimStockAlerts(tx)) {
      await notify(context, tx, alert.ownerId, noticeOf(alert));
    }
  });
}
