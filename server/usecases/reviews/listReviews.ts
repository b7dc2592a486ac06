import type {User} from '../../../models/accounts';
import type {PageQuery} from '../../../models/paging';
import {found, Refusal} from '../../../models/refusals';
import type {Review, ReviewPage, SellerReviewFilter} from '../../../models/reviews';
import {mapPage, newestFirst} from '../../platform/cursors';
import {findOrder} from '../../records/orderViews';
import {findRating, readReviews, readReviewsBy, type Reviewed} from '../../records/reviews';
import type {Context} from '../context';
import {asBuyer, ownedBy} from '../steps/parties';
import {showReview} from '../steps/reviews';

export async function listReviews(
  context: Context,
  of: Reviewed,
  query: PageQuery & {filter: SellerReviewFilter},
  reader: 'anyone' | 'owner',
): Promise<ReviewPage> {
  const {rating, isPublic} = found(await findRating(context.database, of));
  if (!isPublic && reader !== 'owner') {
    throw new Refusal('not_found');
  }
  const page = await newestFirst(query, (before, take) =>
    readReviews(context.database, of, query.filter, before, take),
  );
  return {...mapPage(page, row => showReview(context, row)), rating};
}

export async function listOrderReviews(
  context: Context,
  buyer: User,
  orderId: string,
): Promise<{reviews: Review[]}> {
  const {items: lines} = ownedBy(asBuyer(buyer), await findOrder(context.database, orderId));
  const productIds = lines.map(line => line.productId);
  const rows = await readReviewsBy(context.database, buyer.id, productIds);
  return {reviews: rows.map(row => showReview(context, row))};
}
