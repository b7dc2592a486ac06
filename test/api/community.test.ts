import PostalMime from 'postal-mime';
import {expect, test} from 'vitest';
import {editMeRoute} from '../../models/accounts';
import * as community from '../../models/community';
import {notificationsRoute} from '../../models/notifications';
import {queuesRoute} from '../../models/operatorMoney';
import {decideReportRoute, reportContentRoute} from '../../models/reports';
import * as support from '../../models/supportRequests';
import {HOUR} from '../../models/time';
import {smtpMail} from '../../server/partners/mail';
import {setEmail} from '../../server/records/users';
import {askedForSupport, joined, posted, replied} from '../support/community';
import {openMailServer} from '../support/mailServer';
import {openMarket} from '../support/market';
import {collide, tally, times} from '../support/races';
import {reported} from '../support/reviews';

const smtp = await openMailServer();
const market = await openMarket({surroundings: {mail: smtpMail(smtp.url, 'hello@market.test')}});
const {operator} = market;
const twoPeople = () => times(2, () => market.newcomer());
const idsOf = items => items.map(({id}) => id);
const noticesOf = async person => (await person.call(notificationsRoute)).items;
const feedOf = async (person, {groupId}) =>
  idsOf(await person.everyItem(community.postsRoute, {id: groupId}));
const repliesOf = async (person, {id}) =>
  idsOf(await person.everyItem(community.repliesRoute, {id, limit: 2}));

test('groups ship with the product, and only their members write in them', async () => {
  const [author, reader] = await twoPeople();
  expect((await reader.call(community.groupsRoute, {}, {language: 'en'})).items).toMatchObject([
    {name: 'Starting out', members: 0, joined: false},
    {},
    {},
    {},
  ]);
  const post = await posted(author);
  expect(await joined(author)).toMatchObject({members: 1, joined: true});
  await author.call(community.joinGroupRoute, {id: post.groupId, joined: false});

  expect(await feedOf(reader, post)).toEqual([post.id]);
  expect(
    tally([
      await author.send(community.writePostRoute, {id: post.groupId, body: 'Nữa'}),
      await reader.send(community.writeReplyRoute, {id: post.id, body: 'Chào'}),
    ]),
  ).toEqual({join_group_first: 2});
});

test("posts page newest first and replies oldest first, and others' replies notify", async () => {
  const [author, other] = await twoPeople();
  const [older, post] = [await posted(author), await posted(author)];
  const replies = [
    await replied(other, post),
    await replied(author, post),
    await replied(other, post),
  ];
  expect(
    idsOf(await other.everyItem(community.postsRoute, {id: post.groupId, limit: 1})).slice(0, 2),
  ).toEqual([post.id, older.id]);
  expect(await repliesOf(other, post)).toEqual(idsOf(replies));
  expect(await other.call(community.postRoute, {id: post.id})).toMatchObject({
    authorId: author.id,
    replies: 3,
    mine: false,
  });
  expect(await noticesOf(author)).toMatchObject(
    Array(2).fill({body: 'Có người đã trả lời “Mua thùng ở đâu?”.', link: `posts/${post.id}`}),
  );
  expect(
    await other.refusal(community.writeReplyRoute, {id: replies[0].id, body: 'Lồng'}),
  ).toMatchObject({status: 404});
});

test('an author is a verified store or a name, and never a phone', async () => {
  const [verified, unverified] = [await market.seller(), await market.pendingSeller()];
  await unverified.call(editMeRoute, {displayName: 'Lan 0912 345 678'});
  expect((await posted(verified)).author).toMatchObject({
    name: verified.store.name,
    storeId: verified.store.id,
  });
  expect((await posted(unverified)).author).toEqual({name: 'Lan', storeId: null, logoUrl: null});
});

test('a deleted reply leaves the count, and a deleted post takes its replies with it', async () => {
  const [author, other] = await twoPeople();
  const post = await posted(author);
  const {id} = post;
  const [gone, kept] = [await replied(other, post), await replied(other, post)];
  await other.call(community.deletePostRoute, {id: gone.id});
  expect(await repliesOf(author, post)).toEqual([kept.id]);
  expect(await author.call(community.postRoute, {id})).toMatchObject({replies: 1});

  await author.call(community.deletePostRoute, {id});
  expect(await feedOf(other, post)).not.toContain(id);
  expect(await other.refusal(community.repliesRoute, {id})).toMatchObject({status: 404});
});

