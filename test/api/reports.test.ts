import {expect, test} from 'vitest';
import {notificationsRoute} from '../../models/notifications';
import {auditLogRoute} from '../../models/operator';
import {queuesRoute} from '../../models/operatorMoney';
import {productRoute, productsRoute} from '../../models/products';
import {decideReportRoute, reportCodeRoute, reportContentRoute} from '../../models/reports';
import {productReviewsRoute, writeReviewRoute} from '../../models/reviews';
import {editProductRoute} from '../../models/sellerProducts';
import {factoryRoute} from '../../models/stores';
import {HOUR} from '../../models/time';
import {uploadRoute} from '../../models/uploads';
import {openMarket} from '../support/market';
import {collide, tally, times} from '../support/races';
import {originCodeOf, reported, reviewable, reviewed} from '../support/reviews';
import {photoFile} from '../support/samples';

const market = await openMarket({
  limits: {requestsPerMinute: 9999, codesPerHour: 99, reportsPerHour: 3, messagesPerMinute: 99},
});
const {guest, operator} = market;
const reason = 'Sai sự thật';

async function newSale() {
  const [buyer, seller] = await Promise.all([market.buyer(), market.seller()]);
  return {buyer, seller, product: await seller.list()};
}

test('complaints about one thing are one report, and dismissing it changes nothing else', async () => {
  const {seller, buyer, product} = await newSale();
  await times(2, () =>
    buyer.call(reportContentRoute, {kind: 'product', subject: product.id, reason: 'resold'}),
  );
  const {id, reporters, complaints, authorId} = await reported(market, 'product', product);
  expect(authorId).toBe(seller.id);
  expect([reporters, complaints.length, (await operator.call(queuesRoute)).reports]).toEqual([
    2, 2, 1,
  ]);

  await operator.call(decideReportRoute, {id, outcome: 'dismissed', reason});
  expect((await operator.call(queuesRoute)).reports).toBe(0);
  expect(await guest.call(productRoute, {id: product.id})).toMatchObject(product);
});

test('a review that two operators take down leaves lists, totals and its photos once, until restored', async () => {
  const sale = await newSale();
  const {buyer, product} = sale;
  const {url} = await buyer.call(uploadRoute, {file: await photoFile()});
  const review = await reviewed(market, sale, {stars: 1, photos: [url]});
  await reviewed(market, {...sale, buyer: await market.buyer()});
  const {id, exhibit, authorId} = await reported(market, 'review', review);
  expect(authorId).toBe(buyer.id);
  const seen = async () => [
    (await guest.call(productReviewsRoute, {id: product.id})).items.length,
    (await guest.call(productRoute, {id: product.id})).rating.average,
    (await guest.call(factoryRoute, {id: product.storeId})).rating.count,
    (await fetch(review.photos[0])).status,
  ];

  const takeDown = () => operator.send(decideReportRoute, {id, outcome: 'taken_down', reason});
  expect(tally(await collide(market, 'reports', [takeDown, takeDown]))).toEqual({
    ok: 1,
    report_moved_on: 1,
  });
  expect(await seen()).toEqual([1, 5, 1, 404]);
  expect((await fetch(exhibit.pictures[0])).status).toBe(200);
  expect((await buyer.call(notificationsRoute)).items[0].body).toContain(reason);
  expect(await buyer.refusal(writeReviewRoute, await reviewable(market, sale))).toMatchObject({
    code: 'already_reviewed',
  });

  await operator.call(decideReportRoute, {id, outcome: 'restored', reason});
  expect(await seen()).toEqual([2, 3, 2, 200]);
});

test('a product that is taken down stays off sale, whatever its seller edits, until restored', async () => {
  const {seller, product} = await newSale();
  const publish = {id: product.id, title: 'Tên khác', status: 'active'} as const;
  const {id} = await reported(market, 'product', product);
  await seller.call(editProductRoute, publish);
  await operator.call(decideReportRoute, {id, outcome: 'taken_down', reason});

  expect((await guest.call(productsRoute, {storeId: product.storeId})).items).toEqual([]);
  expect(await guest.refusal(productRoute, {id: product.id})).toMatchObject({status: 404});
  expect((await seller.refusal(editProductRoute, publish)).message).toContain(reason);
  expect((await seller.call(notificationsRoute)).items[0].body).toContain(reason);
  expect((await operator.call(auditLogRoute)).items[0]).toMatchObject({
    action: 'report_taken_down',
    subject: product.title,
    note: reason,
  });

  await operator.call(decideReportRoute, {id, outcome: 'restored', reason});
  expect(await seller.call(editProductRoute, publish)).toMatchObject({
    status: 'active',
    takenDownFor: null,
  });
});

test('a reason must fit its subject, "other" needs words, and a real code cannot be reported', async () => {
  const {buyer, product} = await newSale();
  const refused = async given =>
    Object.keys(
      (
        await buyer.refusal(reportContentRoute, {
          kind: 'product',
          subject: product.id,
          reason: given,
        })
      ).fields,
    );
  expect([await refused('spam'), await refused('other')]).toEqual([['reason'], ['note']]);
  const code = await originCodeOf(market, await buyer.order(product));
  expect(await guest.refusal(reportCodeRoute, {code, reason: 'counterfeit'})).toMatchObject({
    code: 'origin_code_is_real',
  });
});

test('a guest can report only so many codes an hour, even all at once', async () => {
  const report = (at: number) =>
    guest.send(reportCodeRoute, {code: `AAAABBBBCCC${at}`, reason: 'counterfeit'});
  expect(tally(await times(6, report))).toEqual({ok: 3, too_many_reports: 3});
  await market.advance(HOUR);
  expect((await report(7)).status).toBe(200);
});
