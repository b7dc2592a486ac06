import {v4} from 'uuid';
import {expect} from 'vitest';
import {sumOf} from '../../../models/money';
import {type Case, resolveCaseRoute} from '../../../models/operatorMoney';
import type {Order} from '../../../models/orders';
import type {Route} from '../../../models/route';
import type {Client} from '../../support/Client';
import type {Market} from '../../support/market';
import {times} from '../../support/races';

export const STOCK = 9;

/** Money that crossed the operator's bank, or that the operator chose to bear or keep. */
interface Entry {
  what: 'paid' | 'remitted' | 'sent' | 'sent_back' | 'counted' | 'keep' | 'settled' | 'cover';
  amount: number;
  checkoutId?: string;
  orderId?: string;
  phone?: string;
  memo?: string;
}

/** One run's people and goods, with books of its own that never read the server's ledger. */
export async function openWorld(market: Market) {
  const [buyers, sellers] = await Promise.all([
    times(2, market.buyer),
    times(2, () => market.seller()),
  ]);
  const products = await times(3, at =>
    sellers[at % 2].list({price: 10_001 + at * 70_003, stock: STOCK, returnDays: 7 + at * 3}),
  );
  const entries: Entry[] = [];
  const orders: Order[] = [];
  const payments = [];
  const webhooks: (() => Promise<unknown>)[] = [];

  /** The answer, or nothing if it was refused. */
  async function attempt(who: Client, route: Route, args: object) {
    const {status, body} = await who.send(route, args);
    expect(status, `${route.path} ${JSON.stringify(body)}`).toBeOneOf([200, 409, 422]);
    return status === 200 ? body : undefined;
  }

  function raise(report: (terms: object) => Promise<unknown>, loseWebhook = false) {
    const eventId = v4();
    webhooks.push(() => report({eventId}));
    return report({eventId, loseWebhook});
  }

  return {
    market,
    buyers,
    sellers,
    products,
    orders,
    payments,
    webhooks,
    entries,
    attempt,
    buyerOf: ({buyerId}) => buyers.find(({id}) => id === buyerId),
    sellerOf: ({storeId}) => sellers.find(({store}) => store.id === storeId),
    sum: (what: Entry['what'], only = (_: Entry) => true) =>
      sumOf(
        entries.filter(entry => entry.what === what && only(entry)),
        ({amount}) => amount,
      ),

    pay(payment, {amount = payment.amount, outcome = 'paid', astray = false} = {}) {
      const byBank = payment.channel === 'transfer';
      const memo = astray && byBank ? `khong ro ${entries.length}` : undefined;
      if (outcome === 'paid') {
        entries.push({
          what: 'paid',
          amount,
          memo,
          checkoutId: memo ? undefined : payment.checkoutId,
        });
      }
      const report = terms => market.reportPayment(payment, {amount, outcome, memo, ...terms});
      return raise(report, astray && !byBank);
    },

    track(parcel, code, {amount = undefined, at = undefined, loseWebhook = false} = {}) {
      if (!parcel.trackingCode) {
        return undefined;
      }
      if (code === 'cod_remitted') {
        entries.push({what: 'remitted', amount});
      }
      return raise(terms => market.reportParcel(parcel, code, {amount, at, ...terms}), loseWebhook);
    },

    async resolve({id, kind, amountVnd, orderId, detail}: Case, remedy: string, matched: Order) {
      const resolution = {id, remedy, amountVnd, note: 'Đã kiểm tra', orderCode: matched.code};
      if (!(await attempt(market.operator, resolveCaseRoute, resolution))) {
        return;
      }
      if (remedy === 'match') {
        entries.find(({memo}) => memo === detail).checkoutId = matched.checkoutId;
      } else {
        const forBuyer = kind === 'short_payment' ? orderId : undefined;
        entries.push({what: remedy as Entry['what'], amount: amountVnd, orderId: forBuyer});
      }
    },
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;
