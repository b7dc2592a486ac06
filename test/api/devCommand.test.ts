import {afterAll, expect, test} from 'vitest';
import {advanceClockRoute} from '../../dev/contracts/controls';
import {demoPhones} from '../../dev/contracts/demoPhones';
import {storeLoginsRoute, testSignInRoute} from '../../dev/contracts/logins';
import {holdPort} from '../../dev/server/ports';
import {casesRoute, operatorPayoutsRoute, operatorRefundsRoute} from '../../models/operatorMoney';
import {ordersRoute} from '../../models/orders';
import {productsRoute} from '../../models/products';
import {healthRoute} from '../../models/system';
import {MINUTE} from '../../models/time';
import {Person} from '../support/Client';
import {unusedDatabaseUrl} from '../support/databases';
import {runProgram, startProgram} from '../support/programs';

const held = await holdPort(0);
afterAll(held.release);

test.for([
  [/^Unknown option '--emtpy'.*Usage/, ['--emtpy'], {}],
  [/^--listings needs a file/, ['--listings', 'missing.jsonl'], {}],
  [/is taken. Set PORT/, [], {PORT: String(held.port)}],
  [
    /cannot be reached.*DATABASE_URL=/,
    [],
    {DATABASE_URL: `postgres://127.0.0.1:${held.port}/shop`},
  ],
] as const)('a wrong setup gets one line: %s', async ([advice, flags, settings]) => {
  const usual = {PORT: '0', DATABASE_URL: unusedDatabaseUrl()};
  const {exitCode, stderr} = await runProgram('dev/main.ts', [...flags], {...usual, ...settings});
  expect(stderr.split('\n')).toEqual([expect.stringMatching(advice)]);
  expect(exitCode).toBe(1);
});

test(
  'it makes its database and demo market once, and a restart loses nothing',
  {timeout: 5 * MINUTE},
  async () => {
    const settings = {DATABASE_URL: unusedDatabaseUrl()};
    const first = await startProgram('dev/main.ts', ['--api-only'], settings);
    const session = await first.guest.call(testSignInRoute, {phone: demoPhones.buyer});
    const moved = await first.guest.call(advanceClockRoute, {advanceMinutes: 20});
    const {exitCode, stdout} = await first.stop('SIGINT');
    expect(exitCode).toBe(0);
    expect(stdout.match(/http:\S+/g)).toEqual([first.guest.url]);

    const {guest} = await startProgram('dev/main.ts', ['--api-only'], settings);
    const {items: products} = await guest.call(productsRoute, {limit: 100});
    const {items: stores} = await guest.call(storeLoginsRoute);
    const {items: orders} = await new Person(guest.url, session).call(ordersRoute);

    expect(products).toHaveLength(60);
    expect((await fetch(products[0].images[0])).headers.get('content-type')).toBe('image/jpeg');
    expect(stores.filter(({status}) => status === 'pending')).toHaveLength(1);
    expect(orders.map(({status}) => status)).toEqual(
      expect.arrayContaining([
        'pending',
        'confirmed',
        'shipped',
        'delivered',
        'completed',
        'cancelled',
      ]),
    );
    const operator = new Person(
      guest.url,
      await guest.call(testSignInRoute, {phone: demoPhones.operator}),
    );
    for (const [route, status] of [
      [operatorPayoutsRoute, 'paid'],
      [operatorPayoutsRoute, 'due'],
      [operatorRefundsRoute, 'due'],
      [casesRoute, 'open'],
    ] as const) {
      expect(await operator.everyItem(route, {status}), `${route.path} ${status}`).not.toEqual([]);
    }
    const books = await runProgram('server/commands/reconcile.ts', [], settings);
    expect([books.stderr, books.exitCode]).toEqual(['', 0]);
    expect(Date.parse((await guest.call(healthRoute)).now)).toBeGreaterThan(Date.parse(moved.now));
  },
);
