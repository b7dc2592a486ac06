import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {MINUTE, SECOND} from '../../models/time';
import type {Peers} from '../../server/platform/broadcast';
import {watchEventLoop} from '../../server/platform/http/eventLoop';
import {limitRequests} from '../../server/platform/http/requestLimit';
import {Unavailable} from '../../server/platform/Unavailable';
import {WaitingLine} from '../../server/platform/WaitingLine';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.restoreAllMocks();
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

test('the event loop is swamped after seconds of long turns, and not by one pause', () => {
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => now);
  const loop = watchEventLoop();
  const afterTurns = (...lengths: number[]) => {
    for (const length of lengths) {
      now += length;
      vi.advanceTimersToNextTimer();
    }
    return loop.isSwamped();
  };
  expect(afterTurns(100, 20 * SECOND)).toBe(false);
  expect(afterTurns(100, SECOND, SECOND, SECOND, SECOND)).toBe(false);
  expect(afterTurns(SECOND)).toBe(true);
  expect(afterTurns(100)).toBe(false);
});

test('four processes let an address pass its limit by at most a hundredth each, for a minute', () => {
  const hearers: ((note: any) => void)[] = [];
  const peers: Peers = (_, hear) => {
    hearers.push(hear);
    return note => hearers.filter(other => other !== hear).forEach(other => other(note));
  };
  const processes = [1, 2, 3, 4].map(() => limitRequests(3000, peers, 'requests'));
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
