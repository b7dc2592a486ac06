import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {askRoute} from '../../models/chat';
import {Refusal} from '../../models/refusals';
import {fillIn, press, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {serveSupport} from './support/handlers/support';
import {openShop} from './support/shop';

function openDesk() {
  const shop = openShop();
  return {...shop, desk: serveSupport(shop.server, shop.user), link: 'support'};
}

async function write(text: string) {
  await fillIn('Nhập tin nhắn', text);
  await press('Gửi');
  await wait(300);
}

const textsOf = desk => desk.messages.map(({text}) => text).reverse();

test('a product’s page opens the chat about it, and the question goes over the socket', async () => {
  const {server, user, desk, product} = openDesk();
  desk.answer = () => ({text: 'Còn 5 chiếc', suggestions: ['Mua thế nào?']});
  await renderApp(server, {user, link: `products/${product.id}`});
  await press(/Hỏi về sản phẩm này/);
  await press('Còn hàng không?');
  expect(screen.getByText('Còn 5 chiếc')).toBeOnTheScreen();
  await press('Mua thế nào?');
  expect(desk.asked.map(({productId, threadId}) => [productId, threadId])).toEqual([
    [product.id, desk.thread.id],
    [undefined, desk.thread.id],
  ]);
  expect(server.callsTo(askRoute)).toEqual([]);
});

test('a card adds its product to the cart, or opens it when there are options', async () => {
  const {server, user, link, desk, product, store} = openDesk();
  const shirt = addProduct(server, store, {title: 'Áo', variants: [{label: 'M'}, {label: 'L'}]});
  desk.post({text: 'Có hai món', products: [product, shirt]});
  await renderApp(server, {user, link});
  await press(`Thêm ${product.title} vào giỏ`);
  await press('Thêm Áo vào giỏ');
  expect(await screen.findByRole('radio', {name: 'L'})).toBeOnTheScreen();
  expect(server.db.cartLines).toMatchObject([{variantId: product.variants[0].id, qty: 1}]);
});

test('an answer lost with its socket is fetched, and nothing shows twice', async () => {
  const {server, user, link, desk} = openDesk();
  await renderApp(server, {user, link});
  server.sockets.state = 'silent';
  await write('một');
  expect(screen.getByText('Đang gửi…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trợ lý đang trả lời')).toBeOnTheScreen();
  server.sockets.state = 'up';
  server.sockets.drop();
  await wait(2000);
  expect(textsOf(desk)).toEqual(['một', 'Về “một”']);
  expect(screen.getAllByText(/một/)).toHaveLength(2);
  expect(screen.queryByLabelText('Trợ lý đang trả lời')).toBeNull();
});

test('messages written offline outlive the app, and go in order', async () => {
  const {server, user, link, desk} = openDesk();
  const app = await renderApp(server, {user, link});
  await app.setOnline(false);
  await write('một');
  await write('hai');
  await app.reopen(link);
  expect(screen.getAllByText('Sẽ gửi khi có mạng')).toHaveLength(2);
  await app.setOnline(true);
  await wait(500);
  expect(textsOf(desk)).toEqual(['một', 'Về “một”', 'hai', 'Về “hai”']);
});

test('a refused message says why and can be sent again; an overlong one is not sent', async () => {
  const {server, user, link, desk} = openDesk();
  server.sockets.state = 'down';
  server.fail(askRoute, new Refusal('too_many_messages', {values: {seconds: 9}}));
  await renderApp(server, {user, link});
  await write('một');
  expect(screen.getByText(/Chưa gửi được.*sau 9 giây/)).toBeOnTheScreen();
  server.heal(askRoute);
  await press('Gửi lại');
  expect(textsOf(desk)).toEqual(['một', 'Về “một”']);

  await fillIn('Nhập tin nhắn', 'a'.repeat(2001));
  expect(screen.getByText('Tối đa 2.000 ký tự')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Gửi'})).toBeDisabled();
});

test('a question that the assistant failed on can be asked again', async () => {
  const {server, user, link, desk} = openDesk();
  const {answer} = desk;
  desk.answer = () => {
    throw new Refusal('assistant_unavailable');
  };
  await renderApp(server, {user, link});
  await write('một');
  desk.answer = answer;
  await press('Hỏi lại trợ lý');
  expect(textsOf(desk)).toEqual(['một', 'Về “một”']);
  expect(screen.queryByText('Trợ lý chưa trả lời được')).toBeNull();
});

test('a person’s answer arrives and is marked seen, and the user can go back', async () => {
  const {server, user, link, desk} = openDesk();
  await renderApp(server, {user, link});
  await press('Gặp nhân viên');
  expect(await screen.findByText(/Đang chờ nhân viên/)).toBeOnTheScreen();
  act(() => desk.post({author: 'operator', text: 'Mình nghe đây'}));
  await wait(300);
  await wait();
  expect(screen.getByText('Mình nghe đây')).toBeOnTheScreen();
  expect(desk.thread.replyUnseen).toBe(false);
  await press('Về trợ lý');
  expect(await screen.findByText('Trợ lý AI tiếp tục hỗ trợ')).toBeOnTheScreen();
});
