import * as comments from '../../../models/liveComments';
import * as lives from '../../../models/lives';
import {commented, onAir, planned, publishRequestOf} from '../../support/streams';
import {ownedSample, sample, type Scene} from './scene';

const waiting = async ({seller, product}: Scene) => ({id: (await planned(seller, [product])).id});

async function theComment({seller, buyer, product}: Scene) {
  const {items} = await seller.call(lives.myLivesRoute, {status: 'live'});
  const {id, liveId} = await commented(
    buyer,
    items[0] ?? (await onAir(seller, [product])),
    buyer.phone,
  );
  return {id, liveId};
}

const theLive = async (scene: Scene) => ({id: (await theComment(scene)).liveId});

export const liveSamples = [
  sample(lives.livesRoute, async scene => {
    await theLive(scene);
    return {};
  }),
  sample(lives.liveRoute, theLive),
  sample(lives.liveRemindersRoute),
  sample(lives.setLiveReminderRoute, async scene => ({...(await waiting(scene)), on: true})),
  sample(comments.liveCommentsRoute, theLive),
  sample(comments.postLiveCommentRoute, async scene => ({...(await theLive(scene)), text: 'chốt'})),
  ownedSample(comments.undoLiveCommentRoute, theComment),
  sample(lives.myLivesRoute),
  ownedSample(lives.createLiveRoute, ({product}) => ({
    title: 'Mở lò',
    pinnedProductIds: [product.id],
    aiReply: true,
  })),
  ownedSample(lives.myLiveRoute, waiting),
  ownedSample(lives.editLiveRoute, async scene => ({...(await waiting(scene)), title: 'Ra lò'})),
  ownedSample(lives.endLiveRoute, theLive),
  ownedSample(comments.hideLiveCommentRoute, theComment),
  ownedSample(comments.banLiveViewerRoute, theComment),
  sample(lives.operatorLivesRoute),
  sample(lives.stopLiveRoute, async scene => ({...(await theLive(scene)), reason: 'Hàng giả'})),
  sample(lives.mediaAuthRoute, async ({seller}) => publishRequestOf(await planned(seller, []))),
];
