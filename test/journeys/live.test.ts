import type {Page} from 'playwright-core';
import {expect, test} from 'vitest';
import {liveRoute, myLivesRoute, stopLiveRoute} from '../../models/lives';
import {ordersRoute} from '../../models/orders';
import {openMarketInBrowser} from '../support/browser';
import {onAir} from '../support/streams';

const market = await openMarketInBrowser();

const button = (page: Page, name: string | RegExp) => page.getByRole('button', {name, exact: true});
const see = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

async function comment(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Bình luận'}).fill(text);
  await button(page, 'Gửi bình luận').click();
}

async function videoAdvances(page: Page) {
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await page.waitForFunction(() => {
    const played = document.querySelector('video')?.played;
    // A player that falls behind jumps ahead, which starts a new stretch.
    const stretches = Array.from(
      {length: played?.length},
      (_, at) => played.end(at) - played.start(at),
    );
    return stretches.some(seconds => seconds > 1);
  });
}

test('Go Live permission', async () => {
  const seller = await market.seller();
  const page = await market.openApp('seller/go-live', {
    as: seller,
    camera: 'allowed',
    language: 'en',
  });
  // Headless Chromium can only deny both devices, so its answer for the microphone is played here.
  await page.addInitScript(() => {
    const {mediaDevices} = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = wanted =>
      wanted.audio ? Promise.reject(new DOMException('Denied', 'NotAllowedError')) : open(wanted);
  });
  await page.reload();
  await see(page, 'Allow both the camera and the microphone in settings');
  expect(await button(page, 'Go live').count()).toBe(0);
  await button(page, 'Open settings').click();
  await button(page, 'Back to the app').click();
  expect((await seller.call(myLivesRoute)).items).toEqual([]);
});

test('a seller goes live, the video plays, a question gets a badged answer, and a comment ends as an order', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  await seller.list({title: 'Bình gốm nung', price: 320_000, stock: 17});
  const studio = await market.openApp('seller/go-live', {as: seller, camera: 'allowed'});
  await studio.getByLabel('Tên buổi live').fill('Mở lò gốm mới');
  await button(studio, /Ghim sản phẩm/).click();
  await studio.getByRole('checkbox', {name: 'Bình gốm nung'}).click();
  await button(studio, /^Xong/).click();
  await button(studio, 'Lên sóng').click();
  await see(studio, /^LIVE/);

  const room = await market.openApp('home', {as: buyer, camera: 'allowed'});
  await button(room, /^Mở lò gốm mới/).click();
  await videoAdvances(room);
  await comment(room, 'bình này bn v shop');
  await room
    .getByLabel('Các bình luận')
    .filter({hasText: /Trợ lý AI.*320\.000/})
    .waitFor();
  await comment(room, 'chốt 2 cái');
  await see(room, 'Đã thêm 2 × Bình gốm nung vào giỏ');
  await button(room, 'Giỏ hàng, 1').click();
  await button(room, 'Mua hàng').click();
  await room.getByRole('radio', {name: /Khi nhận hàng/}).click();
  await button(room, 'Đặt hàng').click();
  await see(room, 'Đặt hàng thành công');
  expect((await buyer.call(ordersRoute)).items).toMatchObject([{subtotal: 640_000}]);

  await market.server.runDueJobs();
  await see(studio, 'vừa đặt đơn 640.000 ₫');
  await see(studio, '1 đơn · 640.000 ₫');
  await see(studio, 'còn 15');
  await button(studio, 'Kết thúc buổi live').click();
  await button(studio, 'Kết thúc').click();
  await see(studio, 'Doanh thu');
  await see(studio, '640.000 ₫');
});

test('a room opened by its link plays at once, and a tap brings the sound', async () => {
  const {id} = await onAir(await market.seller(), []);
  const room = await market.openApp('home');
  // Playwright's own calls count as a tap, so the browser is made to say that there was none.
  await room.addInitScript(() =>
    Object.defineProperty(navigator, 'userActivation', {value: {hasBeenActive: false}}),
  );
  await room.goto(`/app/lives/${id}`);
  await videoAdvances(room);
  const muted = () => room.locator('video').evaluate((video: HTMLVideoElement) => video.muted);
  expect(await muted()).toBe(true);
  await see(room, 'Chạm để bật tiếng');
  await room.mouse.click(195, 135);
  await expect.poll(muted).toBe(false);
  await market.operator.call(stopLiveRoute, {id, reason: 'Hết giờ'});
});

test('an operator stops a stream, and its viewer is told that it has ended', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const {id} = await onAir(seller, []);
  const room = await market.openApp(`lives/${id}`, {as: buyer});
  await see(room, /^LIVE/);

  const desk = await market.openConsole('#/lives', {as: market.operator});
  await button(desk, 'Dừng phát').first().click();
  await desk.getByLabel('Lý do').fill('Bán hàng cấm');
  await desk.getByRole('dialog').getByRole('button', {name: 'Dừng phát'}).click();
  await see(room, 'Buổi live đã kết thúc');
  expect(await buyer.call(liveRoute, {id})).toMatchObject({endedBy: 'operator'});
});