test('a block hides and silences someone for the blocker alone, until it is lifted', async () => {
  const [blocker, pest] = await twoPeople();
  const [own, unwanted] = [await posted(blocker), await posted(pest)];
  await times(2, () => blocker.call(community.blockAuthorRoute, {postId: unwanted.id}));
  const reply = await replied(pest, own);

  expect(await feedOf(blocker, own)).not.toContain(unwanted.id);
  expect(await blocker.refusal(community.postRoute, {id: unwanted.id})).toMatchObject({
    status: 404,
  });
  expect(await blocker.call(community.postRoute, {id: own.id})).toMatchObject({replies: 0});
  expect([await repliesOf(blocker, own), await noticesOf(blocker)]).toEqual([[], []]);
  expect(await repliesOf(operator, own)).toEqual([reply.id]);
  expect(await blocker.refusal(community.blockAuthorRoute, {postId: own.id})).toMatchObject({
    code: 'cannot_block_self',
  });

  const [{id}] = (await blocker.call(community.blocksRoute)).items;
  await blocker.call(community.unblockRoute, {id});
  expect(await repliesOf(blocker, own)).toEqual([reply.id]);
});

test.for([
  ['post', community.writePostRoute, 2000, 10, 'too_many_posts'],
  ['reply', community.writeReplyRoute, 1000, 60, 'too_many_replies'],
] as const)(
  'a %s is limited in length and pace, and deleting buys no more',
  async ([kind, route, length, perHour, code]) => {
    const [author, other] = await twoPeople();
    const group = await joined(author);
    const {id} = kind === 'post' ? group : await posted(other);
    for (const body of [' \n', 'a'.repeat(length + 1)]) {
      expect((await author.refusal(route, {id, body})).fields).toHaveProperty('body');
    }
    const longest = {id, body: 'a'.repeat(length)};
    const answers = await times(perHour + 2, () => author.send(route, longest));
    expect(tally(answers)).toEqual({ok: perHour, [code]: 2});
    await author.call(community.deletePostRoute, {
      id: answers.find(({status}) => status === 200).body.id,
    });
    expect(await author.refusal(route, longest)).toMatchObject({
      status: 429,
      message: expect.stringMatching(/sau (5\d|60) phút/),
    });
    await market.advance(HOUR);
    expect(await author.call(route, longest)).toMatchObject({mine: true});
  },
);

test.for(['post', 'reply'] as const)(
  'a reported %s is taken down and restored, and its author is told',
  async kind => {
    const [author, reader] = await twoPeople();
    const parent = await posted(reader);
    const written = kind === 'post' ? await posted(author) : await replied(author, parent);
    const seen = () => (kind === 'post' ? feedOf(reader, parent) : repliesOf(reader, parent));
    const mislabelled = {
      kind: kind === 'post' ? 'reply' : 'post',
      subject: written.id,
      reason: 'spam',
    };
    expect(await reader.refusal(reportContentRoute, mislabelled)).toMatchObject({status: 404});
    const {id, exhibit} = await reported(market, kind, written);
    expect(exhibit.text).toBe(written.body);

    await operator.call(decideReportRoute, {id, outcome: 'taken_down', reason: 'Rao bán'});
    expect(await seen()).not.toContain(written.id);
    await operator.call(decideReportRoute, {id, outcome: 'restored', reason: 'Nhầm'});
    expect(await seen()).toContain(written.id);
    expect(await noticesOf(author)).toMatchObject([
      {kind: 'post_restored'},
      {kind: 'post_taken_down', body: expect.stringContaining('Rao bán')},
    ]);
  },
);

test('markup in a post and a name is e-mailed as plain text', async () => {
  const [author, other] = await twoPeople();
  await market.database.transaction(tx => setEmail(tx, author.id, 'author@market.test'));
  await other.call(editMeRoute, {displayName: '<b>Lan</b>'});
  await replied(other, await posted(author, '<a href="x">{name}</a>\n&amp;'));
  await market.advance(0);
  const {text, html} = await PostalMime.parse(smtp.letters.at(-1).source);
  expect(text).toContain('<b>Lan</b> đã trả lời “<a href="x">{name}</a> &amp;”.');
  expect(html).toBeUndefined();
});

test('three support requests may wait, and two operators answer one only once', async () => {
  const asker = await market.newcomer();
  const request = {kind: 'media', note: 'Cần góp ý về bộ ảnh sản phẩm'};
  const asked = await times(4, () => asker.send(support.askForSupportRoute, request));
  expect(tally(asked)).toEqual({ok: 3, too_many_open_requests: 1});
  const [{id, phone}] = (await operator.call(support.receivedRequestsRoute)).items;
  expect(phone).toBe(asker.phone);

  const answering = ['Trước', 'Sau'].map(
    answer => () => operator.send(support.answerRequestRoute, {id, answer}),
  );
  const answers = await collide(market, 'audit_log', answering);
  expect(tally(answers)).toEqual({ok: 1, request_answered: 1});
  expect((await asker.call(support.supportRequestsRoute)).items[0]).toMatchObject({
    id,
    status: 'closed',
    answer: 'Trước',
  });
  expect(await noticesOf(asker)).toMatchObject([
    {kind: 'support_answered', link: 'community/support'},
  ]);
  expect(await operator.call(queuesRoute)).toMatchObject({support: 2});
  expect(await askedForSupport(asker)).toMatchObject({status: 'open'});
});
