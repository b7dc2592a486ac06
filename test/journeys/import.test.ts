import {expect, test} from 'vitest';
import {openMarketInBrowser} from '../support/browser';
import {press, sees} from '../support/gestures';
import {importAndPublish, KIOTVIET_TITLES} from '../support/importing';

const market = await openMarketInBrowser();

test('a KiotViet workbook is imported, published, restocked and exported', async () => {
  const page = await market.openApp('seller/products', {as: await market.seller()});
  await press(page, 'Nhập từ Excel');
  await importAndPublish(page);
  await press(page, 'Xem sản phẩm');
  await sees(page, KIOTVIET_TITLES[2]);

  await press(page, /1 sắp hết/);
  await press(page, `Nhập thêm ${KIOTVIET_TITLES[0]} Đỏ, L`);
  await page.getByRole('textbox', {name: 'Số lượng'}).fill('20');
  await press(page, 'Lưu');
  await sees(page, 'Không có mẫu nào sắp hết');

  await page.goto('/app/seller/import');
  const download = page.waitForEvent('download');
  await press(page, /Xuất sản phẩm ra Excel/);
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
});
