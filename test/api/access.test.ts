import {expect, test} from 'vitest';
import {sql} from '../../server/platform/database';
import {endpoints} from '../../server/routes';
import {changingNothing} from '../support/audits';
import {Client} from '../support/Client';
import {openMarket} from '../support/market';
import {atInstant} from '../support/moments';
import {Partner} from '../support/Partner';
import {bankAccount} from '../support/samples';
import {samples} from './access';
import {nameOf, rightfulCaller, type Sample, scenesIn, setScene} from './access/scene';

const market = await openMarket();
const sceneFor = await scenesIn(market);
const contracts = endpoints.map(({contract}) => contract);
const strangers = {
  guest: market.guest,
  badToken: new Client(market.url, 'not-a-token'),
  buyer: await market.buyer(),
  seller: await market.seller(),
  operator: market.operator,
};

/** Each who must be turned away, with the status that they get. */
function refusalsFor({route, owned}: Sample): [string, Client, number][] {
  const {access} = route;
  if (access === 'guest') {
    return [];
  }
  if (access === 'partner') {
    return Object.entries({
      ...strangers,
      wrongSecret: new Partner(market, {secret: 'a guess'}),
      otherPartner: Partner.otherThan(market, route),
      otherBody: new Partner(market, {body: '{}'}),
      old: new Partner(market, {secondsAhead: -301}),
      postdated: new Partner(market, {secondsAhead: 600}),
    }).map(([who, client]) => [who, client, 401]);
  }
  const statusFor = (who: string) => {
    if (who === 'guest' || who === 'badToken') {
      return 401;
    }
    return access === 'buyer' || access === who ? owned && 404 : 403;
  };
  return Object.entries(strangers)
    .filter(([who]) => statusFor(who))
    .map(([who, client]) => [who, client, statusFor(who)]);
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
    const scene = await sceneFor(one);
    const args = await one.args(scene);

    await changingNothing(market, async () => {
      for (const [who, client, status] of refusalsFor(one)) {
        expect((await client.send(route, args)).status, who).toBe(status);
      }
    });
    // Otherwise the refusals above could be the sample's fault.
    expect(await rightfulCaller(scene, route).send(route, args)).toMatchObject({status: 200});
  },
);

test.for(samples.filter(one => one.linked).map(one => [nameOf(one.route), one] as const))(
  '%s needs its own signature and end',
  async ([, {route, args}]) => {
    const scene = await setScene(market);
    const [own, other] = [await args(scene), await args(scene)];
    for (const wrong of [
      {signature: undefined},
      {signature: other.signature, expires: other.expires},
      {expires: Number(own.expires) + 1},
    ]) {
      expect(await scene.buyer.refusal(route, {...own, ...wrong})).toMatchObject({status: 404});
    }
    const ended = atInstant(market, new Date(own.expires * 1000), 0, () =>
      market.guest.refusal(route, own),
    );
    expect(await ended).toMatchObject({status: 404});
  },
);

test("nothing that a stranger may read holds another's phone, address, order or account", async () => {
  const scene = await setScene(market);
  const {buyer, seller, order} = scene;
  const secrets = [buyer.id, buyer.phone, buyer.address.id, seller.id, seller.phone, order.id];
  secrets.push(bankAccount.number);
  await Promise.all([buyer.saveBankAccount(), market.deliver(seller, order)]);
  await buyer.requestReturn(order);
  const readable = samples.filter(
    ({route, owned}) => route.method === 'GET' && route.access !== 'operator' && !owned,
  );
  for (const {route, args} of readable) {
    const answer = await strangers.seller.call(route, await args(scene));
    // Posts are signed in public.
    const text = JSON.stringify(answer, (key, value) => (key === 'authorId' ? undefined : value));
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
