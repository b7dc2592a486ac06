import {test} from 'vitest';
import {openMarketInBrowser} from '../support/browser';
import {press, sees} from '../support/gestures';

const market = await openMarketInBrowser();
const seller = await market.seller({name: 'Xưởng gốm Sông Hồng'});
await seller.list({title: 'Ấm trà đất nung'});
await seller.list({title: 'Ấm trà men lam'});

test('a buyer agrees, views a product, gets suggestions from it, and clears them', async () => {
  const page = await market.openApp('home', {as: await market.buyer()});
  await press(page, 'Cho phép');
  const noted = page.waitForResponse(/history\/views/);
  await press(page, /Ấm trà men lam/);
  await sees(page, 'Sản phẩm tương tự');
  await noted;
  await page.goBack();
  await sees(page, 'Vì bạn đã xem');

  await press(page, 'Tôi', 'tab');
  await press(page, /Xóa lịch sử/);
  await press(page, /^Xóa$/);
  await sees(page, 'Đã xóa lịch sử');
  await press(page, 'Trang chủ', 'tab');
  await page.getByText('Vì bạn đã xem').waitFor({state: 'detached'});
});

test("a completion becomes a recent search, and a factory's name leads to its page", async () => {
  const page = await market.openApp('search', {as: await market.buyer()});
  const box = page.getByRole('searchbox');
  await box.fill('am tra m');
  await press(page, /ấm trà men lam$/);
  await page.waitForURL(url => url.searchParams.get('q') === 'ấm trà men lam');
  await box.fill('');
  await sees(page, 'Tìm gần đây');
  await box.fill('song hong');
  await sees(page, 'Hàng của Xưởng gốm Sông Hồng');
  await press(page, /^[^₫]*Xưởng gốm Sông Hồng/);
  await page.waitForURL(`**/factories/${seller.store.id}`);
});
