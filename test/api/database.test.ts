import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {expect, test} from 'vitest';
import {sql} from '../../server/platform/database';
import {openMarket} from '../support/market';

const {database} = await openMarket();

test.for([
  ['2027-01-10 07:00:00+07', '2027-01-10T00:00:00.000Z'],
  ['2027-01-10 00:00:00.5Z', '2027-01-10T00:00:00.500Z'],
  ['2027-01-10 00:00:00.012345Z', '2027-01-10T00:00:00.012Z'],
])('%s is read as %s in any time zone', async ([written, at]) => {
  const read = sql`SELECT ${written}::timestamptz AS at`;
  expect(await database.one(read)).toEqual({at});
  const inVietnam = await database.transaction(tx => {
    tx.send(sql`SET LOCAL timezone = 'Asia/Ho_Chi_Minh'`);
    return tx.one(read);
  });
  expect(inVietnam).toEqual({at});
});

test('a number that JavaScript would round is an error', async () => {
  await expect(database.one(sql`SELECT 9007199254740993 AS sum`)).rejects.toThrow('safe integer');
});

test('look-ups made together each get their own answer, and a failure stays its own', async () => {
  const divisors = Array.from({length: 40}, (_, at) => at % 7);
  const answers = await Promise.all(
    divisors.map(divisor =>
      database.lookUps.one(sql`SELECT 420 / ${divisor}::int AS share`).catch(({code}) => code),
    ),
  );
  expect(answers).toEqual(divisors.map(divisor => (divisor ? {share: 420 / divisor} : '22012')));
});

test('a branch that writes after another has failed the transaction changes nothing', async () => {
  let late;
  const failing = database.transaction(tx => {
    late = () => tx.send(sql`UPDATE categories SET popularity = 7`);
    return Promise.reject(new Error('refused'));
  });
  await expect(failing).rejects.toThrow('refused');
  late();
  expect(await database.run(sql`SELECT FROM categories WHERE popularity = 7`)).toBe(0);
});

test('a transaction lets go of the rows that it has read', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  await database.transaction(async tx => {
    const page = await tx.rows(sql`SELECT generate_series(1, 100)`).then(rows => new WeakRef(rows));
    await tx.run(sql`SELECT 1`);
    await tx.run(sql`SELECT 2`);
    collectGarbage();
    expect(page.deref()).toBeUndefined();
  });
});
