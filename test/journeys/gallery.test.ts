import {afterAll, expect, test} from 'vitest';
import {IN_PAGE_SCRIPTS} from '../gallery/Device';
import {appPatterns, appScreens, expectEntriesFor} from '../gallery/screens';
import {launchChromium} from '../support/chromium';

const browser = await launchChromium();
afterAll(() => browser.close());

async function findingsIn(body: string) {
  const page = await browser.newPage();
  await page.setContent(`<main aria-modal="true" role="dialog" aria-label="Thử">${body}</main>`);
  for (const path of IN_PAGE_SCRIPTS) {
    await page.addScriptTag({path});
  }
  const found = await page.evaluate<{kind: string}[]>(
    'gallery.accessFindings().then(found => [...found, ...gallery.layoutFindings()])',
  );
  await page.close();
  return found.map(({kind}) => kind);
}

const cut = 'overflow: hidden; width: 60px';

test.each([
  [`<p style="${cut}; white-space: nowrap">Ấm trà men hỏa biến</p>`, ['overflow']],
  [`<p style="${cut}; white-space: nowrap; text-overflow: ellipsis">Ấm trà men hỏa biến</p>`, []],
  [`<p style="${cut}; height: 20px">Ấm trà men hỏa biến</p>`, ['clipped']],
  ['<p style="width: 40px; overflow-wrap: anywhere">Memberships</p>', ['split word']],
  ['<p>orders.status.pending</p>', ['raw']],
  ['<p>with_seller</p>', ['raw']],
  ['<p>Còn {{count}} ngày</p>', ['raw']],
  ['<p>1.250.000 ₫, hotro@tanxuong.example</p>', []],
  ['<button style="width: 44px; height: 40px">Mua</button>', ['small target']],
  ['<button style="width: 44px; height: 44px"></button>', ['axe button-name']],
  ['<p style="color: #AAA">Mờ quá</p>', ['axe color-contrast']],
])('the gallery’s checks of %s find %j', async (body, kinds) => {
  expect(await findingsIn(body)).toEqual(kinds);
});

test('every screen that has a link is in the gallery, and one without an entry is named', () => {
  const screens = Object.keys(appPatterns);
  expect(() => expectEntriesFor(screens, appScreens)).not.toThrow();
  expect(() => expectEntriesFor([...screens, 'Wishlist'], appScreens)).toThrow('add Wishlist');
});
