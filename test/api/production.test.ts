import {once} from 'node:events';
import {connect} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {holdPort} from '../../dev/server/ports';
import {withConnection} from '../../dev/server/postgres';
import {requestCodeRoute} from '../../models/accounts';
import {addAddressRoute} from '../../models/places';
import {aboutRoute} from '../../models/system';
import {Client, Person} from '../support/Client';
import {migratedDatabaseUrl} from '../support/databases';
import {bytesAt, firstOrder, openProductionOn} from '../support/production';
import {inSaigon, newPhone} from '../support/samples';
import {listenAs} from '../support/sockets';

const databaseUrl = await migratedDatabaseUrl();
const production = await openProductionOn(databaseUrl);
const {url, settings} = production;
const guest = new Client(url);
const inDatabase = (statement: string) => withConnection(databaseUrl, db => db.query(statement));

async function start(changes?: Record<string, string>) {
  const server = await production.start(changes);
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return server;
}

async function freePort() {
  const {port, release} = await holdPort(0);
  release();
  return String(port);
}

async function probe(name: string, at = url) {
  const response = await fetch(`${at}/health/${name}`);
  return `${response.status} ${(await response.json()).status}`;
}

test('every answer has the security headers and an id of its own', async () => {
  await start();
  const paths = ['/about', '/nowhere', '/orders', '/health/live', '/%zz'];
  const answers = await Promise.all(paths.map(path => fetch(url + path)));
  expect(answers.map(({status}) => status)).toEqual([200, 404, 401, 200, 400]);
  for (const {headers} of answers) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-request-id': expect.stringMatching(/^[\da-f-]{36}$/),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
  }
  expect(new Set(answers.map(({headers}) => headers.get('x-request-id'))).size).toBe(paths.length);
});

test.each([
  ['a listed proxy', {TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1'}, 200],
  ['a local proxy that ends TLS', {TRUSTED_PROXIES: '', PUBLIC_URL: 'https://m.example'}, 200],
  ['a caller who is not listed', {TRUSTED_PROXIES: '10.0.0.0/8'}, 429],
  ['a caller where there is no proxy', {TRUSTED_PROXIES: ''}, 429],
])('limits count the right client behind %s', async (_, changes, anotherClientGets) => {
  await start({...changes, REQUESTS_PER_MINUTE: '1'});
  const statusFor = async (forwarded: string) =>
    (await guest.send(aboutRoute, {}, {headers: {'x-forwarded-for': forwarded}})).status;
  expect(await statusFor('198.18.0.1')).toBe(200);
  expect(await statusFor('198.18.0.9, 198.18.0.1')).toBe(429);
  expect(await statusFor('198.18.0.2')).toBe(anotherClientGets);
  expect([await probe('live'), await probe('ready')]).toEqual(['200 alive', '200 ready']);
});

test("a failure is logged under its answer's id, and no line holds a secret or a user's data", async () => {
  const name = 'a-secret-of-the-bank-0123456789abcdef';
  const server = await start({LOG_LEVEL: 'debug', BANK_SECRET: name});
  const signIn = await production.signIn(newPhone());
  const [code] = production.mail.letters.at(-1).source.match(/^\d{6}/m);
  const person = new Person(url, signIn);
  await listenAs(person);

  // PostgreSQL's error quotes the constraint's name in its message, and the row in its detail.
  await inDatabase(`ALTER TABLE addresses ADD CONSTRAINT "${name}" CHECK (false) NOT VALID`);
  const failed = await person.send(addAddressRoute, inSaigon);
  await inDatabase(`ALTER TABLE addresses DROP CONSTRAINT "${name}"`);
  await server.stop();

  expect(failed.status).toBe(500);
  expect(server.log.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      msg: 'A request failed',
      reqId: failed.headers.get('x-request-id'),
      err: expect.objectContaining({code: '23514', message: expect.stringContaining('[hidden]')}),
    }),
  );
  const {accessToken, refreshToken} = signIn;
  for (const secret of [name, accessToken, refreshToken, `"${code}`, person.phone, inSaigon.line]) {
    expect(server.log.join()).not.toContain(secret);
  }
});

test('metrics are on a port of their own, by route, pool, queue, job and event loop', async () => {
  const port = await freePort();
  await start({METRICS_PORT: port});
  const {order, buyer} = await firstOrder(production);
  await buyer.read(order);
  await listenAs(buyer);

  expect((await fetch(`${url}/metrics`)).status).toBe(404);
  const metrics = String(await bytesAt(`http://127.0.0.1:${port}/metrics`));
  expect(metrics).not.toContain(order.id);
  for (const line of [
    /^tanxuong_request_seconds_count{method="GET",route="\/orders\/:id",status="200"} 1$/m,
    /^tanxuong_database_connections{state="open"} [1-9]/m,
    /^tanxuong_queued_jobs{kind="mailNotice"} 0$/m,
    /^tanxuong_job_seconds_count{job_name="removeUnusedUploads",outcome="done"} [1-9]/m,
    /^tanxuong_sockets 1$/m,
    /^nodejs_eventloop_lag_p99_seconds \d/m,
  ]) {
    expect(metrics).toMatch(line);
  }
});

test('a worker is alive but not ready while its database turns it away', async () => {
  const port = await freePort();
  const at = `http://127.0.0.1:${port}`;
  await start({ROLE: 'worker', METRICS_PORT: port});
  expect(await probe('ready', at)).toBe('200 ready');

  const name = new URL(databaseUrl).pathname.slice(1);
  await withConnection(databaseUrl.replace(name, 'postgres'), async admin => {
    await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    try {
      await admin.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
      await expect.poll(() => probe('ready', at)).toBe('503 no_database');
      expect(await probe('live', at)).toBe('200 alive');
      expect(String(await bytesAt(`${at}/metrics`))).toContain('tanxuong_database_connections');
    } finally {
      await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    }
  });
  await expect.poll(() => probe('ready', at)).toBe('200 ready');
});

test('when told to stop it says so to the balancer, and keeps serving while it drains', async () => {
  const server = await start({DRAIN_SECONDS: '300'});
  server.child.kill('SIGTERM');
  await expect.poll(() => probe('ready')).toBe('503 stopping');
  await guest.call(requestCodeRoute, {phone: newPhone()});
});

test('stopping finishes the request under way, and closes sockets and unused connections', async () => {
  const server = await start();
  const {buyer, seller, order} = await firstOrder(production);
  const line = await listenAs(buyer);
  const unused = connect(Number(settings.PORT), settings.HOST).resume();
  await once(unused, 'connect');

  // The carrier answers only once the server has begun to close, and has been told twice.
  production.standIns.carrier.beforeAnswering.set('book', async () => {
    server.child.kill('SIGTERM');
    await line.closed;
    server.child.kill('SIGINT');
  });
  const exited = once(server.child, 'exit');
  expect((await seller.accept(order)).trackingCode).toMatch(/^VN/);
  expect(await line.closed).toBe(1001);
  expect(await exited).toEqual([0, null]);
});
