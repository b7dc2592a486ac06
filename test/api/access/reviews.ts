import {checkOriginAsUserRoute, checkOriginRoute, originPageRoute} from '../../../models/origin';
import * as reports from '../../../models/reports';
import * as reviews from '../../../models/reviews';
import {fromNewDevice, originCodeOf, reported, reviewable, reviewed} from '../../support/reviews';
import {ownedSample, sample, type Scene} from './scene';

const aCheck = async ({market, order}: Scene) => fromNewDevice(await originCodeOf(market, order));

export const reviewSamples = [
  sample(reviews.productReviewsRoute, async scene => ({
    id: (await reviewed(scene.market, scene)).productId,
  })),
  sample(reviews.factoryReviewsRoute, ({seller}) => ({id: seller.store.id})),
  ownedSample(reviews.orderReviewsRoute, ({order}) => ({id: order.id})),
  ownedSample(reviews.writeReviewRoute, scene => reviewable(scene.market, scene)),
  sample(reviews.sellerReviewsRoute),
  sample(reviews.sellerReviewCountsRoute),
  ownedSample(reviews.replyToReviewRoute, async scene => ({
    id: (await reviewed(scene.market, scene)).id,
    text: 'Cảm ơn bạn',
  })),
  sample(checkOriginRoute, aCheck),
  sample(checkOriginAsUserRoute, aCheck),
  sample(originPageRoute, async ({market, order}) => ({code: await originCodeOf(market, order)})),
  sample(reports.reportContentRoute, ({product}) => ({
    kind: 'product',
    subject: product.id,
    reason: 'counterfeit',
  })),
  sample(reports.reportCodeRoute, () => ({code: 'AAAABBBBCCCC', reason: 'counterfeit'})),
  sample(reports.reportsRoute),
  sample(reports.decideReportRoute, async ({market, product}) => ({
    id: (await reported(market, 'product', product)).id,
    outcome: 'dismissed',
    reason: 'Không vi phạm',
  })),
];
