import {factories} from '../../dev/demo/factories';
import type {DevServer} from '../../dev/server/startDevServer';
import {seeAdAsUserRoute} from '../../models/ads';
import {addToCartRoute} from '../../models/cart';
import {askRoute} from '../../models/chat';
import {decideDisputeRoute} from '../../models/disputes';
import {previewImportRoute} from '../../models/imports';
import {endLiveRoute, setLiveReminderRoute} from '../../models/lives';
import {readAllNotificationsRoute} from '../../models/notifications';
import {handBackRoute} from '../../models/operatorChats';
import {cancelOrderRoute, declineOrderRoute} from '../../models/orders';
import {checkOriginAsUserRoute} from '../../models/origin';
import {COMMISSION_WAIT_DAYS} from '../../models/referrals';
import {decideReportRoute} from '../../models/reports';
import {replyToReviewRoute, writeReviewRoute} from '../../models/reviews';
import {chooseHistoryRoute, noteViewRoute} from '../../models/suggestions';
import {answerRequestRoute} from '../../models/supportRequests';
import {DAY, HOUR} from '../../models/time';
import {uploadRoute} from '../../models/uploads';
import {sql} from '../../server/platform/database';
import {advertised} from '../support/ads';
import {handedOff} from '../support/chats';
import {askedForSupport, joined, posted, replied} from '../support/community';
import {join} from '../support/members';
import {type Buyer, lineOf, type Seller} from '../support/people';
import {takeReturnTo} from '../support/returnStages';
import {fromNewDevice, originCodeOf, reported} from '../support/reviews';
import {photoFile} from '../support/samples';
import {fileOf, kiotVietRows} from '../support/sheets';
import {commented, onAir, planned} from '../support/streams';
import {enterMarket} from './cast';

const UNTIL_SETTLED = (COMMISSION_WAIT_DAYS + 1) * DAY;
const byBank = {paymentMethod: 'bank'} as const;
const reason = 'Đã kiểm tra';

/**
 * One store's trade with ten buyers, through the real routes. `npm run bench -- routes` makes its
 * markets from copies of each chapter. The story ends at the present.
 */
