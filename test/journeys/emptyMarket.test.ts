import {expect, test} from 'vitest';
import {openMarketInBrowser} from '../support/browser';
import {newPhone} from '../support/samples';

const market = await openMarketInBrowser();

test('New account, empty app', async () => {
  const phone = newPhone();
  const page = await market.openApp('home');
  const failedCalls: string[] = [];
  page.on('response', answer => answer.status() >= 400 && failedCalls.push(answer.url()));
  await page.getByLabel('Số điện thoại').fill(phone);
  await page.getByRole('button', {name: 'Nhận mã'}).click();
  const code = page.getByLabel('Mã xác nhận');
  await code.waitFor();
  await code.fill(await market.codeSentTo(phone));

  await page.getByRole('heading', {name: 'Danh mục phổ biến'}).waitFor();
  await page.getByText('Chưa có sản phẩm nào').waitFor();
  expect(await page.getByText('₫').count()).toBe(0);
  expect(await page.getByRole('alert').count()).toBe(0);

  await page.getByRole('button', {name: 'Quần áo'}).click();
  await page.waitForURL(/search\?category=clothing$/);
  await page.getByText('Không tìm thấy sản phẩm').waitFor();
  expect(failedCalls).toEqual([]);
});
