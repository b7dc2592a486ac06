import {expect} from 'vitest';
import {decideDisputeRoute, disputesRoute} from '../../../models/disputes';
import {balanceRoute} from '../../../models/earnings';
import {sumOf} from '../../../models/money';
import {casesRoute} from '../../../models/operatorMoney';
import {appealReturnRoute, returnRoute} from '../../../models/returns';
import {rejectReturnRoute, sellerReturnsRoute} from '../../../models/sellerReturns';
import {DAY, HOUR} from '../../../models/time';
import {sql} from '../../../server/platform/database';
import {codesOf} from '../../support/deals';
import {sendTransfers} from './moves';
import {STOCK, type World} from './world';

const lastRemedy = {
  unmatched_payment: 'sent_back',
  carrier_balance: 'settled',
  silent_parcel: 'lost',
  unscanned_parcel: 'not_picked_up',
  contradicting_event: 'noted',
};

const reason = 'Lý do';

/** Appeals at the last moment, so that some refunds are granted after their orders' payouts. */
async function appealLate(world: World) {
  const {market, attempt, sellers} = world;
  const lists = await Promise.all(sellers.map(seller => seller.everyItem(sellerReturnsRoute)));
  const requests = lists
    .flat()
    .filter(({stage}) => stage === 'with_seller' || stage === 'rejected');
  for (const request of requests) {
    await attempt(world.sellerOf(request), rejectReturnRoute, {id: request.id, reason});
  }
  await market.advance(7 * DAY - HOUR);
  await sendTransfers(world, 'start');
  for (const request of requests) {
    await attempt(world.buyerOf(request), appealReturnRoute, {id: request.id, reason});
  }
}

/** Every webhook comes once more, every deadline passes and the operator empties every queue. */
export async function windDown(world: World) {
  const {market, orders} = world;
  const {operator} = market;
  for (const report of world.webhooks.toReversed()) {
    await report();
  }
  await Promise.all([...world.buyers, ...world.sellers].map(person => person.saveBankAccount()));
  await appealLate(world);
  for (let waiting = 1, round = 0; waiting > 0 || round < 2; round += 1) {
    expect(round, 'rounds of winding down').toBeLessThan(5);
    await market.advance(15 * DAY);
    const disputes = await operator.everyItem(disputesRoute);
    for (const {id} of disputes) {
      await operator.call(decideDisputeRoute, {id, ruling: 'refund', reason});
    }
    const cases = await operator.everyItem(casesRoute);
    for (const open of cases) {
      await world.resolve(open, lastRemedy[open.kind], orders[0]);
    }
    waiting = disputes.length + cases.length;
  }
  await sendTransfers(world, orders.length % 2 ? 'failed' : 'paid');
  await sendTransfers(world, 'start');
  await sendTransfers(world, 'paid');
}

/** What each order came to, by its timelines and the carrier's own records. */
function readOutcomes({market, orders, buyerOf}: World) {
  async function readReturn(order, {id}) {
    const request = await buyerOf(order).call(returnRoute, {id});
    const codes = codesOf(request);
    const {outcome} =
      (await market.database.row(sql`SELECT outcome FROM shipments WHERE id = ${id}`)) ?? {};
    const vanished =
      outcome === 'lost' && codes.includes('undelivered') && codes.includes('ruled_refund');
    return {
      ...request,
      restocked: codes.includes('received'),
      lost: codes.includes('lost') || vanished,
    };
  }
  return Promise.all(
    orders.map(async placed => {
      const order = await buyerOf(placed).read(placed);
      const returns = await Promise.all(order.returns.map(request => readReturn(order, request)));
      expect(order.status).toBeOneOf(['completed', 'returned', 'cancelled']);
      returns.forEach(({stage}) => expect(stage).toBeOneOf(['refunded', 'closed']));

      const granted = returns.filter(({stage}) => stage === 'refunded');
      const isSold = order.deliveredAt !== null || codesOf(order).includes('lost');
      const refunds = (requests: typeof granted) => sumOf(requests, ({refundVnd}) => refundVnd);
      return {
        ...order,
        costsBuyer: order.deliveredAt ? order.total - refunds(granted) : 0,
        earnsStore: isSold
          ? order.total - order.shippingFee - refunds(granted.filter(({lost}) => !lost))
          : 0,
        taken: isSold || order.awaitsRestock ? order.items : [],
        restocked: granted.filter(({restocked}) => restocked).flatMap(({items}) => items),
      };
    }),
  );
}

export async function expectSumsToAgree(world: World) {
  const {market, sum} = world;
  const orders = await readOutcomes(world);
  const delivered = orders.filter(({deliveredAt}) => deliveredAt);
  const toWallets = await market.database.rows<{paymentId: string; amount: number}>(sql`
    SELECT payment_id, amount FROM dev.wallet_refunds
    WHERE payment_id = ANY (${world.payments.map(({id}) => id)})`);
  const among =
    (some: typeof orders) =>
    ({orderId}) =>
      some.some(({id}) => id === orderId);

  for (const id of new Set(orders.map(({checkoutId}) => checkoutId))) {
    const isOwn = ({checkoutId}) => checkoutId === id;
    const own = orders.filter(isOwn);
    const inCash = sumOf(delivered.filter(isOwn), order =>
      order.paymentMethod === 'cod' ? order.total : 0,
    );
    const toWallet = toWallets.filter(({paymentId}) =>
      isOwn(world.payments.find(payment => payment.id === paymentId)),
    );
    const spent =
      sum('paid', isOwn) + inCash - sum('sent', among(own)) - sumOf(toWallet, ({amount}) => amount);
    expect(spent, 'what a buyer is out of pocket').toBeGreaterThanOrEqual(0);
    expect(spent + sum('cover', among(delivered.filter(isOwn))), 'what a checkout cost').toBe(
      sumOf(own, ({costsBuyer}) => costsBuyer),
    );
  }

  let stillOwed = 0;
  for (const seller of world.sellers) {
    const {heldVnd, payableVnd, paidVnd} = await seller.call(balanceRoute);
    const own = orders.filter(({storeId}) => storeId === seller.store.id);
    expect({heldVnd, paidVnd}).toEqual({
      heldVnd: 0,
      paidVnd: sum('sent', ({phone}) => phone === seller.phone),
    });
    expect(paidVnd + payableVnd, 'what a store got').toBe(sumOf(own, ({earnsStore}) => earnsStore));
    stillOwed += payableVnd;
  }

  const cameIn = sum('paid') + sum('remitted') + sum('settled');
  const wentOut =
    sum('sent') + sum('sent_back') + sum('counted') + sumOf(toWallets, ({amount}) => amount);
  const borne = sum('cover', entry => !entry.orderId || among(delivered)(entry));
  const forShipping = sumOf(delivered, ({shippingFee}) => shippingFee);
  expect(cameIn - wentOut, "what is left in the operator's bank").toBe(
    stillOwed + forShipping + sum('keep') - borne,
  );

  for (const product of world.products) {
    const unitsIn = lines =>
      sumOf(
        lines.filter(({productId}) => productId === product.id),
        ({qty}) => qty,
      );
    expect(await world.sellerOf(product).stockOf(product), 'stock').toBe(
      STOCK + sumOf(orders, ({taken, restocked}) => unitsIn(restocked) - unitsIn(taken)),
    );
  }
}
