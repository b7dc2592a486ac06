import {randomUUID} from 'node:crypto';
import type {Product} from '../../../../models/products';
import {found} from '../../../../models/refusals';
import {reportCodeRoute, reportContentRoute} from '../../../../models/reports';
import * as reviews from '../../../../models/reviews';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';

export function addReview(
  {db}: MemoryServer,
  product: Product,
  fields: Partial<reviews.Review> = {},
) {
  const review: reviews.Review = {
    id: randomUUID(),
    productId: product.id,
    title: product.title,
    label: '',
    author: '',
    stars: 5,
    text: '',
    photos: [],
    reply: null,
    repliedAt: null,
    shown: true,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  db.reviews.unshift(review);
  return review;
}

export function serveReviews(server: MemoryServer) {
  const {db} = server;
  const list = ({query}) => {
    const matches = db.reviews.filter(
      ({stars, photos, reply}) =>
        ({all: true, photos: photos.length > 0, unanswered: !reply, [stars]: true})[query.filter],
    );
    return {...page(matches, query), rating: db.products[0]?.rating ?? null};
  };
  server.on(reviews.productReviewsRoute, list);
  server.on(reviews.sellerReviewsRoute, list);
  server.on(reviews.orderReviewsRoute, () => ({reviews: db.reviews}));
  server.on(reviews.sellerReviewCountsRoute, () => ({
    unanswered: db.reviews.filter(({reply}) => !reply).length,
  }));
  server.on(reviews.writeReviewRoute, ({body: {variantId, ...written}}) =>
    addReview(
      server,
      found(db.products.find(({variants}) => variants[0].id === variantId)),
      written,
    ),
  );
  server.on(reviews.replyToReviewRoute, ({params, body}) =>
    Object.assign(found(db.reviews.find(({id}) => id === params.id)), {
      reply: body.text,
      repliedAt: new Date().toISOString(),
    }),
  );
  server.on(reportContentRoute, () => ({}));
  server.on(reportCodeRoute, () => ({}));
}
