import {expect, test} from 'vitest';
import {sql} from '../../server/platform/database';
import {endpoints} from '../../server/routes';
import {changingNothing} from '../support/audits';
import {Client} from '../support/Client';
import {openMarket} from '../support/market';
import {samples} from './access';
import {nameOf, rightfulCaller, type Sample, setScene} from './access/scene';

const market = await openMarket();
const contracts = endpoints.map(({contract}) => contract);
const strangers = {
  guest: market.guest,
  badToken: new Client(market.url, 'not-a-token'),
  buyer: await market.buyer(),
  seller: await market.seller(),
  operator: market.operator,
};

/** The status for each stranger who must be turned away. */
function refusalsFor({route: {access}, owned}: Sample) {
  if (access === 'guest') {
    return {};
  }
  const byRole = ['buyer', 'seller', 'operator'].map(role => [
    role,
    access === 'buyer' || access === role ? owned && 404 : 403,
  ]);
  return {guest: 401, badToken: 401, ...Object.fromEntries(byRole.filter(([, status]) => status))};
}

test('every route has a sample in test/api/access', () => {
  expect(new Set(samples.map(({route}) => nameOf(route)))).toEqual(new Set(contracts.map(nameOf)));
});

test('a route under /seller or /operator asks for that role', () => {
  const mislabelled = contracts.filter(
    ({path, access}) => (/^\/(seller|operator)\//.exec(path)?.[1] ?? access) !== access,
  );
  expect(mislabelled.map(nameOf)).toEqual([]);
});

test.for(samples.map(one => [nameOf(one.route), one] as const))(
  '%s serves only those it is for',
  async ([, one]) => {
    const {route} = one;
    const scene = await setScene(market);
    const args = await one.args(scene);
    const expected = refusalsFor(one);

    const statuses = {};
    await changingNothing(market, async () => {
      for (const who of Object.keys(expected)) {
        statuses[who] = (await strangers[who].send(route, args)).status;
      }
    });

    expect(statuses).toEqual(expected);
    // Otherwise the refusals above could be the sample's fault.
    expect(await rightfulCaller(scene, route).send(route, args)).toMatchObject({status: 200});
  },
);

test("nothing that a stranger may read holds another's phone, address or order", async () => {
  const scene = await setScene(market);
  const {buyer, seller, order} = scene;
  const secrets = [buyer.id, buyer.phone, buyer.address.id, seller.id, seller.phone, order.id];
  const readable = samples.filter(
    ({route, owned}) => route.method === 'GET' && route.access !== 'operator' && !owned,
  );
  for (const {route, args} of readable) {
    const text = JSON.stringify(await strangers.seller.call(route, await args(scene)));
    expect(
      secrets.filter(secret => text.includes(secret)),
      nameOf(route),
    ).toEqual([]);
  }
});

test('every operator action goes into the audit log', async () => {
  const countEntries = () => market.database.run(sql`SELECT FROM audit_log`);
  const actions = samples.filter(
    ({route}) => route.access === 'operator' && route.method !== 'GET',
  );
  for (const {route, args} of actions) {
    const sent = await args(await setScene(market));
    const before = await countEntries();
    await market.operator.call(route, sent);
    expect(await countEntries(), nameOf(route)).toBeGreaterThan(before);
  }
});
