import {expect, test} from 'vitest';
import {openMarketInBrowser} from '../support/browser';
import {press} from '../support/gestures';

const market = await openMarketInBrowser({unconnected: true});

test('the start-up list leads to what is unset, and goes once all is set', async () => {
  const page = await market.openConsole('', {as: market.operator, language: 'en'});
  await page.getByText('With no shipping price, nobody can place an order.').first().waitFor();
  await press(page, /^Add the app’s download links/);
  await page.getByText('PLAY_STORE_URL').first().waitFor();
  await press(page, 'Close');

  await page.route('**/operator/start-up', route => route.fulfill({json: {unset: []}}));
  await press(page, /^Approve the first factory/);
  await page.getByText('No store is waiting for review').first().waitFor();
  await page.goBack();
  await page.getByText('All of yesterday').first().waitFor();
  await expect.poll(() => page.getByRole('region', {name: 'Before you open'}).count()).toBe(0);
});
