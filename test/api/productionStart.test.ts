import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {holdPort} from '../../dev/server/ports';
import {auditLogRoute} from '../../models/operator';
import {unusedDatabaseUrl} from '../support/databases';
import {temporaryFolder} from '../support/installation';
import {openMarket} from '../support/market';
import {openProductionOn} from '../support/production';
import {runProgram} from '../support/programs';

const market = await openMarket();
const production = await openProductionOn(market.databaseUrl);
const folder = temporaryFolder();

/** The lines with which the server refuses to start. */
async function complaintsAbout(changes: Record<string, string>) {
  const stopped = await production.start(changes).then(
    () => expect.fail('It started.'),
    (error: Error) => error.message,
  );
  return stopped.split('\n').slice(1);
}
const namesIn = (lines: string[]) => lines.map(line => line.split(':')[0]).sort();

test('with no settings it lists every one that it needs', async () => {
  const unset = Object.fromEntries(Object.keys(production.settings).map(name => [name, '']));
  expect(namesIn(await complaintsAbout(unset))).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'OPERATOR_ADDRESS',
    'OPERATOR_EMAIL',
    'OPERATOR_NAME',
    'OPERATOR_PHONE',
    'PUBLIC_URL',
    'SECRET',
    'SMS_ADDRESS',
    'SMTP_URL',
    'UPLOADS_FOLDER',
  ]);
});

test('missing, weak and contradictory settings are named together, without their values', async () => {
  const wrong = {
    OPERATOR_NAME: '',
    GATEWAY_URL: '',
    DATABASE_URL: 'postgres://market:pass#word@127.0.0.1/market',
    PUBLIC_URL: 'http://market.example',
    TRUSTED_PROXIES: '10.0.0.1, 0.0.0.0/0',
    BANK_SECRET: 'ab'.repeat(32),
    BANK_BIN: '123456',
    CARRIER_SECRET: production.settings.SECRET,
    SMS_ADDRESS: 'sms@sms.example',
    DRAIN_SECONDS: '5s',
    METRICS_PORT: production.settings.PORT,
  };
  const lines = await complaintsAbout({...wrong, S3_BUCKET: 'pictures'});
  const aboutUploads = ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY', 'UPLOADS_FOLDER'];
  expect(namesIn(lines)).toEqual([...Object.keys(wrong), ...aboutUploads].sort());
  expect(lines).toContain('DRAIN_SECONDS: must be a number');
  expect(lines.join()).not.toMatch(new RegExp(`pass#word|abab|${wrong.CARRIER_SECRET}`));
});

test('an unreachable database, an unwritable folder and a taken port get a line each', async () => {
  const [taken, closed] = [await holdPort(0), await holdPort(0)];
  closed.release();
  onTestFinished(taken.release);
  writeFileSync(join(folder, 'file'), '');
  expect(
    await complaintsAbout({
      DATABASE_URL: `postgres://market:hunter2@127.0.0.1:${closed.port}/market`,
      DATABASE_WAIT_SECONDS: '0',
      UPLOADS_FOLDER: join(folder, 'file/uploads'),
      PORT: String(taken.port),
    }),
  ).toEqual([
    expect.stringMatching(/^DATABASE_URL: PostgreSQL at 127.0.0.1:\d+ cannot be reached/),
    expect.stringMatching(/^UPLOADS_FOLDER: a file cannot be written/),
    `PORT: 127.0.0.1:${taken.port} is taken`,
  ]);
});

test('a database that does not exist gets one line, from the server and from a command', async () => {
  const settings = {DATABASE_URL: unusedDatabaseUrl()};
  const line = expect.stringMatching(/^DATABASE_URL: .* does not exist\)$/);
  expect(await complaintsAbout(settings)).toEqual([line]);
  expect(await runProgram('server/commands/reindex.ts', [], settings)).toMatchObject({
    exitCode: 1,
    stderr: line,
  });
});

test('the operator command gives and takes the role at once, and is logged', async () => {
  const person = await market.newcomer();
  const run = (...args: string[]) =>
    runProgram('server/commands/operator.ts', args, {DATABASE_URL: market.databaseUrl});

  expect(await run('add', '12345')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Usage/),
  });
  await run('add', person.phone);
  expect((await run('add', person.phone)).stdout).toContain('is already an operator');
  expect(await run('remove', '0912 000 404')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('0912 000 404 is not an operator'),
  });
  expect((await person.send(auditLogRoute)).status).toBe(200);
  await run('remove', person.phone);
  expect((await person.send(auditLogRoute)).status).toBe(403);

  expect((await market.operator.call(auditLogRoute, {limit: 2})).items).toMatchObject([
    {action: 'operator_removed', subject: person.phone, operatorPhone: null},
    {action: 'operator_added', subject: person.phone, operatorPhone: null},
  ]);
});
