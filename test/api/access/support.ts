import * as chat from '../../../models/chat';
import * as inbox from '../../../models/operatorChats';
import {handedOff} from '../../support/chats';
import {ownedSample, sample, type Scene} from './scene';

const theThread = async ({buyer}: Scene) => ({id: (await handedOff(buyer)).id});

export const supportSamples = [
  ownedSample(chat.askRoute, async scene => ({
    threadId: (await theThread(scene)).id,
    text: 'Xin chào',
  })),
  sample(chat.chatHistoryRoute, async ({buyer}) => {
    await handedOff(buyer, buyer.phone);
    return {};
  }),
  sample(chat.chatModeRoute, () => ({mode: 'human'})),
  sample(chat.chatSeenRoute, () => ({position: 0})),
  sample(inbox.handoffsRoute),
  sample(inbox.handoffHistoryRoute, theThread),
  sample(inbox.handoffOrdersRoute, theThread),
  sample(inbox.handoffOrderRoute, async scene => ({
    ...(await theThread(scene)),
    orderId: scene.order.id,
  })),
  sample(inbox.answerHandoffRoute, async scene => ({
    ...(await theThread(scene)),
    text: 'Chào bạn',
  })),
  sample(inbox.handBackRoute, ({buyer}) => handedOff(buyer)),
];
