import {v4} from 'uuid';
import type {User} from '../../models/accounts';
import type {BankAccountInput} from '../../models/bankAccounts';
import type {Line} from '../../models/cart';
import type {Order} from '../../models/orders';
import {found} from '../../models/refusals';
import {HOUR, MINUTE} from '../../models/time';
import {carrierEventSchema} from '../../models/webhooks';
import {sql} from '../../server/platform/database';
import {readAddresses} from '../../server/records/addresses';
import {putBankAccount} from '../../server/records/bankAccounts';
import {placeOrders} from '../../server/usecases/checkout/placeOrders';
import {quoteBasket} from '../../server/usecases/checkout/quoteBasket';
import type {Context} from '../../server/usecases/context';
import {finishTransfers, startTransfers} from '../../server/usecases/money/sendTransfers';
import {declineOrder} from '../../server/usecases/orders/cancelOrder';
import {startPayment} from '../../server/usecases/payments/startPayment';
import {takeBankEvent} from '../../server/usecases/payments/takePaymentEvent';
import {acceptOrder} from '../../server/usecases/shipping/acceptOrder';
import {takeCarrierEvent} from '../../server/usecases/shipping/takeCarrierEvent';
import {resolveBankAccount} from '../../server/usecases/steps/bankAccounts';
import {demoPhones} from '../contracts/demoPhones';
import type {ParcelEvent} from '../contracts/partners';
import {keepEvent} from '../standIns/partnerEvents';
import {factories} from './factories';
import {type Ago, ownerOf, userWith} from './stage';

/** Quantities of demo products' first variants, by how their titles start. */
type Wanted = Record<string, number>;

interface Terms {
  /** An order by bank is paid at once. */
  paymentMethod?: 'cod' | 'bank';
  note?: string;
}

/** A parcel's way, in hours from the order. */
const WAY = [
  {hours: 8, code: 'picked_up', note: ''},
  {hours: 20, code: 'in_transit', note: 'Đã rời kho gửi'},
  {hours: 44, code: 'in_transit', note: 'Đã đến kho giao'},
  {hours: 66, code: 'out_for_delivery', note: ''},
  {hours: 70, code: 'delivered', note: ''},
] as const;

export function linesOf({database}: Context, wanted: Wanted): Promise<Line[]> {
  return Promise.all(
    Object.entries(wanted).map(([title, qty]) =>
      database.one<Line>(sql`
        SELECT v.id AS variant_id, ${qty}::integer AS qty
        FROM users u JOIN stores s ON s.owner_id = u.id
          JOIN products p ON p.store_id = s.id JOIN variants v ON v.product_id = p.id
        WHERE u.phone = ANY (${factories.map(({phone}) => phone)})
          AND starts_with(p.title, ${title}) AND v.position = 0`),
    ),
  );
}

export async function transfer(context: Context, amountVnd: number, memo: string): Promise<void> {
  const at = context.clock.now().toISOString();
  await takeBankEvent(context, {eventId: v4(), outcome: 'paid', amountVnd, memo, at});
}

export async function order(
  context: Context,
  buyer: User,
  wanted: Wanted,
  {paymentMethod = 'cod', note = ''}: Terms = {},
): Promise<Order> {
  const [address] = await readAddresses(context.database, buyer.id);
  const items = await linesOf(context, wanted);
  const basket = {addressId: found(address).id, items, paymentMethod};
  const {total: expectedTotal, stores} = await quoteBasket(context, buyer, basket);
  const notes = Object.fromEntries(stores.map(({storeId}) => [storeId, note]));
  const request = {...basket, expectedTotal, notes, buyNow: true};
  const {checkoutId, orders} = await placeOrders(context, buyer, request);
  if (paymentMethod === 'bank') {
    const {amount, reference} = await startPayment(context, buyer, {checkoutId, theme: 'dark'});
    await transfer(context, amount, reference);
  }
  return found(orders[0]);
}

export async function accept(context: Context, {id, storeId}: Order): Promise<Order> {
  return acceptOrder(context, await ownerOf(context, storeId), id);
}

export async function decline(context: Context, {id, storeId}: Order, why: string): Promise<void> {
  await declineOrder(context, await ownerOf(context, storeId), id, why);
}

/** Of an order's parcel or a return's. */
export async function report(
  context: Context,
  {trackingCode}: {trackingCode: string | null},
  details: {code: ParcelEvent['code']; note?: string; amountVnd?: number},
): Promise<void> {
  const at = context.clock.now().toISOString();
  const event = carrierEventSchema.parse({...details, eventId: v4(), trackingCode, at});
  await keepEvent(context.database, event.trackingCode, event);
  await takeCarrierEvent(context, event);
}

/** An order of that age, carried as far as it would have come by now. Delivery takes 70 hours. */
export async function shipped(
  ago: Ago,
  age: number,
  buyer: User,
  wanted: Wanted,
  terms?: Terms,
): Promise<Order> {
  const accepted = await accept(
    ago(age - 95 * MINUTE),
    await order(ago(age), buyer, wanted, terms),
  );
  for (const {hours, ...event} of WAY.filter(step => step.hours * HOUR <= age)) {
    await report(ago(age - hours * HOUR), accepted, event);
  }
  return accepted;
}

export async function payOutTo(context: Context, userId: string): Promise<void> {
  const operator = await userWith(context, demoPhones.operator);
  const {id} = await context.database.one<{id: string}>(sql`
    SELECT id FROM transfers WHERE user_id = ${userId} AND collecting`);
  await startTransfers(context, operator, [id]);
  await finishTransfers(context, operator, {ids: [id], note: 'FT0000000001'});
}

export function addBankAccount(
  context: Context,
  user: User,
  input: BankAccountInput,
): Promise<void> {
  return context.transaction(async tx =>
    putBankAccount(tx, user.id, resolveBankAccount(input), null),
  );
}
