import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';
import {expect, test} from 'vitest';
import {smsRoute} from '../../dev/contracts/controls';
import {testSignInRoute} from '../../dev/contracts/logins';
import {sourcesIn, toolingIn} from '../../dev/production/releaseSources';
import {confirmReceiptRoute} from '../../models/orders';
import {labelLinkRoute} from '../../models/shipping';
import {Client} from '../support/Client';
import {unusedDatabaseUrl} from '../support/databases';
import {installRelease, temporaryFolder} from '../support/installation';
import {bytesAt, firstOrder, openProductionOn, shellWith} from '../support/production';

const folder = temporaryFolder();
const mistakenBuild = temporaryFolder();
await installRelease(folder);
const production = await openProductionOn(unusedDatabaseUrl());

test('outside the checkout, with production packages only, it takes an empty market to an order', async () => {
  for (const absent of ['dev', 'test', 'node_modules/vite', 'node_modules/react-native']) {
    expect(existsSync(join(folder, absent)), absent).toBe(false);
  }
  const {scripts} = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const [program, ...args] = scripts.serve.split(' ');
  expect(program).toBe('node');
  const server = await production.start({CONSOLE_FOLDER: ''}, {args, cwd: folder});

  const {seller, buyer, product, order} = await firstOrder(production, folder);
  expect(production.mail.letters.flatMap(({to}) => to)).toContain(
    `${buyer.phone.slice(1)}@sms.example`,
  );
  expect(order.total).toBe(130_000);
  const {trackingCode} = await seller.accept(order);
  const labels = await bytesAt((await seller.call(labelLinkRoute, {ids: [order.id]})).url);
  for (const code of ['picked_up', 'delivered']) {
    await production.standIns.carrier.raise({
      trackingCode,
      code,
      eventId: code,
      loseWebhook: false,
    });
  }
  await buyer.call(confirmReceiptRoute, {id: order.id});
  expect((await buyer.read(order)).status).toBe('completed');

  // What is loaded late or read from a file is there too.
  expect((await bytesAt(product.images[0])).toString('hex', 0, 2)).toBe('ffd8');
  expect(labels.toString('latin1')).toMatch(/^%PDF[^]*BeVietnamPro/);
  const consolePage = String(await bytesAt(`${server.url}/console/`));
  await bytesAt(server.url + consolePage.match(/src="(.*?\.js)"/)[1]);

  const guest = new Client(server.url);
  expect(await guest.refusal(testSignInRoute, {phone: buyer.phone})).toMatchObject({status: 404});
  expect(await guest.refusal(smsRoute)).toMatchObject({status: 404});

  const shell = shellWith(production.settings, folder);
  const {exitCode, all} = await shell('npm run reindex; npm run reconcile; npm run uploads check');
  expect(all).toMatch(/Read 1 titles[^]*agree with the ledgers[^]*Files in place: 2/);
  expect(exitCode).toBe(0);
  expect(await server.stop()).toBe(0);
});

test('neither the server nor the console holds anything from dev/ or test/', () => {
  expect(sourcesIn(join(folder, 'server/dist/code'))).toContain('server/main.ts');
  expect(toolingIn(join(folder, 'server/dist/code'))).toEqual([]);
  expect(sourcesIn(join(folder, 'dist/console'))).toContain('console/pages/index.ts');
  expect(toolingIn(join(folder, 'dist/console'))).toEqual([]);
});

test('the S3 client is in a file of its own, which only a market that chooses it loads', () => {
  const code = join(folder, 'server/dist/code');
  const holding = (text: RegExp) =>
    readdirSync(code).filter(
      name => name.endsWith('.js') && text.test(readFileSync(join(code, name), 'utf8')),
    );
  expect(holding(/from\s*"@aws-sdk/)).toEqual([expect.stringMatching(/^s3Files-/)]);
  expect(holding(/(from|import)\s*".\/s3Files-/)).toEqual([]);
});

test('the release check finds a test login in a bundle, and refuses a folder with no source maps', async () => {
  expect(() => toolingIn(mistakenBuild)).toThrow('no source map');
  await build({
    entryPoints: ['dev/contracts/logins.ts'],
    outdir: mistakenBuild,
    bundle: true,
    packages: 'external',
    sourcemap: true,
  });
  expect(toolingIn(mistakenBuild)).toContain('dev/contracts/logins.ts');
});
