import {DAY, later, startOfVietnamDay} from '../../models/time';
import {setPriceList} from './counter';
import {openMarket} from './market';
import {applySheet} from './sheetUploads';
import {statementOf, type Transfer} from './statements';

/** A market that learns of transfers only from statements. Await it at the top of a test file. */
export async function openBankDesk() {
  const market = await openMarket({unconnected: true});
  await setPriceList(market);
  const seller = await market.seller();
  const product = await seller.list({stock: 500});
  const now = () => market.standIns.clock.now();

  async function unpaid() {
    const buyer = await market.buyer();
    const order = await buyer.order(product, 1, {paymentMethod: 'bank'});
    const {reference, amount} = await buyer.startPayment(order);
    const transfer = (changes?: Partial<Transfer>): Transfer => ({
      at: now(),
      amount,
      memo: `MBVCB.1.${reference}.CT tu 001`,
      ...changes,
    });
    return {buyer, order, reference, amount, transfer, read: () => buyer.read(order)};
  }

  return {
    market,
    operator: market.operator,
    seller,
    product,
    now,
    unpaid,
    apply: (transfers: Transfer[]) => applySheet(market, 'bank', statementOf(transfers)),
    fee: (): Transfer => ({at: now(), amount: -1100, memo: 'Phi SMS'}),
    goToTomorrowAt: (time: number) =>
      market.advance(later(startOfVietnamDay(now()), DAY + time).getTime() - now().getTime()),
  };
}
