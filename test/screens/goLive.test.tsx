import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {banLiveViewerRoute, postLiveCommentRoute} from '../../models/liveComments';
import {createLiveRoute, endLiveRoute, type LiveStudio} from '../../models/lives';
import type {Store} from '../../models/stores';
import {addDays, SECOND, vietnamDay} from '../../models/time';
import {createServer, fillIn, press, pressInSheet, renderApp, wait} from './support';
import {addProduct} from './support/handlers/catalogue';
import {serveLive} from './support/handlers/lives';
import {addSeller} from './support/handlers/stores';

async function openSeller(link: string, live: Partial<LiveStudio> = {}, standing?: Partial<Store>) {
  const server = createServer();
  const {user, store} = addSeller(server, standing);
  const teapot = addProduct(server, store, {title: 'Ấm trà'});
  const room = serveLive(server, user, teapot, live);
  const app = await renderApp(server, {user, link: link.replace('ID', room.live.id)});
  await wait(SECOND);
  const camera = () => screen.UNSAFE_getByType(app.phone.broadcaster.Camera).props;
  const created = () => server.callsTo(createLiveRoute).map(call => call.body);
  return {server, app, room, teapot, camera, created};
}

test('a store that is not approved is told why, and is not asked for the camera', async () => {
  const {app} = await openSeller('seller/go-live', {}, {status: 'pending'});
  expect(screen.getByText('Gian hàng chưa thể phát live')).toBeOnTheScreen();
  expect(app.phone.broadcaster.requestAccess).not.toHaveBeenCalled();
});

test('going live needs a title and a connection, and keeps its key off the disk', async () => {
  const {app, room, teapot, camera, created} = await openSeller('seller/go-live', {
    status: 'scheduled',
  });
  await press('Lên sóng');
  expect(created()).toEqual([]);
  await fillIn('Tên buổi live', 'Mở lò mới');
  await press(/Ghim sản phẩm/);
  await press('Ấm trà', 'checkbox');
  await press(/^Xong/);
  await press('Đổi máy ảnh');
  await app.setOnline(false);
  expect(screen.getByRole('button', {name: 'Lên sóng'})).toBeDisabled();
  await app.setOnline(true);
  await press('Lên sóng');
  await wait(5 * SECOND);
  expect(created()).toEqual([
    {title: 'Mở lò mới', pinnedProductIds: [teapot.id], aiReply: true, scheduledAt: null},
  ]);
  expect(camera()).toMatchObject({facing: 'back', publishing: room.live.publishing});
  await wait(10 * SECOND);
  expect([...app.phone.storage.values.values()].join()).not.toContain('the-stream-key');
});

test('a stream is scheduled by the time in Vietnam', async () => {
  const {created} = await openSeller('seller/go-live', {status: 'scheduled'});
  await fillIn('Tên buổi live', 'Tối mai');
  await press('Hẹn giờ', 'radio');
  await press(/^Ngày/);
  await press('Ngày mai', 'radio');
  await press(/^Giờ/);
  await press('00:30', 'radio');
  await press('Lên lịch');
  const tomorrow = addDays(vietnamDay(new Date()), 1);
  expect(created()).toMatchObject([
    {scheduledAt: new Date(`${tomorrow}T00:30+07:00`).toISOString()},
  ]);
});

test('a link never starts the camera; sending resumes after a drop, and stops even if ending fails', async () => {
  const {server, room, camera} = await openSeller('seller/lives/ID?startWith=front');
  expect(camera().publishing).toBeUndefined();
  await press('Phát tiếp');
  await press('Tắt micro');
  act(() => camera().onDrop());
  expect(camera().publishing).toBeUndefined();
  expect(screen.getByText(/Đang nối lại/)).toBeOnTheScreen();
  await wait(3 * SECOND);
  expect(camera()).toMatchObject({muted: true, publishing: room.live.publishing});

  server.fail(endLiveRoute);
  await press('Kết thúc buổi live');
  await pressInSheet('Kết thúc');
  expect(camera().publishing).toBeUndefined();
  server.heal(endLiveRoute);
  await pressInSheet('Kết thúc');
  expect(await screen.findByText('Doanh thu')).toBeOnTheScreen();
});

test('a marked question outlasts the chatter and is answered; a viewer is banned; a product is shown and unpinned', async () => {
  const {server, room} = await openSeller('seller/lives/ID');
  server.on(banLiveViewerRoute, ({params}) => {
    room.tell({type: 'live.hide', commentIds: [params.id]});
    return {};
  });
  await press('Phát tiếp');
  const question = room.say('có khắc tên không', {needsSeller: true});
  Array.from({length: 150}, () => room.say('đẹp quá'));
  room.say('qua shop em rẻ hơn');
  await wait(SECOND);
  await press(/Câu hỏi chờ bạn · 1/);
  await press(/có khắc tên không/);
  await press('Trả lời');
  await fillIn('Bình luận', 'Có ạ');
  await press('Gửi bình luận');
  expect(server.callsTo(postLiveCommentRoute)).toMatchObject([{body: {replyToId: question.id}}]);

  await press(/Câu hỏi chờ bạn/);
  await press(/qua shop em/);
  await press('Chặn người này');
  await press('Chặn');
  expect(screen.queryByText(/qua shop em/)).toBeNull();
  await press('Giới thiệu Ấm trà');
  expect(screen.getByText('Đang giới thiệu')).toBeOnTheScreen();
  await press('Bỏ ghim Ấm trà');
  expect(screen.queryByText('1 · Ấm trà')).toBeNull();
});
