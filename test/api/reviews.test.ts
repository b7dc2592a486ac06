import {expect, test} from 'vitest';
import {notificationsRoute} from '../../models/notifications';
import {productRoute, productsRoute} from '../../models/products';
import {
  factoryReviewsRoute,
  orderReviewsRoute,
  productReviewsRoute,
  replyToReviewRoute,
  sellerReviewCountsRoute,
  sellerReviewsRoute,
  writeReviewRoute,
} from '../../models/reviews';
import {deleteProductRoute} from '../../models/sellerProducts';
import {factoryRoute} from '../../models/stores';
import {uploadRoute} from '../../models/uploads';
import {sql} from '../../server/platform/database';
import {changingNothing} from '../support/audits';
import {openMarket} from '../support/market';
import {collide, tally, times} from '../support/races';
import {reviewable, reviewed} from '../support/reviews';
import {photoFile} from '../support/samples';

const market = await openMarket();
const {guest} = market;

async function newSale() {
  const [buyer, seller] = await Promise.all([market.buyer(), market.seller()]);
  return {buyer, seller, product: await seller.list({stock: 20, variants: [{label: 'Men hồng'}]})};
}

test('a review is public with a short name and its photos, and both sides are told', async () => {
  const sale = await newSale();
  const {buyer, seller, product} = sale;
  await market.database.run(
    sql`UPDATE users SET display_name = 'Trần Thị Mai' WHERE id = ${buyer.id}`,
  );
  const {url} = await buyer.call(uploadRoute, {file: await photoFile()});
  const {id} = await reviewed(market, sale, {stars: 4, text: 'Đẹp', photos: [url]});
  expect(await seller.call(sellerReviewCountsRoute)).toEqual({unanswered: 1});
  await seller.call(replyToReviewRoute, {id, text: 'Cảm ơn'});

  const {items} = await guest.call(productReviewsRoute, {id: product.id});
  expect(items).toMatchObject([
    {author: 'Mai T.', label: 'Men hồng', stars: 4, text: 'Đẹp', reply: 'Cảm ơn'},
  ]);
  expect((await fetch(items[0].photos[0])).status).toBe(200);
  expect((await seller.call(notificationsRoute)).items[0].title).toBe('Có đánh giá 4 sao mới');
  expect((await buyer.call(notificationsRoute)).items[0].kind).toBe('review_answered');
  expect((await seller.call(sellerReviewsRoute, {filter: 'unanswered'})).items).toEqual([]);
});

test('only a received item can be reviewed, and a refusal changes nothing', async () => {
  const sale = await newSale();
  const {buyer, seller, product} = sale;
  const review = await reviewable(market, sale);
  const onItsWay = await seller.accept(await buyer.order(product));
  await market.reportParcel(onItsWay, 'out_for_delivery');
  const [mine, theirs] = await Promise.all(
    [buyer, seller].map(async one => (await one.call(uploadRoute, {file: await photoFile()})).url),
  );
  const neverBought = (await seller.list()).variants[0].id;

  await changingNothing(market, async () => {
    for (const [wrong, code] of [
      [{id: onItsWay.id}, 'not_received'],
      [{variantId: neverBought}, 'not_found'],
      ...[
        {stars: 0},
        {stars: 6},
        {stars: 4.5},
        {text: 'a'.repeat(1001)},
        {photos: Array(6).fill(mine)},
        {photos: [mine, theirs]},
      ].map(bad => [bad, 'invalid_input']),
    ]) {
      expect(await buyer.refusal(writeReviewRoute, {...review, ...wrong})).toMatchObject({code});
    }
  });
});

test('a buyer reviews a product once, from however many orders at a time', async () => {
  const sale = await newSale();
  const [first, second] = await times(2, () => reviewable(market, sale));
  const sends = [first, first, second].map(
    review => () => sale.buyer.send(writeReviewRoute, review),
  );
  expect(tally(await collide(market, 'reviews', sends))).toEqual({ok: 1, already_reviewed: 2});
  expect((await guest.call(productRoute, {id: sale.product.id})).rating.count).toBe(1);
  expect((await sale.buyer.call(orderReviewsRoute, {id: second.id})).reviews).toHaveLength(1);
});

test('of two replies at once, one stands', async () => {
  const sale = await newSale();
  const {id} = await reviewed(market, sale);
  const sends = ['Một', 'Hai'].map(text => () => sale.seller.send(replyToReviewRoute, {id, text}));
  expect(tally(await collide(market, 'reviews', sends))).toEqual({ok: 1, already_replied: 1});
});

test('reviews written at once all count, page by their filters and outlive the product', async () => {
  const {seller, product} = await newSale();
  const sends = await Promise.all(
    [5, 5, 3].map(async stars => {
      const buyer = await market.buyer();
      const photos =
        stars === 3 ? [(await buyer.call(uploadRoute, {file: await photoFile()})).url] : [];
      const review = {...(await reviewable(market, {buyer, seller, product})), stars, photos};
      return () => buyer.call(writeReviewRoute, review);
    }),
  );
  await collide(market, 'reviews', sends);

  const rating = {average: 4.3, count: 3, spread: [0, 0, 1, 0, 2]};
  const {id, storeId} = product;
  const starsUnder = async filter =>
    (await guest.everyItem(productReviewsRoute, {id, filter, limit: 1})).map(one => one.stars);
  expect((await guest.call(productsRoute, {storeId})).items).toMatchObject([{rating}]);
  expect(await Promise.all(['5', '4', 'photos'].map(starsUnder))).toEqual([[5, 5], [], [3]]);

  await seller.call(deleteProductRoute, {id});
  expect(await guest.refusal(productReviewsRoute, {id})).toMatchObject({status: 404});
  expect(await guest.call(factoryRoute, {id: storeId})).toMatchObject({rating});
  expect(await guest.everyItem(factoryReviewsRoute, {id: storeId, limit: 2})).toHaveLength(3);
});

test('among products that sell alike, search puts the better rated first', async () => {
  const {buyer, seller} = await newSale();
  const ids = [];
  for (const stars of [5, 3, 1]) {
    const product = await seller.list({title: 'Nón lá bài thơ'});
    await reviewed(market, {buyer, seller, product}, {stars});
    ids.push(product.id);
  }
  const found = await guest.everyItem(productsRoute, {q: 'nón lá', limit: 1});
  expect(found.map(product => product.id)).toEqual(ids);
});
