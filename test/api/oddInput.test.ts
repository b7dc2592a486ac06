import {expect, test} from 'vitest';
import {chatSendSchema} from '../../models/chat';
import {liveFrameSchema} from '../../models/liveComments';
import {pathOf} from '../../models/route';
import {openMarket} from '../support/market';
import {brokenBodies, brokenInAddress, rawJsonOf, spoilingsOf} from '../support/oddInput';
import {listenAs} from '../support/sockets';
import {onAir} from '../support/streams';
import {samples} from './access';
import {nameOf, rightfulCaller, type Sample, scenesIn, setScene} from './access/scene';

const market = await openMarket();
const sceneFor = await scenesIn(market);

async function prepare(one: Sample) {
  const scene = await sceneFor(one);
  return {caller: rightfulCaller(scene, one.route), good: await one.args(scene)};
}

/** The good call's address, with a path parameter or a field of the query broken. */
function brokenAddresses({route}: Sample, good) {
  const params = route.path.match(/(?<=:)\w+/g) ?? [];
  const fields = Object.keys(route.query?.shape ?? {});
  const query = fields.flatMap(name => (name in good ? [[name, String(good[name])]] : []));
  const addressOf = (values, pairs) => `${pathOf(route, values)}?${new URLSearchParams(pairs)}`;
  const without = (field: string) => query.filter(([name]) => name !== field);
  return [
    ...params.map(name => addressOf({...good, [name]: 'BROKEN'}, query)),
    ...fields.map(name => addressOf(good, [...without(name), [name, 'BROKEN']])),
  ]
    .flatMap(address => brokenInAddress.map(text => address.replace('BROKEN', text)))
    .concat(fields.map(name => addressOf(good, [...query, [name, '1'], [name, '2']])));
}

const takingInput = samples.filter(
  ({route}) => route.body || route.upload || route.query || route.path.includes(':'),
);

test.for(takingInput.map(one => [nameOf(one.route), one] as const))(
  '%s gives no server error for odd input',
  async ([, one]) => {
    const {route} = one;
    let {caller, good} = await prepare(one);
    const statuses = new Map<string, number>();

    for (const rawBody of route.method === 'GET' ? [] : brokenBodies) {
      if (route.body || route.upload) {
        const {status} = await caller.send(route, good, {rawBody});
        statuses.set(`body ${rawBody.subarray(0, 20)}`, status);
      }
    }
    for (const address of brokenAddresses(one, good)) {
      const response = await fetch(market.url + address, {
        method: route.method,
        headers: {
          authorization: `Bearer ${caller.accessToken}`,
          'content-type': 'application/json',
        },
        body: route.body && JSON.stringify(good),
      });
      await response.arrayBuffer();
      statuses.set(address.slice(0, 200), response.status);
    }

    let isSpent = false;
    for (const {name, spoil} of spoilingsOf([route.query, route.body], good)) {
      const send = async () => {
        const sent = spoil({...good, file: undefined});
        const rawBody = route.body && rawJsonOf(sent);
        return (await caller.send(route, {...sent, file: good.file}, {rawBody})).status;
      };
      let status = await send();
      // What an earlier call did may have stopped this one before it got far.
      if (isSpent && [409, 429].includes(status)) {
        ({caller, good} = await prepare(one));
        [status, isSpent] = [await send(), false];
      }
      isSpent ||= status === 200;
      statuses.set(name(), status);
    }
    expect(statuses.size).toBeGreaterThan(0);
    expect([...statuses].filter(([, status]) => status >= 500)).toEqual([]);
  },
);

test('every odd socket message is answered or refused, and the socket goes on', async () => {
  const {buyer, seller, product} = await setScene(market);
  const {id: liveId} = await onAir(seller, [product]);
  const frames = [
    [chatSendSchema, {type: 'chat.send', text: 'Xin chào'}],
    [liveFrameSchema, {type: 'live.join', liveId}],
    [liveFrameSchema, {type: 'live.leave', liveId}],
  ] as const;
  const odd = frames.flatMap(([schema, good]) =>
    spoilingsOf([schema], good).map(({spoil}) => spoil(good)),
  );
  const loggedBefore = market.logged.length;

  for (const frame of [...odd.map(one => rawJsonOf(one) ?? JSON.stringify(one)), ...brokenBodies]) {
    const line = await listenAs(buyer);
    line.socket.send(frame);
    if (Buffer.byteLength(frame) > 16 * 1024) {
      expect(await line.closed).toBe(1009);
      continue;
    }
    line.socket.send(JSON.stringify({type: 'chat.send', clientId: 'after'}));
    await line.hears({type: 'chat.refused', clientId: 'after', status: 400});
    expect(line.messages.filter(({status}) => status >= 500)).toEqual([]);
    line.socket.close();
    await line.closed;
  }
  expect(market.logged.slice(loggedBefore)).toEqual([]);
});
