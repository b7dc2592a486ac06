import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {originLink} from '../../models/origin';
import {labelRoute} from '../../models/shipping';
import {openMarketInBrowser} from '../support/browser';
import {press, sees} from '../support/gestures';
import {print} from '../support/printer';
import {photoFile} from '../support/samples';

const market = await openMarketInBrowser();

/** Holds a picture up to the page's webcam. */
async function holdUp(page: Page, png: Buffer) {
  await page.evaluate(
    async source => {
      const picture = Object.assign(new Image(), {src: source});
      await picture.decode();
      const canvas = Object.assign(document.createElement('canvas'), {width: 640, height: 640});
      const pen = canvas.getContext('2d');
      pen.translate(320, 320);
      // ZXing misses a few good codes in a hundred, so the label turns as it would in a hand.
      setInterval(() => {
        pen.rotate(Math.PI / 2 + 0.01);
        pen.drawImage(
          picture,
          picture.width - 320,
          picture.height - 320,
          320,
          320,
          -320,
          -320,
          640,
          640,
        );
      }, 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}

test('a buyer reviews, the factory replies and reports, and an operator takes it down', async () => {
  const [buyer, seller] = await Promise.all([market.buyer(), market.seller()]);
  const product = await seller.list({title: 'Ấm trà men ngọc'});
  const order = await market.delivered(buyer, seller, product);
  const words = 'Nắp hơi lỏng <b>một chút</b>';

  const app = await market.openApp(`orders/${order.id}`, {as: buyer});
  await press(app, /Viết đánh giá/);
  await app.getByRole('radio', {name: '4 sao'}).click();
  await app.getByLabel(/Nhận xét/).fill(words);
  await press(app, /Thêm ảnh/);
  const chooser = app.waitForEvent('filechooser');
  await press(app, /Chọn từ thư viện/);
  const buffer = Buffer.from(await (await photoFile()).arrayBuffer());
  await (await chooser).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
  await press(app, 'Gửi đánh giá');
  await sees(app, 'Cảm ơn bạn đã đánh giá!');

  const factory = await market.openApp('seller/reviews', {as: seller});
  await press(factory, 'Trả lời');
  await factory.getByLabel('Câu trả lời').fill('Xưởng sẽ gửi nắp mới.');
  await press(factory, 'Gửi');
  await sees(factory, 'Bạn đã trả lời mọi đánh giá');
  await press(app, /Ấm trà men ngọc.*Xưởng đã trả lời$/);
  await sees(app, 'Xưởng sẽ gửi nắp mới.');

  const visitor = await market.openApp(`products/${product.id}`);
  expect(await visitor.getByRole('article').textContent()).toContain(words);
  await visitor.getByRole('button', {name: /4,0 trên 5 sao 1 đánh giá/}).waitFor();
  await visitor.getByRole('article').getByRole('button', {name: /ảnh 1/}).waitFor();

  await press(factory, 'Xem mọi đánh giá');
  await press(factory, 'Báo cáo đánh giá');
  await factory.getByRole('radio', {name: 'Lộ thông tin cá nhân'}).click();
  await press(factory, 'Gửi báo cáo');
  await sees(factory, 'Đã gửi báo cáo');
  const desk = await market.openConsole('#/reports', {as: market.operator});
  await press(desk, 'Gỡ xuống');
  await desk.getByLabel('Lý do').fill('Ảnh có địa chỉ nhà');
  await desk.keyboard.press('Enter');
  await sees(desk, 'Không có báo cáo nào đang chờ');
  await sees(app, 'Chỉ bạn còn thấy nó');
  await visitor.reload();
  await sees(visitor, 'Chưa có đánh giá nào');
});

test('a printed label is scanned in the app, a copy of it in a browser, and a forgery is reported', async () => {
  const [buyer, seller] = await Promise.all([
    market.buyer(),
    market.seller({name: 'Xưởng gốm Đất Việt'}),
  ]);
  const order = await seller.accept(await buyer.order(await seller.list()));
  const [label] = await print(await seller.call(labelRoute, {id: order.id}));
  await market.reportParcel(order, 'delivered');

  const app = await market.openApp('home', {as: buyer});
  await app.getByRole('button', {name: 'Kiểm tra nguồn gốc'}).waitFor();
  await holdUp(app, await label.photo());
  await press(app, 'Kiểm tra nguồn gốc');
  await sees(app, 'Đúng là kiện hàng gửi cho bạn.');
  await app.reload();
  await sees(app, 'Chưa ai quét mã này trước bạn');

  const stranger = await market.openPage(`${label.readQr()}&lang=en`);
  const settled = stranger.locator('#history:not([aria-busy])');
  await sees(stranger, 'Xưởng gốm Đất Việt');
  expect(await settled.textContent()).toContain('Other devices: 1.');
  await stranger.getByRole('link', {name: 'Tiếng Việt'}).click();
  await stranger.waitForURL(/lang=vi/);
  expect(await settled.textContent()).toContain('Số thiết bị khác: 1.');

  await stranger.goto(`${originLink(market.url, '')}&lang=vi`);
  await stranger.getByLabel('Mã nguồn gốc').fill('aaaa bbbb-cccc');
  await press(stranger, 'Kiểm tra');
  await stranger.getByLabel('Nghi là hàng giả').check();
  await press(stranger, 'Gửi báo cáo');
  await sees(stranger, 'Đã gửi báo cáo');
  await sees(await market.openConsole('#/reports', {as: market.operator}), 'AAAA-BBBB-CCCC');
});
