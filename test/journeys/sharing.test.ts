import {readSheet} from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {uploadRoute} from '../../models/uploads';
import {openMarketInBrowser} from '../support/browser';
import {press} from '../support/gestures';
import {photoFile} from '../support/samples';

const market = await openMarketInBrowser();
const PHONE = {width: 390, height: 844};
const [seller, buyer] = [await market.seller(), await market.buyer()];
const {url: picture} = await seller.call(uploadRoute, {file: await photoFile()});
const product = await seller.list({images: [picture]});

test('a seller shares the store, and a stranger goes from its page to a product in the app', async () => {
  const store = await market.openApp('seller/store', {as: seller, language: 'en'});
  await store.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(store, 'Share this factory');
  await store
    .getByText(/Copied/)
    .first()
    .waitFor();
  const message = await store.evaluate(() => navigator.clipboard.readText());

  const page = await market.openPage(message.split('\n')[1], PHONE);
  await page.getByRole('link', {name: product.title}).click();
  const photo = page.locator('.gallery img');
  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
  await page.getByRole('link', {name: 'Mua trong ứng dụng'}).click();
  await page.getByRole('button', {name: /^(Add to cart|Thêm vào giỏ)/}).waitFor();
});

test('when no app takes the link, the page says what to do', async () => {
  const page = await market.openPage(`/p/${product.id}`, PHONE);
  // An answer with no content leaves the browser where it is, as a scheme that no app has does.
  await page.route('**/app/**', route => route.fulfill({status: 204}));
  await page.getByRole('link', {name: 'Mua trong ứng dụng'}).click({noWaitAfter: true});
  await page.getByText(/Cần giúp cài ứng dụng/).waitFor();
});

test("the seller and the operator download a month's statement", async () => {
  const {code} = await market.delivered(buyer, seller, product);
  for (const open of [
    () => market.openApp('payouts', {as: seller, language: 'en'}),
    () => market.openConsole('#/stores/approved', {as: market.operator, language: 'en'}),
  ]) {
    const page = await open();
    await press(page, /^Monthly statement/);
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);
    expect(file.suggestedFilename()).toMatch(/^statement-0312345673-\d{4}-\d\d\.xlsx$/);
    expect((await readSheet(await file.path())).flat()).toContain(code);
  }
});
