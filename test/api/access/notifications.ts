import {confirmEmailRoute, removeEmailRoute, requestEmailCodeRoute} from '../../../models/accounts';
import * as inbox from '../../../models/notifications';
import {ownedSample, sample} from './scene';

export const notificationSamples = [
  sample(inbox.notificationsRoute),
  sample(inbox.unreadRoute),
  sample(inbox.readAllNotificationsRoute),
  ownedSample(inbox.readNotificationRoute, async ({buyer, seller, order}) => {
    await seller.accept(order);
    return {id: (await buyer.call(inbox.notificationsRoute)).items[0].id};
  }),
  sample(requestEmailCodeRoute, ({buyer}) => ({email: `${buyer.id}@mail.example`})),
  sample(confirmEmailRoute, async ({market, buyer}) => {
    const email = `${buyer.id}@mail.example`;
    await buyer.call(requestEmailCodeRoute, {email});
    return {email, code: market.standIns.mail.letters[0].text.match(/\d{6}/)[0]};
  }),
  sample(removeEmailRoute),
];
