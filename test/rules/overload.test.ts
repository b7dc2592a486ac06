import Fastify from 'fastify';
import {pino} from 'pino';
import {afterEach, beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {z} from 'zod';
import {startPartner} from '../../dev/standIns/signedPartner';
import {MINUTE, SECOND} from '../../models/time';
import {callPartner} from '../../server/partners/signedHttp';
import type {Peers} from '../../server/platform/broadcast';
import {systemClock as clock} from '../../server/platform/clock';
import {Door, type Kind, overloaded} from '../../server/platform/http/Door';
import {sendFailure} from '../../server/platform/http/failures';
import {limitRequests} from '../../server/platform/http/requestLimit';
import {Unavailable} from '../../server/platform/Unavailable';
import {WaitingLine} from '../../server/platform/WaitingLine';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

const rules = {name: 'a till', places: 2, patienceMs: SECOND};
const taking = (milliseconds: number) => () => new Promise(done => setTimeout(done, milliseconds));

test('a line that moves serves everyone in order, however long they wait', async () => {
  const line = new WaitingLine(rules);
  const served: number[] = [];
  const numbers = Array.from({length: 100}, (_, at) => at);
  numbers.forEach(at => line.run(taking(700)).then(() => served.push(at)));
  await vi.advanceTimersByTimeAsync(34 * SECOND);
  expect(served).toHaveLength(96);
  await vi.runAllTimersAsync();
  expect(served).toEqual(numbers);
});

test('a line that stands turns everyone away until it moves, and loses no place', async () => {
  const line = new WaitingLine(rules);
  const failing = () => taking(5 * SECOND)().then(() => Promise.reject(new Error('Timed out')));
  const held = Promise.allSettled([line.run(failing), line.run(failing)]);
  const waiting = line.run(taking(0)).catch(error => error);
  await vi.advanceTimersByTimeAsync(SECOND);
  expect(await waiting).toBeInstanceOf(Unavailable);
  await vi.advanceTimersByTimeAsync(3 * SECOND);
  await expect(line.run(taking(0))).rejects.toThrow(Unavailable);

  await vi.advanceTimersByTimeAsync(SECOND);
  await held;
  [1, 2, 3].forEach(() => line.run(taking(100)));
  expect(line.waiting).toBe(1);
});

test('lanes take turns', async () => {
  const line = new WaitingLine({...rules, places: 1, lanes: 2});
  const served: number[] = [];
  [0, 0, 0, 0, 1, 1].forEach(lane => line.run(taking(10), lane).then(() => served.push(lane)));
  await vi.runAllTimersAsync();
  expect(served).toEqual([0, 1, 0, 1, 0, 0]);
});

test('a full line takes no more', async () => {
  const line = new WaitingLine({...rules, mostWaiting: 1});
  [1, 2, 3].forEach(() => line.run(taking(100)));
  await expect(line.run(taking(100))).rejects.toThrow(Unavailable);
});

/** A crowd calls a partner that answers only when it is let. */
async function callInCrowd(size: number) {
  vi.useRealTimers();
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout', 'performance']});
  const held: (() => void)[] = [];
  const partner = await startPartner(
    {secret: 'secret', clock, database: undefined, serverUrl: '', isDown: () => false},
    {quote: () => new Promise<object>(answer => held.push(() => answer({})))},
  );
  onTestFinished(partner.close);
  const ended = {answered: 0, failed: 0};
  for (let at = 0; at < size; at++) {
    callPartner(partner.link, 'quote', {}, z.object({})).then(
      () => ended.answered++,
      () => ended.failed++,
    );
  }
  async function until(isSo: () => boolean) {
    while (!isSo()) {
      await new Promise(setImmediate);
    }
  }
  return {held, ended, until, isOver: () => ended.answered + ended.failed === size};
}

test('a crowd waits up to 10 s for a partner that keeps answering', async () => {
  const {held, ended, until, isOver} = await callInCrowd(4 * 128);
  while (!isOver()) {
    await until(() => held.length === 128 || isOver());
    vi.advanceTimersByTime(4 * SECOND);
    held.splice(0).forEach(answer => answer());
  }
  expect(ended).toEqual({answered: 3 * 128, failed: 128});
});

test('a crowd waits 5 s in all for a partner that hangs', async () => {
  const {held, ended, until, isOver} = await callInCrowd(3 * 128);
  await until(() => held.length === 128);
  vi.advanceTimersByTime(5 * SECOND);
  await until(isOver);
  expect([ended.failed, held.length]).toEqual([3 * 128, 128]);
});

function openDoor() {
  const busy = {reads: false, writes: false};
  const door = new Door(writes => (writes ? busy.writes : busy.reads));
  const [inside, dropped]: [number[], number[]] = [[], []];
  let tickets = 0;
  /** Gives how many were refused. */
  function arrive(kind: Kind, count: number, request = {destroyed: false}): number {
    return Array.from({length: count}, () => tickets++).filter(
      ticket =>
        door.refuses(kind) ||
        door.enter(kind, request, why => (why ? dropped : inside).push(ticket)),
    ).length;
  }
  return {door, busy, inside, dropped, arrive};
}

const turn = () => vi.advanceTimersToNextTimer();

test('the door lets a few in at once, the rest of a burst turn by turn, and refuses what is more', () => {
  const {inside, arrive} = openDoor();
  expect(arrive('change', 6000)).toBe(6000 - 3032);
  expect(inside).toHaveLength(32);
  turn();
  expect(inside).toHaveLength(64);
  vi.runAllTimers();
  expect(inside).toEqual(Array.from({length: 3032}, (_, at) => at));
});

test('a burst waits while the database is busy, however long, and holds up no other kind', () => {
  const {door, busy, arrive} = openDoor();
  busy.writes = true;
  expect(arrive('change', 2000)).toBe(0);
  vi.advanceTimersByTime(20 * SECOND);
  expect(arrive('change', 1001)).toBe(1);
  expect([arrive('read', 10), arrive('webhook', 10)]).toEqual([0, 0]);
  expect(door.waiting).toEqual({read: 0, change: 3000, webhook: 10});

  busy.writes = false;
  turn();
  turn();
  expect(door.waiting.webhook).toBe(0);
  expect(door.waiting.change).toSatisfy(count => count > 2900 && count < 3000);
});

test('a line that overflowed stays short until nobody has been refused for 3 s', () => {
  const {arrive} = openDoor();
  arrive('read', 4000);
  for (let times = 0; times < 5; times++) {
    vi.advanceTimersByTime(2 * SECOND);
    expect(arrive('read', 1000)).toBe(1000 - 132);
  }
  vi.advanceTimersByTime(3 * SECOND);
  expect(arrive('read', 3000)).toBe(0);
});

test.each([
  [9, 0],
  [10, 1000 - 132],
])(
  'clients that leave after %i s get no work, and then %i of 1,000 are refused',
  (wait, refused) => {
    const {busy, inside, dropped, arrive} = openDoor();
    const request = {destroyed: false};
    busy.reads = true;
    arrive('read', 200, request);
    vi.advanceTimersByTime(wait * SECOND);
    [request.destroyed, busy.reads] = [true, false];
    vi.runAllTimers();
    expect([inside.length, dropped.length]).toEqual([0, 200]);
    expect(arrive('read', 1000)).toBe(refused);
  },
);

test('connections are accepted before a line moves, but cannot stop it', () => {
  const {door, inside, arrive} = openDoor();
  arrive('change', 100);
  for (let accepted = 0; accepted < 512; accepted++) {
    expect(inside).toHaveLength(32);
    door.noteConnection();
    turn();
  }
  expect(inside).toHaveLength(64);
});

function fourProcesses(carry = (deliver: () => void): unknown => deliver()) {
  const hearers: ((note: any) => void)[] = [];
  const peers: Peers = (_, hear) => {
    hearers.push(hear);
    return note => carry(() => hearers.forEach(other => other !== hear && other(note)));
  };
  return [1, 2, 3, 4].map(() => limitRequests(3000, peers, 'requests'));
}

const passedBy = (count: (address: string) => number, requests: number) =>
  Array.from({length: requests}, () => count('192.0.2.1')).filter(wait => !wait).length;

test('four processes let an address pass its limit by at most a hundredth each, for a minute', () => {
  const processes = fourProcesses();
  const passed = () =>
    Array.from({length: 5000}, (_, at) => processes[at % 4]('192.0.2.1')).filter(wait => !wait)
      .length;

  for (let minute = 0; minute < 2; minute++) {
    expect(passed()).toSatisfy(count => count >= 3000 && count <= 3120);
    expect(processes.map(count => count('192.0.2.2'))).toEqual([0, 0, 0, 0]);
    vi.advanceTimersByTime(MINUTE - SECOND);
    expect(processes[0]('192.0.2.1')).toBe(1);
    vi.advanceTimersByTime(SECOND);
  }
});

test('processes that first met an address at different times give it one limit, and one wait', () => {
  const processes = fourProcesses();
  const inTurn = (requests: number) =>
    processes.map(count => {
      vi.advanceTimersByTime(15 * SECOND);
      return passedBy(count, requests);
    });
  inTurn(1);
  expect(inTurn(3000)).toEqual([3000, 0, 0, 0]);
  expect(processes.map(count => count('192.0.2.1'))).toEqual([15, 15, 15, 15]);
  expect(inTurn(3000)).toEqual([3000, 0, 0, 0]);
});

test('an address that keeps just under its limit is never refused', () => {
  const processes = fourProcesses(deliver => setTimeout(deliver, 20));
  for (let second = 0; second < 180; second++) {
    expect(processes.map(count => passedBy(count, 12))).toEqual([12, 12, 12, 12]);
    vi.advanceTimersByTime(SECOND);
  }
});

test('the log warns of 503s only when a client is there to get one', async () => {
  vi.useRealTimers();
  const write = vi.fn();
  const http = Fastify({loggerInstance: pino({level: 'warn'}, {write})});
  http.setErrorHandler(sendFailure).get('/*', async ({url, socket}) => {
    if (url === '/left') {
      socket.destroy();
    }
    throw overloaded;
  });
  const url = await http.listen({host: '127.0.0.1', port: 0});
  onTestFinished(() => http.close());
  await expect(fetch(`${url}/left`)).rejects.toThrow('fetch failed');
  expect(write).not.toHaveBeenCalled();
  expect((await fetch(`${url}/stayed`)).status).toBe(503);
  expect(write).toHaveBeenCalledWith(expect.stringContaining('refused with 503'));
});
