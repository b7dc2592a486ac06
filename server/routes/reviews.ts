import {
  factoryReviewsRoute,
  orderReviewsRoute,
  productReviewsRoute,
  replyToReviewRoute,
  sellerReviewCountsRoute,
  sellerReviewsRoute,
  writeReviewRoute,
} from '../../models/reviews';
import {countUnanswered} from '../records/reviews';
import {listOrderReviews, listReviews} from '../usecases/reviews/listReviews';
import {replyToReview} from '../usecases/reviews/replyToReview';
import {writeReview} from '../usecases/reviews/writeReview';
import {serve} from './endpoint';

export const reviewEndpoints = [
  serve(productReviewsRoute, ({context, params, query}) =>
    listReviews(context, {productId: params.id}, query, 'anyone'),
  ),
  serve(factoryReviewsRoute, ({context, params, query}) =>
    listReviews(context, {storeId: params.id}, query, 'anyone'),
  ),
  serve(orderReviewsRoute, ({context, caller, params}) =>
    listOrderReviews(context, caller, params.id),
  ),
  serve(writeReviewRoute, ({context, caller, params, body}) =>
    writeReview(context, caller, params.id, body),
  ),
  serve(sellerReviewsRoute, ({context, caller, query}) =>
    listReviews(context, {storeId: caller.storeId}, query, 'owner'),
  ),
  serve(sellerReviewCountsRoute, ({context, caller}) =>
    countUnanswered(context.database, caller.storeId),
  ),
  serve(replyToReviewRoute, ({context, caller, params, body}) =>
    replyToReview(context, caller, params.id, body.text),
  ),
];
