import type {Page} from 'playwright-core';
import {advanceClockRoute} from '../../dev/contracts/controls';
import {WORKBOOK_TYPE} from '../../models/sheets';
import {press, sees} from './gestures';
import {kiotVietRows, workbookOf} from './sheets';

export {KIOTVIET_TITLES} from './sheets';

async function chooseWorkbook(page: Page, rows = kiotVietRows) {
  const buffer = await workbookOf(rows);
  const chooser = page.waitForEvent('filechooser');
  await press(page, /CSV/);
  await (await chooser).setFiles({name: 'DanhSachSanPham.xlsx', mimeType: WORKBOOK_TYPE, buffer});
}

async function letItFinish(page: Page) {
  await sees(page, 'Bạn có thể rời màn hình này');
  await page.request.post(advanceClockRoute.path, {data: {advanceMinutes: 0}});
}

/** From the Import screen to products on sale. Some of the rows must lack a weight. */
export async function importAndPublish(page: Page, rows = kiotVietRows) {
  await chooseWorkbook(page, rows);
  await press(page, /^Danh mục/);
  await press(page, 'Quần áo', 'radio');
  await page.getByRole('textbox', {name: 'Cân nặng mỗi món'}).fill('250');
  await press(page, /^Nhập \d+ sản phẩm$/);
  await letItFinish(page);
  await press(page, 'Đăng bán tất cả');
  await press(page, 'Đăng bán');
  await letItFinish(page);
  await sees(page, 'Không còn bản nháp nào');
}
