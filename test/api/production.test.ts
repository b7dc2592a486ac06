import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {smsRoute} from '../../dev/contracts/controls';
import {testSignInRoute} from '../../dev/contracts/logins';
import {requestCodeRoute, verifyCodeRoute} from '../../models/accounts';
import {auditLogRoute} from '../../models/operator';
import {addAddressRoute} from '../../models/places';
import {uploadRoute} from '../../models/uploads';
import {openMailServer} from '../support/mailServer';
import {openMarket} from '../support/market';
import {Buyer} from '../support/people';
import {runProgram, startProgram} from '../support/programs';
import {inSaigon, photoFile} from '../support/samples';

const market = await openMarket();
const mail = await openMailServer();
const settings = {
  DATABASE_URL: market.databaseUrl,
  PUBLIC_URL: 'https://market.example',
  SECRET: 'a secret that is long enough to sign with',
  UPLOADS_FOLDER: mkdtempSync(join(tmpdir(), 'tanxuong-uploads-')),
  SMTP_URL: mail.url,
  MAIL_FROM: 'codes@market.example',
  SMS_ADDRESS: '{phone}@sms.example',
  OPERATOR_NAME: 'Công ty Vận Hành',
  OPERATOR_ADDRESS: 'Hà Nội',
  OPERATOR_PHONE: '1900 0000',
  OPERATOR_EMAIL: 'help@market.example',
  CARRIER_URL: market.standIns.carrier.link.url,
  CARRIER_SECRET: market.standIns.carrier.link.secret,
};
afterAll(() => rmSync(settings.UPLOADS_FOLDER, {recursive: true}));

test('the server names each missing or weak setting and does not start', async () => {
  const wrong = {SECRET: 'short', SMS_ADDRESS: 'sms@sms.example', CARRIER_URL: ''};
  const {exitCode, stderr} = await runProgram('server/main.ts', [], {...settings, ...wrong});
  expect(exitCode).toBe(1);
  expect(stderr.match(/^\w+(?=:)/gm)).toEqual(Object.keys(wrong));
});

test('it mails a sign-in code, keeps uploads, takes an order and has no /dev routes', async () => {
  const {guest, stop} = await startProgram('server/main.ts', [], settings);
  const phone = '0912 345 678';
  await guest.call(requestCodeRoute, {phone});
  expect(mail.letters).toMatchObject([{to: ['84912345678@sms.example']}]);
  const [code] = mail.letters[0].source.match(/^\d{6}/m);
  const buyer = new Buyer(guest.url, await guest.call(verifyCodeRoute, {phone, code}));

  const picture = new URL((await buyer.call(uploadRoute, {file: await photoFile()})).url);
  expect(picture.origin).toBe(settings.PUBLIC_URL);
  expect((await fetch(guest.url + picture.pathname + picture.search)).status).toBe(200);

  buyer.address = await buyer.call(addAddressRoute, inSaigon);
  expect((await buyer.order(await (await market.seller()).list())).total).toBe(130_000);

  expect(await guest.refusal(testSignInRoute, {phone})).toMatchObject({status: 404});
  expect(await guest.refusal(smsRoute)).toMatchObject({status: 404});
  const {exitCode, stdout} = await stop('SIGTERM');
  expect(exitCode).toBe(0);
  expect(stdout).not.toContain(buyer.accessToken);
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
  expect((await person.send(auditLogRoute)).status).toBe(200);
  await run('remove', person.phone);
  expect((await person.send(auditLogRoute)).status).toBe(403);

  expect((await market.operator.call(auditLogRoute, {limit: 2})).items).toMatchObject([
    {action: 'operator_removed', subject: person.phone, operatorPhone: null},
    {action: 'operator_added', subject: person.phone, operatorPhone: null},
  ]);
});
