import {expect, test} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {Video} from 'react-native-video';
import {cartOf} from '../../models/cart';
import {postLiveCommentRoute, undoLiveCommentRoute} from '../../models/liveComments';
import {liveRemindersRoute, type LiveStudio, setLiveReminderRoute} from '../../models/lives';
import {Refusal} from '../../models/refusals';
import {DAY, later, SECOND} from '../../models/time';
import {fillIn, press, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {serveLive} from './support/handlers/lives';
import {openShop} from './support/shop';

async function openRoom({guest = false, ...fields}: Partial<LiveStudio> & {guest?: boolean} = {}) {
  const {server, user, store} = openShop();
  const shirt = addProduct(server, store, {
    title: 'Áo thun',
    variants: [{label: 'M'}, {label: 'L', price: 990_000}],
  });
  const room = serveLive(server, user, shirt, fields);
  const app = await renderApp(server, {
    user: guest ? undefined : user,
    link: `lives/${room.live.id}`,
  });
  await wait(SECOND);
  return {server, app, room, shirt, large: shirt.variants[1]!};
}

async function comment(text: string) {
  await fillIn('Bình luận', text);
  await press('Gửi bình luận');
}

test('a flood of comments is bounded, and after a drop the room shows what was said and hidden meanwhile', async () => {
  const {server, room} = await openRoom();
  Array.from({length: 500}, (_, at) => room.say(`câu ${at}`));
  room.say('Áo giá 100.000 ₫ ạ', {byAi: true, bySeller: true});
  await wait(SECOND);
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(100);
  expect(screen.getByText('Trợ lý AI')).toBeOnTheScreen();

  server.sockets.state = 'silent';
  room.comments.shift();
  room.say('còn size L không');
  server.sockets.state = 'up';
  act(() => server.sockets.drop());
  await wait(3 * SECOND);
  expect(screen.getByText(/còn size L không/)).toBeOnTheScreen();
  expect(screen.queryByText('Trợ lý AI')).toBeNull();
});

test('a comment that fills the cart can be undone, and an unclear one asks for the variant', async () => {
  const {server, room, shirt, large} = await openRoom();
  server.on(undoLiveCommentRoute, () => cartOf([]));
  room.outcomes = [
    {kind: 'added', productId: shirt.id, variantId: large.id, title: 'Áo thun', label: 'L', qty: 2},
  ];
  await comment('chốt 2 cái size L');
  expect(screen.getByText('Đã thêm 2 × Áo thun (L) vào giỏ')).toBeOnTheScreen();
  room.outcomes = [];
  await comment('gói kỹ nhé');
  expect(screen.getByText('Khách 318 gói kỹ nhé')).toBeOnTheScreen();
  await press('Hoàn tác');
  expect(server.callsTo(undoLiveCommentRoute)).toHaveLength(1);
  expect(screen.queryByText(/Đã thêm 2/)).toBeNull();

  room.outcomes = [{kind: 'choose', productIds: [shirt.id], variantIds: [], qty: 3}];
  await comment('chốt 3 cái');
  expect(server.db.cartLines).toEqual([]);
  await press(/^L · 990\.000/);
  expect(server.db.cartLines).toMatchObject([{variantId: large.id, qty: 3}]);
});

test('an answer that is told to the asker alone wears the badge', async () => {
  const {room} = await openRoom();
  const question = room.say('áo bn');
  room.tell({
    ...question,
    type: 'live.answer',
    id: 'f',
    text: 'Áo giá 100.000 ₫',
    byAi: true,
    bySeller: true,
  });
  await wait(SECOND);
  expect(screen.getByText('Áo giá 100.000 ₫')).toBeOnTheScreen();
  expect(screen.getByText('Trợ lý AI')).toBeOnTheScreen();
});

test('a pin asks for its variant, and follows the stock', async () => {
  const {server, room, large} = await openRoom();
  await press(/Thêm Áo thun/);
  await press('L', 'radio');
  await press('Thêm vào giỏ');
  expect(server.db.cartLines).toMatchObject([{variantId: large.id, qty: 1}]);

  act(() => room.tell({type: 'live.pin', pins: [{...room.live.pins[0], stock: 0}]}));
  expect(await screen.findByText('Hết hàng')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Thêm Áo thun/})).toBeDisabled();
});

test('a comment that is too long or fails is kept, and a banned viewer is told so', async () => {
  const {server} = await openRoom();
  await comment('a'.repeat(201));
  expect(screen.getByRole('alert')).toHaveTextContent(/200/);
  expect(server.callsTo(postLiveCommentRoute)).toEqual([]);

  server.fail(postLiveCommentRoute);
  await comment('xin chào');
  expect(screen.getByRole('alert')).toHaveTextContent(/sự cố/);
  expect(screen.getByDisplayValue('xin chào')).toBeOnTheScreen();

  server.fail(postLiveCommentRoute, new Refusal('banned_from_live'));
  await press('Gửi bình luận');
  expect(screen.getByText('Xưởng đã chặn bạn bình luận.')).toBeOnTheScreen();
});

test('the video is loaded afresh after an error, and says why it is away', async () => {
  const {app, room} = await openRoom();
  fireEvent(screen.UNSAFE_getByType(Video), 'error');
  expect(screen.getByText('Đang kết nối lại…')).toBeOnTheScreen();
  await wait(3 * SECOND);
  expect(screen.getByText('Đang tải hình…')).toBeOnTheScreen();

  act(() => room.change({signal: false}));
  expect(await screen.findByText('Xưởng đang kết nối lại')).toBeOnTheScreen();
  await app.setOnline(false);
  expect(screen.getByText('Video sẽ phát lại khi có mạng')).toBeOnTheScreen();
});

test('a guest watches, is asked to sign in to comment, and sees the end without a socket', async () => {
  const {room} = await openRoom({guest: true});
  expect(screen.getByText('LIVE · 1,2K')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Đăng nhập để bình luận'})).toBeOnTheScreen();
  room.live.status = 'ended';
  await wait(11 * SECOND);
  expect(screen.getByText('Buổi live đã kết thúc')).toBeOnTheScreen();
});

test('a reminder is set and cleared for a scheduled stream', async () => {
  const {server} = await openRoom({
    status: 'scheduled',
    scheduledAt: later(new Date(), DAY).toISOString(),
  });
  const reminders = {liveIds: [] as string[]};
  server.on(liveRemindersRoute, () => reminders);
  server.on(setLiveReminderRoute, ({params, body}) =>
    Object.assign(reminders, {liveIds: body.on ? [params.id] : []}),
  );
  await press('Nhắc tôi');
  expect(reminders.liveIds).toHaveLength(1);
  await press('Bỏ nhắc');
  expect(reminders.liveIds).toEqual([]);
});
