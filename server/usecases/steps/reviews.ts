import {type Review, shortName} from '../../../models/reviews';
import type {Transaction} from '../../platform/database';
import {countProductStars} from '../../records/products';
import type {ReviewRow} from '../../records/reviews';
import {indexRating} from '../../records/searchEntries';
import {countStoreStars} from '../../records/stores';
import type {Context} from '../context';
import {pictureUrl} from './pictures';

export function showReview(context: Context, row: ReviewRow): Review {
  const {id, productId, title, label, stars, text, reply, repliedAt, shown, createdAt} = row;
  const author = shortName(row.author);
  const photos = shown ? row.photos.map(photo => pictureUrl(context, photo)) : [];
  return {
    id,
    productId,
    title,
    label,
    author,
    stars,
    text,
    photos,
    reply,
    repliedAt,
    shown,
    createdAt,
  };
}

/** Call it whenever a review appears or is taken down. */
export function recountStars(tx: Transaction, {storeId, productId, stars, shown}: ReviewRow): void {
  const change = shown ? 1 : -1;
  countStoreStars(tx, storeId, stars, change);
  countProductStars(tx, productId, stars, change);
  indexRating(tx, productId);
}
