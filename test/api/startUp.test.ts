import {expect, test} from 'vitest';
import {approveStoreRoute} from '../../models/operator';
import {startUpRoute, startUpSteps} from '../../models/startUp';
import {setPriceList} from '../support/counter';
import {openMarket} from '../support/market';
import {staffAllHours} from '../support/statements';

const market = await openMarket({
  unconnected: true,
  surroundings: {operatorAccount: undefined, appLinks: {appId: 'vn.tanxuong.app'}},
});
const {operator} = market;
const {context} = market.server;
const unset = async () => (await operator.call(startUpRoute)).unset;

async function expectToSettle(step: string, act: () => unknown) {
  const before = await unset();
  expect(before).toContain(step);
  await act();
  expect(await unset()).toEqual(before.filter(other => other !== step));
}

test('each step leaves the list when it is taken, until none is left', async () => {
  const seller = await market.pendingSeller();
  expect(await unset()).toEqual(startUpSteps);
  await expectToSettle('transfers', () => (context.webhookSecrets.bank = 'a secret'));
  delete context.webhookSecrets.bank;

  await expectToSettle('shipping', () => setPriceList(market));
  await expectToSettle(
    'bankAccount',
    () => (context.operatorAccount = market.standIns.bank.account),
  );
  await expectToSettle('transfers', () => staffAllHours(market));
  await expectToSettle('firstStore', () => operator.call(approveStoreRoute, {id: seller.store.id}));
  await seller.list({status: 'draft'});
  await expectToSettle('firstProduct', () => seller.list());
  await expectToSettle('appStores', () => (context.appLinks.playStoreUrl = `${market.url}/play`));
  // Apple's team does nothing for an app that is only on Android.
  context.appLinks.appleTeamId = 'ABCDE12345';
  await expectToSettle('appLinks', () => (context.appLinks.androidCertificates = ['AB:12']));
  await expectToSettle('https', () => (context.publicUrl = 'https://market.test'));
  expect(await unset()).toEqual([]);
});
