import {demoPriceList} from '../../../dev/demo/seedPriceList';
import * as desk from '../../../models/operatorShipping';
import {counterRoute, priceListRoute, savePriceListRoute} from '../../../models/priceList';
import * as shipping from '../../../models/shipping';
import {approveReturnRoute} from '../../../models/sellerReturns';
import {vietnamDay} from '../../../models/time';
import {carrierWebhookRoute} from '../../../models/webhooks';
import {sql} from '../../../server/platform/database';
import {newTrackingCode, statusSheet} from '../../support/counter';
import {ago} from '../../support/moments';
import {previewSheet} from '../../support/sheetUploads';
import {linkedSample, ownedSample, queryOf, sample, type Scene} from './scene';

const accepted = async ({buyer, seller, product}: Scene) =>
  seller.accept(await buyer.order(product));
const oneAccepted = async (scene: Scene) => ({id: (await accepted(scene)).id});
const allAccepted = async (scene: Scene) => ({ids: [(await accepted(scene)).id]});

export const shippingSamples = [
  ownedSample(shipping.acceptOrdersRoute, ({order}) => ({ids: [order.id]})),
  ownedSample(shipping.handOverRoute, oneAccepted),
  ownedSample(shipping.handOverOrdersRoute, allAccepted),
  ownedSample(shipping.labelRoute, oneAccepted),
  ownedSample(shipping.labelLinkRoute, allAccepted),
  linkedSample(shipping.linkedLabelsRoute, async scene =>
    queryOf((await scene.seller.call(shipping.labelLinkRoute, await allAccepted(scene))).url),
  ),
  ownedSample(shipping.restockOrderRoute, async scene => {
    const order = await accepted(scene);
    await scene.market.reportParcel(order, 'returned_to_sender');
    return {id: order.id, restock: true};
  }),
  ownedSample(shipping.handInOrderRoute, async scene => {
    const {id, trackingCode} = await accepted(scene);
    return {id, trackingCode};
  }),
  ownedSample(shipping.handInReturnRoute, async ({market, buyer, seller, product}) => {
    const order = await market.delivered(buyer, seller, product);
    const {id} = await buyer.requestReturn(order);
    return {id, trackingCode: (await seller.call(approveReturnRoute, {id})).trackingCode};
  }),
  sample(counterRoute),
  sample(priceListRoute),
  sample(savePriceListRoute, async ({market}) => ({
    list: demoPriceList,
    version: (await market.operator.call(priceListRoute)).saved?.version ?? 0,
  })),
  sample(desk.carrierWordsRoute),
  sample(desk.saveCarrierWordsRoute, () => ({
    words: [{word: 'Đã giao', step: 'delivered' as const}],
  })),
  sample(desk.unknownWordsRoute, async ({market}) => ({
    id: (await previewSheet(market, 'parcel_statuses', statusSheet([]))).id,
  })),
  sample(desk.recordParcelEventRoute, async scene => ({
    trackingCode: (await accepted(scene)).trackingCode,
    code: 'in_transit' as const,
    day: vietnamDay(ago(scene.market, 0)),
    note: 'Đã tra cứu',
  })),
  sample(desk.correctTrackingCodeRoute, async scene => {
    const {id, trackingCode} = await accepted(scene);
    await scene.market.database.run(sql`UPDATE shipments SET at_counter = true WHERE id = ${id}`);
    return {mistyped: trackingCode, trackingCode: newTrackingCode(), note: 'Đã tra cứu'};
  }),
  sample(carrierWebhookRoute, async scene => ({
    eventId: 'e-1',
    trackingCode: (await accepted(scene)).trackingCode,
    code: 'in_transit',
    note: 'Kho Thủ Đức',
    at: ago(scene.market, 0),
  })),
];
