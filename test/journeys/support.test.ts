import {expect, test} from 'vitest';
import {SPEAK_INTO_CALL} from '../../dev/contracts/speech';
import {openMarketInBrowser} from '../support/browser';
import {authorsOf, messagesOf} from '../support/chats';
import {takeDown} from '../support/outages';

const market = await openMarketInBrowser();
const product = await (await market.seller()).list({stock: 20});

const button = (page, name: string | RegExp) => page.getByRole('button', {name, exact: true});

async function write(page, text: string) {
  await page.getByLabel('Nhập tin nhắn').fill(text);
  await button(page, 'Gửi').click();
}

test('Chatbot down', async () => {
  takeDown(market, 'ai');
  const buyer = await market.buyer();
  const page = await market.openApp('support', {as: buyer, expectedErrors: [/status of 503/]});
  await write(page, 'đơn của mình tới đâu r');

  const offer = page.getByRole('alert').filter({hasText: 'Trợ lý chưa trả lời được'});
  await button(offer, 'Gặp nhân viên').click();
  await page.getByText(/Đang chờ nhân viên/).waitFor();
  expect(await page.getByText('đơn của mình tới đâu r').count()).toBe(1);
  expect(await authorsOf(buyer)).toEqual(['user', 'system']);
});

test('an operator answers a handoff live, beside the buyer’s orders, and hands back', async () => {
  const buyer = await market.buyer();
  const order = await buyer.order(product);
  const desk = await market.openConsole('#/support', {as: market.operator});
  const page = await market.openApp(`orders/${order.id}`, {as: buyer});
  await button(page, /Hỏi về đơn này/).click();
  await button(page, 'Gặp nhân viên').click();
  await page.getByText(/Đang chờ nhân viên/).waitFor();
  await write(page, 'Mình ghi nhầm địa chỉ');

  await button(desk, /Mình ghi nhầm địa chỉ/).click();
  await desk.getByRole('complementary').getByText(order.code).waitFor();
  await desk.getByLabel('Nhập tin nhắn').fill('Bạn hủy đơn rồi đặt lại nhé');
  await desk.keyboard.press('Enter');
  await page.getByText('Bạn hủy đơn rồi đặt lại nhé').waitFor();
  await write(page, 'Cảm ơn bạn');
  await desk.getByText('Cảm ơn bạn').waitFor();
  await button(desk, 'Giao lại cho trợ lý').click();
  await page.getByText('Trợ lý AI tiếp tục hỗ trợ').waitFor();
  expect(await authorsOf(buyer)).toEqual(['system', 'user', 'operator', 'user', 'system']);

  await write(page, 'tôi muốn hủy đơn');
  const confirm = button(page, `Xác nhận hủy ${order.code}`);
  await confirm.waitFor();
  expect((await buyer.read(order)).status).toBe('pending');
  await confirm.click();
  await confirm.waitFor({state: 'detached'});
  expect((await buyer.read(order)).status).toBe('cancelled');
});

test('a call answers a spoken question, and leaves its transcript in the chat', async () => {
  const buyer = await market.buyer();
  const order = await buyer.order(product);
  const page = await market.openApp('support', {as: buyer});
  await button(page, 'Gọi hỗ trợ').waitFor();
  // The browser's own recognition and voices would call outside.
  await page.evaluate(() => {
    Object.assign(window, {webkitSpeechRecognition: undefined});
    speechSynthesis.getVoices = () => [];
  });
  await button(page, 'Gọi hỗ trợ').click();
  await page.getByText('Đang nghe bạn').waitFor();
  await page.evaluate(
    ([name, detail]) => window.dispatchEvent(new CustomEvent(name, {detail})),
    [SPEAK_INTO_CALL, 'đơn của tôi đến đâu rồi'],
  );
  await button(page, new RegExp(order.code)).waitFor();
  await page.getByRole('switch', {name: 'Tắt micro'}).click();
  await page.getByText('Micro đang tắt').waitFor();

  await button(page, 'Kết thúc').click();
  await page.getByText('Trong cuộc gọi').waitFor();
  expect(await messagesOf(buyer)).toMatchObject([
    {text: 'đơn của tôi đến đâu rồi', byVoice: true},
    {author: 'assistant', orders: [{id: order.id}]},
  ]);
});
