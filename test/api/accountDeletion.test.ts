import {describe, expect, test} from 'vitest';
import {meRoute, requestCodeRoute} from '../../models/accounts';
import {paymentMethodsRoute, placeOrderRoute} from '../../models/checkout';
import {formatPhone} from '../../models/fields';
import {checkPlanChoiceRoute} from '../../models/memberships';
import {approveStoreRoute} from '../../models/operator';
import {casesRoute} from '../../models/operatorMoney';
import {cancelOrderRoute, confirmReceiptRoute, ordersRoute} from '../../models/orders';
import {addAddressRoute} from '../../models/places';
import {productRoute, productsRoute} from '../../models/products';
import {productReviewsRoute, writeReviewRoute} from '../../models/reviews';
import {
  deleteAccountRoute,
  deletionObstaclesRoute,
  requestDeletionCodeRoute,
} from '../../models/security';
import {DAY, HOUR, later} from '../../models/time';
import {join as joinSql, raw, sql} from '../../server/platform/database';
import {changingNothing, expectBooksToAgree} from '../support/audits';
import {Client, type Person} from '../support/Client';
import {acceptedDeal, claimedDeal, deliveredDeal, placedDeal} from '../support/deals';
import {signInByCode} from '../support/identity';
import {livedIn} from '../support/lives';
import {openMarket} from '../support/market';
import {codeOf, join, YEARLY} from '../support/members';
import {lineOf} from '../support/people';
import {collide} from '../support/races';
import {inHanoi} from '../support/samples';
import {listenAs} from '../support/sockets';

const market = await openMarket();

async function codeFor(person: Person) {
  await person.call(requestDeletionCodeRoute);
  return {code: await market.codeSentTo(person.phone)};
}

const leave = async (person: Person) => person.call(deleteAccountRoute, await codeFor(person));

async function obstaclesOf(person: Person) {
  return (await person.call(deletionObstaclesRoute)).obstacles.map(({kind}) => kind);
}

