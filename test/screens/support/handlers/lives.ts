import {randomUUID} from 'node:crypto';
import type {User} from '../../../../models/accounts';
import * as talk from '../../../../models/liveComments';
import * as lives from '../../../../models/lives';
import type {ProductDetail} from '../../../../models/products';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';

/** One stream with `product` pinned, as `user` meets it. */
export function serveLive(
  server: MemoryServer,
  user: User,
  product: ProductDetail,
  fields: Partial<lives.LiveStudio> = {},
) {
  const live: lives.LiveStudio = {
    ...{
      id: randomUUID(),
      storeId: product.storeId,
      storeName: product.storeName,
      storeLogoUrl: null,
    },
    ...{province: product.province, title: 'Mở lò', coverUrl: null, aiReply: true},
    ...{status: 'live', signal: true, viewers: 1250, streamUrl: 'https://media.test/index.m3u8'},
    ...{scheduledAt: null, startedAt: new Date().toISOString(), endedAt: null, endedBy: null},
    pinnedProductIds: [product.id],
    pins: [{...product, number: 1, productId: product.id, image: null, isShown: false}],
    publishing: {url: 'rtmp://media.test/live', streamKey: 'the-stream-key'},
    summary: {viewers: 9, peakViewers: 4, comments: 0, orders: 0, revenueVnd: 0, latestOrders: []},
    ...fields,
  };
  let written = 0;

  const room = {
    live,
    /** Newest first. */
    comments: [] as talk.LiveComment[],
    /** What the user's next comment does to their cart. */
    outcomes: [] as talk.CartOutcome[],
    tell: (event: object) =>
      server.sockets.push(user.id, {liveId: live.id, ...event} as talk.LiveEvent),
    change(state: Partial<talk.LiveState>) {
      room.tell({type: 'live.state', ...Object.assign(live, state)});
    },
    say(text: string, marks: Partial<talk.LiveComment> = {}) {
      const comment = {
        id: `00000000-0000-7000-8000-${String(++written).padStart(12, '0')}`,
        ...{
          liveId: live.id,
          authorId: randomUUID(),
          authorName: '',
          authorNumber: 318,
          text,
          replyTo: null,
        },
        ...{byAi: false, bySeller: false, needsSeller: false, createdAt: new Date().toISOString()},
        ...marks,
      };
      room.comments.unshift(comment);
      room.tell({type: 'live.comment', ...comment});
      return comment;
    },
  };

  server.on(lives.livesRoute, ({query}) => page([live], query));
  server.on(lives.myLivesRoute, ({query}) => page([live], query));
  server.on(lives.liveRoute, () => live);
  server.on(lives.myLiveRoute, () => live);
  server.on(lives.createLiveRoute, ({body}) => Object.assign(live, body));
  server.on(lives.editLiveRoute, ({body}) => {
    Object.assign(live, body);
    return Object.assign(live, {
      pins: live.pins
        .filter(pin => live.pinnedProductIds.includes(pin.productId))
        .map(pin => ({...pin, isShown: pin.productId === body.shownProductId})),
    });
  });
  server.on(lives.endLiveRoute, () => Object.assign(live, {status: 'ended', publishing: null}));
  server.on(talk.liveCommentsRoute, ({query}) => page(room.comments, query));
  server.on(talk.postLiveCommentRoute, ({body}) => ({...room.say(body.text), cart: room.outcomes}));
  server.sockets.onSent = frame =>
    talk.liveFrameSchema.parse(frame).type === 'live.join' && room.tell({type: 'live.joined'});
  return room;
}
