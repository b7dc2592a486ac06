import {afterEach, describe, expect, test} from 'vitest';
import {setFaultsRoute} from '../../dev/contracts/controls';
import {placeOrderRoute, quoteRoute} from '../../models/checkout';
import {ordersRoute} from '../../models/orders';
import {editVariantRoute} from '../../models/sellerProducts';
import {later, MINUTE} from '../../models/time';
import {signedHeaders} from '../../server/partners/signedHttp';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {during, loseAnswers} from '../support/outages';
import {lineOf} from '../support/people';
import {inSaigon} from '../support/samples';

const market = await openMarket();
const [seller, buyer] = [await market.seller(), await market.buyer()];
const {carrier} = market.standIns;
const {habits, link} = carrier;

const basketOf = async (terms = {}, owner = seller) => ({
  addressId: buyer.address.id,
  items: [lineOf(await owner.list(terms))],
});

afterEach(async () => {
  habits.mostCodVnd = Infinity;
  await market.guest.call(setFaultsRoute, {carrier: false});
});

test.for([
  [10_000, 30_000],
  [10_001, 34_000],
  [50_000, 190_000],
])('a parcel of %i g costs %i', async ([weightGrams, shippingFee]) => {
  expect(await buyer.call(quoteRoute, await basketOf({weightGrams}))).toMatchObject({shippingFee});
});

test('a nearer store delivers sooner', async () => {
  const daysFrom = async owner =>
    (await buyer.call(quoteRoute, await basketOf({}, owner))).stores[0].deliveryDays;
  expect(await daysFrom(await market.seller({pickup: inSaigon}))).toEqual({least: 1, most: 2});
  expect(await daysFrom(seller)).toEqual({least: 4, most: 5});
});

test.for([
  ['parcel_too_heavy', {weightGrams: 50_001}],
  ['cod_too_high', {price: 50_000_001}],
] as const)("the carrier's refusal reaches the buyer as %s", async ([code, terms]) => {
  habits.mostCodVnd = 50_000_000;
  expect(await buyer.refusal(quoteRoute, await basketOf(terms))).toMatchObject({
    code,
    message: expect.stringContaining(seller.store.name),
  });
});

const failures = {
  'is down': () => market.guest.call(setFaultsRoute, {carrier: true}),
  'never answers': () => loseAnswers(carrier, 'quote'),
};

test.for(Object.entries(failures))('when the carrier %s, nothing is ordered', async ([, fail]) => {
  const checkout = await buyer.checkoutOf((await basketOf()).items);
  await fail();
  for (const route of [quoteRoute, placeOrderRoute]) {
    const refusal = await changingNothing(market, () =>
      buyer.refusal(route, checkout, {language: 'en'}),
    );
    expect(refusal.message).toBe('Shipping unavailable for this address');
  }
});

test('a price that is raised while the carrier answers is caught', async () => {
  const checkout = await buyer.checkoutOf((await basketOf()).items);
  during(carrier, 'quote', () =>
    seller.call(editVariantRoute, {id: checkout.items[0].variantId, price: 150_000}),
  );
  expect(await buyer.refusal(placeOrderRoute, checkout)).toMatchObject({code: 'total_changed'});
  expect((await buyer.call(ordersRoute)).items).toEqual([]);
});

describe('the stand-in answers a call', () => {
  const parcel = {from: seller.store.pickup, to: buyer.address, grams: 1, valueVnd: 0, codVnd: 0};
  const sent = {operation: 'quote', body: JSON.stringify(parcel)};

  test.for([
    ['signed rightly', 200, {}],
    ['signed with another secret', 401, {secret: 'another'}],
    ['signed six minutes ago', 401, {age: 6 * MINUTE}],
    ['signed for another body', 401, {body: '{}'}],
    ['signed for another operation', 401, {operation: 'cancel'}],
  ] as const)('%s with %i', async ([, status, difference]) => {
    const {secret, age, ...message} = {secret: link.secret, age: 0, ...sent, ...difference};
    const headers = signedHeaders(secret, later(link.clock.now(), -age), message);
    const response = await fetch(`${link.url}/quote`, {method: 'POST', headers, body: sent.body});
    expect(response.status).toBe(status);
  });
});