/** The tables that hold each trace, found by reading every row of the database as text. */
async function whereabouts(traces: Record<string, string>) {
  const tables = await market.database.rows<{name: string}>(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname IN ('public', 'pgboss')`);
  const dumps = tables.map(
    ({name}) => sql`SELECT ${name}::text AS name, t::text AS text FROM ${raw(name)} t`,
  );
  const rows = await market.database.rows<{name: string; text: string}>(
    joinSql(dumps, ' UNION ALL '),
  );
  const found = Object.entries(traces).map(([what, value]) => [
    what,
    rows.filter(({text}) => text.includes(value)).map(({name}) => name),
  ]);
  return Object.fromEntries(found.filter(([, names]) => names.length > 0));
}

test.for([
  ['buyer', 'seller'],
  ['seller', 'buyer'],
])(
  "a deleted %s leaves no trace, and the ledger and the %s's account stay whole",
  async ([side, other]) => {
    const life = await livedIn(market);
    const [person, traces] = [life[side], life.traces[side]];
    const readLedger = () => market.database.rows(sql`SELECT * FROM ledger ORDER BY 1, 2, 3`);
    const ledger = await readLedger();
    expect(Object.keys(await whereabouts(traces))).toEqual(Object.keys(traces));

    const code = await codeFor(person);
    const line = await listenAs(person);
    await person.call(deleteAccountRoute, code, {key: 'once'});

    const spellings = {spaced: formatPhone(person.phone), bare: person.phone.slice(3)};
    expect(await whereabouts({...traces, ...spellings})).toEqual({});
    expect(await line.closed).toBe(4401);
    expect(await new Client(market.url, person.accessToken).refusal(meRoute)).toMatchObject({
      status: 401,
    });
    expect(await readLedger()).toEqual(ledger);
    await expectBooksToAgree(market);
    expect(await life[other].read(life.order)).toMatchObject({total: life.order.total});
    expect(Object.keys(await whereabouts(life.traces[other]))).toEqual(
      expect.arrayContaining(['phone', 'name', 'email', 'line', 'bankNumber', 'device', 'linked']),
    );

    await market.advance(0);
    for (const url of life.photos[side]) {
      const id = new URL(url).pathname.split('/').pop();
      expect(
        await market.database.run(sql`SELECT FROM dev.files WHERE strpos(name, ${id}) > 0`),
      ).toBe(0);
    }
    expect((await fetch(life.product.images[0])).status).toBe(200);

    const again = await signInByCode(market, {phone: person.phone});
    expect(again.id).not.toBe(person.id);
    expect(await again.call(meRoute)).toMatchObject({
      displayName: '',
      email: null,
      roles: ['buyer'],
    });
    expect(await again.everyItem(ordersRoute)).toEqual([]);
  },
);

describe('it is refused, with the reason, while', () => {
  test('an order is under way, also with a code from before it', async () => {
    const [buyer, seller] = [await market.buyer(), await market.seller()];
    const code = await codeFor(buyer);
    await buyer.order(await seller.list());
    await changingNothing(market, async () => {
      expect(await buyer.refusal(deleteAccountRoute, code, {language: 'en'})).toMatchObject({
        status: 409,
        message: 'Your account cannot be deleted yet. You have orders under way',
      });
      expect((await seller.refusal(requestDeletionCodeRoute)).message).toContain(
        'Gian hàng còn đơn',
      );
    });
  });

  test('a window is open, the carrier owes cash, or a payout is unsent', async () => {
    const {buyer, seller, order} = await deliveredDeal(market, 'cod');
    await buyer.call(confirmReceiptRoute, {id: order.id});
    expect((await buyer.call(deletionObstaclesRoute)).obstacles).toEqual([
      {kind: 'returnWindows', count: 1, until: later(order.deliveredAt, 10 * DAY).toISOString()},
    ]);
    expect(await obstaclesOf(seller)).toEqual(['returnWindows', 'payouts']);
    await market.advance(11 * DAY);
    expect(await obstaclesOf(seller)).toEqual(['payouts', 'cases']);
    await market.reportParcel(order, 'cod_remitted');
    expect(await obstaclesOf(seller)).toEqual(['payouts']);
    await seller.saveBankAccount();
    await market.payOut(seller);
    expect([await obstaclesOf(buyer), await obstaclesOf(seller)]).toEqual([[], []]);
  });

  test('a return outlasts its window', async () => {
    const {buyer, seller} = await claimedDeal(market, 'bank');
    await market.advance(11 * DAY);
    expect(await obstaclesOf(buyer)).toEqual(['returns']);
    expect(await obstaclesOf(seller)).toEqual(['returns', 'payouts']);
  });

  test('a payment may yet arrive, and then while its refund is unsent', async () => {
    const {buyer, order} = await placedDeal(market, 'bank');
    const payment = await buyer.startPayment(order);
    await buyer.call(cancelOrderRoute, {id: order.id});
    expect(await obstaclesOf(buyer)).toEqual(['payments']);
    await market.reportPayment(payment);
    expect(await obstaclesOf(buyer)).toEqual(['refunds']);
  });

  test('a commission is pending or payable', async () => {
    const referrer = await market.buyer();
    await join(await market.buyer(), referrer);
    expect(await obstaclesOf(referrer)).toEqual(['commissions']);
    await market.advance(15 * DAY);
    expect(await obstaclesOf(referrer)).toEqual(['payouts']);
  });

  test('the user is an operator', async () => {
    expect(await obstaclesOf(market.operator)).toEqual(['operator']);
  });
});

test("it takes neither a sign-in code, another user's code nor an old one", async () => {
  const [person, other] = [await market.newcomer(), await market.newcomer()];
  const old = await codeFor(person);
  await market.advance(HOUR);
  await market.guest.call(requestCodeRoute, {phone: person.phone});
  for (const code of [old, {code: await market.codeSentTo(person.phone)}, await codeFor(other)]) {
    expect(await person.refusal(deleteAccountRoute, code)).toMatchObject({code: 'code_expired'});
  }
});

test.for([
  ['buyer', 'checkout', ['ok', 'account_in_use']],
  ['seller', 'checkout', ['ok', 'account_in_use']],
  ['buyer', 'deletion', ['ok', 'signed_out']],
  ['seller', 'deletion', ['ok', 'not_sold']],
] as const)(
  "when a checkout races the %s's deletion, only the earlier %s happens",
  async ([side, first, outcomes]) => {
    const people = {buyer: await market.buyer(), seller: await market.seller()};
    const basket = await people.buyer.checkoutOf([lineOf(await people.seller.list())]);
    const code = await codeFor(people[side]);
    const checkOut = () =>
      new Client(market.url, people.buyer.accessToken).send(placeOrderRoute, basket);
    const erase = () => people[side].send(deleteAccountRoute, code);
    market.logged.length = 0;

    const replies = await collide(
      market,
      'orders',
      first === 'checkout' ? [checkOut, erase] : [erase, checkOut],
    );
    expect(replies.map(({status, body}) => (status === 200 ? 'ok' : body.code))).toEqual(outcomes);
    expect(market.logged).toEqual([]);
  },
);

test('an address that is being saved does not outlive the deletion', async () => {
  const person = await market.newcomer();
  const code = await codeFor(person);
  const replies = await collide(market, 'orders', [
    () => person.send(deleteAccountRoute, code),
    () => new Client(market.url, person.accessToken).send(addAddressRoute, inHanoi),
  ]);
  expect(replies.map(({status}) => status)).toEqual([200, 401]);
  expect(await whereabouts({id: person.id})).toEqual({id: ['public.users']});
});

test('the store leaves the market for good, and its owner is told nothing more', async () => {
  const {buyer, seller, product, order} = await deliveredDeal(market, 'bank');
  await market.advance(11 * DAY);
  await seller.saveBankAccount();
  await market.payOut(seller);
  await leave(seller);

  const {id} = seller.store;
  expect(await market.guest.everyItem(productsRoute, {storeId: id})).toEqual([]);
  expect(await market.guest.refusal(productRoute, {id: product.id})).toMatchObject({status: 404});
  expect(await market.operator.refusal(approveStoreRoute, {id})).toMatchObject({status: 404});
  await buyer.call(writeReviewRoute, {id: order.id, variantId: product.variants[0].id, stars: 5});
  expect(
    await market.database.run(sql`SELECT FROM notifications WHERE user_id = ${seller.id}`),
  ).toBe(0);
});

test("a deleted buyer's stars stay, and their referral code stops working", async () => {
  const {buyer, seller, product} = await livedIn(market);
  const referralCode = await codeOf(buyer);
  await leave(buyer);
  expect(await market.guest.everyItem(productReviewsRoute, {id: product.id})).toMatchObject([
    {stars: 4, author: '', text: '', photos: []},
  ]);
  expect(await seller.refusal(checkPlanChoiceRoute, {plan: YEARLY, referralCode})).toMatchObject({
    code: 'unknown_referral_code',
  });
});

test("money paid to a deleted buyer's old QR goes to an operator", async () => {
  const {buyer, order} = await placedDeal(market, 'bank');
  const payment = await buyer.startPayment(order);
  await market.advance(HOUR);
  await leave(buyer);
  await market.reportPayment(payment);
  expect(await market.operator.everyItem(casesRoute)).toContainEqual(
    expect.objectContaining({kind: 'unmatched_payment', amountVnd: order.total}),
  );
});

test('refused parcels follow the phone through deletions, as a hash and for 90 days', async () => {
  const {buyer, seller, product, order} = await acceptedDeal(market);
  const second = await seller.accept(await buyer.order(product));
  await market.reportParcel(order, 'returned_to_sender');
  await market.advance(DAY);
  await market.reportParcel(second, 'returned_to_sender');
  const offersCod = async (person: Person) =>
    (await person.call(paymentMethodsRoute)).methods.includes('cod');
  const kept = () => market.database.run(sql`SELECT FROM former_refusals`);

  await leave(buyer);
  expect(await whereabouts({phone: buyer.phone.slice(3)})).toEqual({});
  await leave(await signInByCode(market, {phone: buyer.phone}));
  const again = await signInByCode(market, {phone: buyer.phone});
  expect(await offersCod(again)).toBe(false);
  expect(await offersCod(await market.newcomer())).toBe(true);
  expect(await kept()).toBe(2);

  await market.advance(89 * DAY);
  expect(await offersCod(await signInByCode(market, {phone: buyer.phone}))).toBe(true);
  await market.advance(DAY);
  expect(await kept()).toBe(0);
});
