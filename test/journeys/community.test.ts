import {expect, test} from 'vitest';
import {editMeRoute} from '../../models/accounts';
import {formatPhone} from '../../models/fields';
import {openMarketInBrowser, screenshot} from '../support/browser';
import {posted, replied} from '../support/community';
import {claimedDeal} from '../support/deals';
import {press, sees} from '../support/gestures';
import {takeReturnTo} from '../support/returnStages';

const market = await openMarketInBrowser();

test('a seller posts and replies, has a reply taken down, and blocks its author', async () => {
  const [name, markup] = ['<i>Vay nhanh</i>', '<img src=x> <b>Vay nóng</b> &amp;'];
  const pest = await market.newcomer();
  await pest.call(editMeRoute, {displayName: name});
  await posted(pest, 'Ai cần vốn thì nhắn mình');
  const page = await market.openApp('home', {as: await market.seller({name: 'Xưởng gốm Lò Lam'})});
  await press(page, 'Mở menu');
  await press(page, 'Cộng đồng');
  await sees(page, '1 người tham gia');
  await screenshot(page, 'community');
  await press(page, /Chủ xưởng khởi nghiệp/);
  await press(page, 'Tham gia nhóm');
  await press(page, 'Viết bài');
  await page.getByLabel('Nội dung').fill('Ấm trà gửi vào Nam hay bị mẻ vòi. Nên chèn thế nào?');
  await screenshot(page, 'community write');
  await press(page, 'Đăng bài');
  await page.waitForURL(/posts\//);
  await replied(pest, {id: page.url().split('/').at(-1)}, markup);
  await sees(page.getByRole('article').filter({hasText: name}), markup);

  await press(page, 'Tùy chọn câu trả lời');
  await press(page, 'Báo cáo câu trả lời', 'menuitem');
  await press(page, 'Có dấu hiệu lừa đảo', 'radio');
  await press(page, 'Gửi báo cáo');
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await page.getByLabel('Câu trả lời của bạn').fill('Mình chỉ hỏi về đóng gói thôi.');
  await press(page, 'Gửi trả lời');
  await sees(page.getByRole('article'), 'Mình chỉ hỏi về đóng gói thôi.');
  await screenshot(page, 'community post');

  const desk = await market.openConsole('', {as: market.operator});
  await press(desk, /Báo cáo vi phạm.*1 đang chờ/);
  await sees(desk.getByRole('article').filter({hasText: name}), markup);
  await screenshot(desk, 'console reported reply');
  await press(desk, 'Gỡ xuống');
  await desk.getByLabel('Lý do').fill('Mời vay nặng lãi');
  await press(desk, 'Gỡ xuống');
  await sees(desk, 'Không có báo cáo nào đang chờ');

  await press(page, 'Quay lại');
  await press(page, /Ấm trà gửi vào Nam/);
  await sees(page, 'Mình chỉ hỏi về đóng gói thôi.');
  await page.getByText(markup).waitFor({state: 'detached'});
  await press(page, 'Quay lại');
  const unwanted = page.getByRole('article').filter({hasText: 'Ai cần vốn'});
  await screenshot(page, 'community group');
  await press(unwanted, 'Tùy chọn bài viết');
  await press(page, 'Chặn người này', 'menuitem');
  await press(page, 'Chặn');
  await page.getByText('Ai cần vốn').waitFor({state: 'hidden'});
  await press(page, 'Tùy chọn khác');
  await press(page, 'Người đã chặn', 'menuitem');
  await sees(page, 'Bỏ chặn');
  await screenshot(page, 'community blocked');
  await press(page, 'Bỏ chặn');
  await sees(page, 'Bạn không chặn ai');
  await press(page, 'Quay lại');
  expect(await unwanted.innerText()).toContain(name);
});

test('an operator looks into a store and its order, and answers its support request', async () => {
  const deal = await claimedDeal(market, 'bank');
  const {seller, buyer, order} = deal;
  await takeReturnTo(market, deal, 'refund_due');
  const inEnglish = {theme: 'light', language: 'en'} as const;
  const page = await market.openApp('community', {as: seller, width: 320, ...inEnglish});
  await press(page, /Media and finance support/);
  await press(page, 'New request');
  await press(page, /^Finance/, 'radio');
  await page.getByLabel('What you need').fill('We need 180 million for a gas kiln next quarter.');
  await screenshot(page, 'community support form');
  await press(page, 'Send request');
  await sees(page.getByRole('article'), 'Waiting');

  const desk = await market.openConsole('', {as: market.operator, ...inEnglish});
  await sees(desk, '230.000');
  await screenshot(desk, 'console today');
  await press(desk, 'Find');
  await desk.getByRole('searchbox').fill(order.trackingCode);
  await press(desk, 'Search');
  await sees(desk, formatPhone(buyer.phone));
  expect(await desk.getByRole('main').innerText()).toMatch(/Received 230.000.*100.000.₫ · Due/s);
  await screenshot(desk, 'console order');
  await press(desk, new RegExp(seller.store.name));
  await sees(desk, seller.store.regNumber);
  await sees(desk, order.code);
  await screenshot(desk, 'console user');

  await press(desk, /^Support requests/);
  await sees(desk, 'gas kiln');
  await screenshot(desk, 'console support');
  await press(desk, 'Answer');
  await desk.getByLabel('Your answer').fill('Bring six months of statements and the kiln’s quote.');
  await press(desk, 'Send and close');
  await sees(page, 'Bring six months of statements');
  await screenshot(page, 'community support');
});
