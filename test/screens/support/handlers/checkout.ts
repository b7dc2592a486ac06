import {randomUUID} from 'node:crypto';
import type {User} from '../../../../models/accounts';
import type {Line} from '../../../../models/cart';
import {
  checkoutRoute,
  paymentMethodsRoute,
  placeOrderRoute,
  quoteRoute,
} from '../../../../models/checkout';
import {formatVnd, sumOf} from '../../../../models/money';
import {canPay, TIME_TO_PAY} from '../../../../models/orderFlow';
import type {OrderDetail} from '../../../../models/orders';
import {startPaymentRoute} from '../../../../models/payments';
import {subtotalOf} from '../../../../models/pricing';
import {found, Refusal} from '../../../../models/refusals';
import {later} from '../../../../models/time';
import type {MemoryServer} from '../MemoryServer';
import {checkStock, priceLines, variantOf} from './cart';
import {inHanoi} from './catalogue';
import {record} from './orders';

const FEE = 30_000;

function quote(server: MemoryServer, user: User, lines: Line[]) {
  lines.forEach((line, index) => checkStock(server, line, `items.${index}.qty`));
  const stores = priceLines(server, user, lines).map(store => ({
    ...store,
    subtotal: subtotalOf(store.items),
    shippingFee: FEE,
    deliveryDays: {least: 3, most: 4},
  }));
  const subtotal = sumOf(stores, store => store.subtotal);
  const shippingFee = stores.length * FEE;
  return {stores, subtotal, shippingFee, total: subtotal + shippingFee, seal: 'sealed'};
}

/** One pending COD order for each store. */
export function addOrders(
  server: MemoryServer,
  user: User,
  lines: Line[],
  fields: Partial<OrderDetail> = {},
) {
  const {db} = server;
  const checkoutId = randomUUID();
  const {stores} = quote(server, user, lines);
  lines.forEach(({variantId, qty}) => (variantOf(db, variantId).stock -= qty));
  return stores.map(store => {
    const order: OrderDetail = {
      ...store,
      id: randomUUID(),
      code: `TX-${48_001 + db.orders.length}`,
      checkoutId,
      buyerId: user.id,
      address: inHanoi,
      note: '',
      total: store.subtotal + store.shippingFee,
      paymentMethod: 'cod',
      paymentStatus: 'unpaid',
      status: 'pending',
      items: store.items.map(line => ({...line, claimedQty: 0, returnedQty: 0, refusedQty: 0})),
      refundedVnd: 0,
      trackingCode: null,
      deadline: null,
      atCounter: false,
      handedOverAt: null,
      awaitsRestock: false,
      deliveredAt: null,
      createdAt: new Date().toISOString(),
      actions: [],
      events: [],
      returns: [],
      refunds: [],
      serverTime: new Date().toISOString(),
      ...fields,
    };
    record(order, 'placed');
    db.orders.unshift(order);
    return order;
  });
}

export function serveCheckout(server: MemoryServer) {
  const {db} = server;

  function checkoutOf(checkoutId: string) {
    const now = new Date(Date.now() + db.clock.lead);
    const orders = db.orders.filter(order => order.checkoutId === checkoutId);
    const payable = orders.filter(order => canPay(order, now));
    const payments = db.payments.filter(payment => payment.checkoutId === checkoutId);
    const receivedVnd = payable[0] ? sumOf(payments, payment => payment.receivedVnd) : 0;
    return {
      checkoutId,
      orders,
      dueVnd: sumOf(payable, order => order.total) - receivedVnd,
      receivedVnd,
      paymentFailed: payments[0]?.failed ?? false,
      payBy: payable[0]?.deadline ?? null,
      serverTime: now.toISOString(),
    };
  }

  server.on(paymentMethodsRoute, () => ({methods: ['cod']}));
  server.on(quoteRoute, ({user, body}) => quote(server, user, body.items));

  server.on(placeOrderRoute, ({user, body}) => {
    const {items, paymentMethod} = body;
    const address = found(db.addresses.find(({id}) => id === body.addressId));
    const {total} = quote(server, user, items);
    if (total !== body.expectedTotal) {
      throw new Refusal('total_changed', {
        values: {total: formatVnd(total)},
        field: 'expectedTotal',
      });
    }
    const deadline =
      paymentMethod === 'cod' ? null : later(new Date(), db.clock.lead + TIME_TO_PAY).toISOString();
    const orders = addOrders(server, user, items, {address, paymentMethod, deadline});
    orders.forEach(order => (order.note = body.notes[order.storeId] ?? ''));
    db.cartLines = db.cartLines.filter(
      line =>
        body.buyNow ||
        line.userId !== user.id ||
        !items.some(({variantId}) => variantId === line.variantId),
    );
    return checkoutOf(orders[0].checkoutId);
  });

  server.on(checkoutRoute, ({params}) => checkoutOf(params.id));

  server.on(startPaymentRoute, ({body: {checkoutId}}) => {
    const {orders, dueVnd, payBy, paymentFailed} = checkoutOf(checkoutId);
    if (!payBy) {
      throw new Refusal('nothing_to_pay');
    }
    const lines = orders.flatMap(order => order.items);
    if (paymentFailed && lines.some(line => variantOf(db, line.variantId).stock < line.qty)) {
      throw new Refusal('out_of_stock');
    }
    if (paymentFailed || db.payments[0]?.amount !== dueVnd) {
      const id = randomUUID();
      const byBank = orders[0].paymentMethod === 'bank';
      db.payments.unshift({
        id,
        checkoutId,
        channel: byBank ? 'transfer' : 'gateway',
        url: byBank ? `https://market.test/payments/${id}/page` : `https://gateway.test/${id}`,
        amount: dueVnd,
        reference: 'TX7K4M2QD',
        expiresAt: payBy,
        receivedVnd: 0,
        failed: false,
      });
    }
    return db.payments[0];
  });
}
