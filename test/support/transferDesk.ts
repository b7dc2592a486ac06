import type {Page} from 'playwright-core';

/** On the console's payouts or refunds: sends the one transfer that is due, and records it as paid. */
export async function payTheOneDue(desk: Page, bankReference: string) {
  const named = (name: string | RegExp) => ({name, exact: true});
  const dialog = desk.getByRole('dialog');
  await desk.getByRole('checkbox', named('Chọn 1 khoản chuyển được')).click();
  await desk.getByRole('button', named('Tạo lô chuyển')).click();
  await dialog.getByRole('button', named('Tạo lô chuyển')).click();
  await desk.getByRole('checkbox', named(/Chọn cả lô/)).click();
  await desk.getByRole('button', named('Đã chuyển xong')).click();
  await desk.getByRole('textbox', named('Mã giao dịch của ngân hàng')).fill(bankReference);
  await desk.getByRole('button', named('Ghi nhận')).click();
  await dialog.waitFor({state: 'detached'});
}
