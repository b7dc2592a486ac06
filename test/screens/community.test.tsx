import {randomUUID} from 'node:crypto';
import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import * as community from '../../models/community';
import {found, Refusal} from '../../models/refusals';
import {askForSupportRoute} from '../../models/supportRequests';
import {addUser, createServer, fillIn, press, renderApp, wait} from './support';
import {notify} from './support/handlers/notifications';
import {page} from './support/tables';

function openGroup() {
  const server = createServer();
  const group: community.Group = {
    id: randomUUID(),
    subject: 'goods',
    name: 'Đóng gói',
    about: '',
    members: 2,
    joined: true,
  };
  const posts: community.Post[] = [];
  function add(body: string, parentId: string | null = null) {
    const author = {name: 'Lan', storeId: null, logoUrl: null};
    const createdAt = new Date().toISOString();
    posts.push({
      id: randomUUID(),
      groupId: group.id,
      parentId,
      authorId: randomUUID(),
      author,
      mine: true,
      body,
      replies: 0,
      createdAt,
    });
    return found(posts.at(-1));
  }
  server.on(community.groupRoute, () => group);
  server.on(community.postRoute, ({params}) => ({
    ...found(posts.find(({id}) => id === params.id)),
    group,
  }));
  server.on(community.repliesRoute, ({params, query}) =>
    page(
      posts.filter(({parentId}) => parentId === params.id),
      query,
    ),
  );
  server.on(community.writePostRoute, ({body}) => add(body.body));
  server.on(community.writeReplyRoute, ({params, body}) => add(body.body, params.id));
  return {server, user: addUser(server), group, posts, add};
}

test('a refused post says why and keeps its words, and leaving asks first', async () => {
  const {server, user, group, posts} = openGroup();
  await renderApp(server, {user, link: `groups/${group.id}/write`});
  server.fail(
    community.writePostRoute,
    new Refusal('too_many_posts', {values: {limit: 10, minutes: 7}}),
  );
  await fillIn('Nội dung', 'Mua thùng ở đâu?');
  await press('Đăng bài');
  expect(screen.getByText(/thử lại sau 7 phút/)).toBeOnTheScreen();
  await press('Quay lại');
  await press('Ở lại');
  await wait(500);

  server.heal(community.writePostRoute);
  await press('Đăng bài');
  expect(await screen.findByText('Chưa có ai trả lời.')).toBeOnTheScreen();
  expect(posts).toMatchObject([{body: 'Mua thùng ở đâu?'}]);
});

test('a reply survives a failure, and the thread follows replies and a take-down live', async () => {
  const {server, user, posts, add} = openGroup();
  const {id} = add('Mua thùng ở đâu?');
  const link = `posts/${id}`;
  await renderApp(server, {user, link});
  server.fail(community.writeReplyRoute);
  await fillIn('Câu trả lời của bạn', 'Cần loại năm lớp');
  await press('Gửi trả lời');
  server.heal(community.writeReplyRoute);
  await press('Thử lại');
  expect(await screen.findByText('Cần loại năm lớp')).toBeOnTheScreen();
  expect(screen.getByLabelText('Câu trả lời của bạn')).toHaveDisplayValue('');

  add('Ở chợ đầu mối', id);
  notify(server, user, {kind: 'post_replied', link});
  await wait(300);
  expect(await screen.findByText('Ở chợ đầu mối')).toBeOnTheScreen();

  posts.shift();
  notify(server, user, {kind: 'post_taken_down', link});
  await wait(300);
  expect(await screen.findByText('Bài viết này không còn hiển thị')).toBeOnTheScreen();
  expect(screen.queryByText('Mua thùng ở đâu?')).toBeNull();
});

test('a support request that says too little is not sent', async () => {
  const {server, user} = openGroup();
  await renderApp(server, {user, link: 'community/support/new'});
  await fillIn('Việc bạn cần giúp', 'Cần vốn');
  await press('Gửi yêu cầu');
  expect(screen.getByText('Cần ít nhất 20 ký tự')).toBeOnTheScreen();
  expect(server.callsTo(askForSupportRoute)).toEqual([]);
});