export async function storyOn(server: DevServer) {
  await server.standIns.clock.advance(-UNTIL_SETTLED - HOUR);
  const market = await enterMarket(server);
  const {operator} = market;
  const products = [];
  const buyers: Buyer[] = [];
  let seller: Seller;

  async function store() {
    seller = await market.seller();
    await seller.saveBankAccount();
    await joined(seller);
  }

  async function catalogue() {
    const goods = factories.flatMap(({category, products: own}) =>
      own.map(({title, description, terms}) => ({title, description, category, ...terms})),
    );
    for (const terms of goods.slice(0, 50)) {
      const {url} = await seller.call(uploadRoute, {file: await photoFile()});
      const stock = products.length === 49 ? 2 : 900_000;
      products.push(await seller.list({...terms, images: [url], stock, weightGrams: 300}));
    }
  }

  async function people() {
    while (buyers.length < 10) {
      buyers.push(await market.buyer());
    }
    for (const buyer of buyers.slice(0, 3)) {
      await buyer.saveBankAccount();
      await joined(buyer);
      await buyer.call(addToCartRoute, lineOf(products[40]));
      await buyer.call(chooseHistoryRoute, {views: true});
      await buyer.call(noteViewRoute, {id: products[41].id});
    }
    await join(buyers[0]);
    await buyers[1].call(askRoute, {text: 'Xin chào'});
    await operator.call(handBackRoute, await handedOff(buyers[2]));
    await market.database.run(sql`
      INSERT INTO bench.busiest VALUES (${seller.phone}, ${buyers[0].phone}, ${products[0].id})`);
  }

  async function delivered(buyer: Buyer, product, terms?) {
    const order = await market.delivered(buyer, seller, product, 1, terms);
    await originCodeOf(market, order);
    if (order.paymentMethod === 'cod') {
      await market.reportParcel(order, 'cod_remitted');
    }
    return order;
  }

  async function returnAt(stage, buyer: Buyer, order) {
    const request = await buyer.requestReturn(order);
    return takeReturnTo(market, {buyer, seller, request}, stage);
  }

  async function paidShort(buyer: Buyer, product) {
    const order = await buyer.order(product, 1, byBank);
    await market.pay(buyer, order, {amount: 1000});
    return order;
  }

  async function settledOrders() {
    const [first, second] = buyers;
    for (const [n, buyer] of [...buyers, ...buyers.slice(2, 7)].entries()) {
      const paymentMethod = ['cod', 'bank', 'cod', 'ewallet', 'cod'][n % 5];
      const order = await delivered(buyer, products[n], {paymentMethod});
      if (n < 4) {
        const words = {id: order.id, variantId: order.items[0].variantId, stars: 5 - n};
        const {id} = await buyer.call(writeReviewRoute, {...words, text: 'Hàng tốt, gói kỹ'});
        await (n < 3 && seller.call(replyToReviewRoute, {id, text: 'Cảm ơn bạn'}));
        await buyer.call(checkOriginAsUserRoute, fromNewDevice(await originCodeOf(market, order)));
      }
    }
    await returnAt('refund_due', first, await delivered(first, products[15]));
    const {id} = await returnAt('with_operator', second, await delivered(second, products[16]));
    await operator.call(decideDisputeRoute, {id, reason, ruling: 'refund'});

    const {orders} = await first.checkOut(products.slice(17, 20).map(product => lineOf(product)));
    await first.call(cancelOrderRoute, {id: orders[0].id});
    const declined = await first.order(products[20], 1, byBank);
    await market.pay(first, declined);
    await seller.call(declineOrderRoute, {id: declined.id, reason});
    const [short] = await market.casesOf(await paidShort(first, products[21]));
    await market.resolve(short, 'refund');
  }

  async function settled() {
    const [first, second] = buyers;
    await settledOrders();
    await join(await market.newcomer(), first);
    await replied(second, await posted(first));
    await operator.call(answerRequestRoute, {
      id: (await askedForSupport(first)).id,
      answer: reason,
    });
    const {id} = await reported(market, 'product', products[22]);
    await operator.call(decideReportRoute, {id, outcome: 'dismissed', reason});
    await advertised(market, seller, products[0]);
    const live = await onAir(seller, [products[0]]);
    await commented(first, live);
    await seller.call(endLiveRoute, {id: live.id});

    await market.advance(UNTIL_SETTLED);
    await market.payOut();
    for (const person of [seller, ...buyers.slice(1)]) {
      await person.call(readAllNotificationsRoute);
    }
  }

  async function open() {
    const [first, second, third] = buyers;
    await first.order(products[0]);
    await third.order(products[1]);
    await third.startPayment(await third.order(products[2], 1, byBank));
    await seller.accept(await first.order(products[3]));
    await market.reportParcel(await seller.accept(await first.order(products[4])), 'picked_up');
    await market.delivered(first, seller, products[5]);
    await returnAt('with_seller', first, await delivered(first, products[6]));
    await returnAt('with_operator', second, await delivered(second, products[7]));
    await returnAt('refund_due', second, await delivered(second, products[8]));
    await paidShort(third, products[9]);

    const [newStore, newcomer] = [await market.seller(), await market.newcomer()];
    const product = await newStore.list();
    await newStore.call(previewImportRoute, fileOf(kiotVietRows));
    const ad = await advertised(market, newStore, product);
    await newcomer.call(seeAdAsUserRoute, {id: ad.id, tapped: true});
    const scheduledAt = new Date(Date.now() + 20 * DAY).toISOString();
    const live = await planned(newStore, [product], {scheduledAt});
    await newcomer.call(setLiveReminderRoute, {id: live.id, on: true});
    await handedOff(newcomer);
    await askedForSupport(newcomer);
    await reported(market, 'product', product);
    await market.pendingSeller();
    await market.advance(HOUR);
  }

  return {store, catalogue, people, settled, open};
}
