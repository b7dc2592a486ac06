import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {DEMO_ORIGIN_CODE} from '../../dev/contracts/demoOriginCode';
import {demoPhones} from '../../dev/contracts/demoPhones';
import {pottery} from '../../dev/demo/factories/pottery';
import {riceMill} from '../../dev/demo/factories/riceMill';
import {seedDemo} from '../../dev/demo/seedDemo';
import {ownerOf, userWith} from '../../dev/demo/stage';
import {linesOf} from '../../dev/demo/trade';
import {createDatabase, databaseUrlFromEnvironment, dropDatabase} from '../../dev/server/postgres';
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from '../../dev/server/startDevServer';
import {storeInputSchema} from '../../models/stores';
import {DAY, formatDate, later} from '../../models/time';
import {sql} from '../../server/platform/database';
import {placeOrders} from '../../server/usecases/checkout/placeOrders';
import {quoteBasket} from '../../server/usecases/checkout/quoteBasket';
import type {Context} from '../../server/usecases/context';
import {applyImport} from '../../server/usecases/imports/startImport';
import {previewImport} from '../../server/usecases/imports/previewImport';
import {endLive} from '../../server/usecases/lives/endLive';
import {createLive} from '../../server/usecases/lives/planLive';
import {approveStore} from '../../server/usecases/operator/approveStore';
import {setOperator} from '../../server/usecases/operator/setOperator';
import {openStore} from '../../server/usecases/stores/openStore';
import {approveReturn} from '../../server/usecases/returns/answerReturn';
import {mapSheet, uploadSheet} from '../../server/usecases/sheets/previewSheet';
import {acceptOrder} from '../../server/usecases/shipping/acceptOrder';
import {storeInput} from '../support/samples';
import {choices, csvOf, kiotVietRows} from '../support/sheets';
import type {DemoIds, Visitor} from './screens';

const SEEDED = 'tanxuong_gallery';

export const phones: Record<Visitor, string | undefined> = {
  ...demoPhones,
  guest: undefined,
  seller: pottery.phone,
  applicant: riceMill.phone,
};

async function findIds({database}: Context) {
  const orderThat = (status: string) => sql`(
    SELECT id FROM theirs WHERE status = ${status} ORDER BY created_at DESC LIMIT 1)`;
  return database.one<DemoIds>(sql`
    WITH shop AS (SELECT s.id FROM stores s JOIN users u ON u.id = owner_id WHERE phone = ${phones.seller}),
      buyer AS (SELECT id FROM users WHERE phone = ${phones.buyer}),
      theirs AS (SELECT * FROM orders WHERE buyer_id = (TABLE buyer) AND store_id = (TABLE shop))
    SELECT (TABLE shop) AS store, (TABLE buyer) AS buyer, (TABLE buyer) AS customer,
      (SELECT id FROM addresses WHERE user_id = (TABLE buyer)) AS address,
      (SELECT id FROM ad_campaigns WHERE started_at IS NULL LIMIT 1) AS draft_ad,
      ${orderThat('pending')} AS new_order, ${orderThat('shipped')} AS shipped_order,
      ${orderThat('returned')} AS refunded_order, ${orderThat('delivered')} AS delivered_order,
      (SELECT id FROM orders WHERE store_id = (TABLE shop) AND status = 'confirmed' LIMIT 1) AS accepted_order,
      (SELECT product_id FROM order_lines WHERE order_id = ${orderThat('delivered')} LIMIT 1) AS delivered_product,
      (SELECT checkout_id FROM orders WHERE id = ${orderThat('pending')}) AS placed_checkout,
      (SELECT id FROM returns WHERE stage = 'with_seller') AS waiting_return,
      (SELECT id FROM returns WHERE stage = 'with_operator') AS disputed_return,
      (SELECT id FROM returns WHERE stage = 'refunded') AS refunded_return,
      (SELECT id FROM lives WHERE status = 'live') AS live_now,
      (SELECT id FROM lives WHERE status = 'scheduled') AS live_later,
      (SELECT id FROM chat_threads WHERE mode = 'human') AS handoff,
      lesson.*, post.*, bought.*
    FROM (SELECT l.id AS lesson, c.id AS course FROM lessons l JOIN courses c ON c.id = course_id
        ORDER BY c.position, l.position LIMIT 1) lesson,
      (SELECT parent_id AS post, group_id AS "group" FROM posts WHERE parent_id IS NOT NULL
        ORDER BY created_at LIMIT 1) post,
      (SELECT product_id AS product, variant_id AS variant FROM order_lines
        WHERE order_id = ${orderThat('pending')} ORDER BY position LIMIT 1) bought`);
}

/** Adds what the demo market lacks: an unpaid order, imports, statements and a stream that is over. */
async function prepare(server: DevServer, folder: string): Promise<DemoIds> {
  const {context} = server;
  const ids = await findIds(context);
  const buyer = await userWith(context, demoPhones.buyer);
  const seller = await ownerOf(context, ids.store);

  const items = await linesOf(context, {'Giày chạy bộ': 1});
  const basket = {addressId: ids.address, items, paymentMethod: 'bank'} as const;
  const {total: expectedTotal} = await quoteBasket(context, buyer, basket);
  const unpaid = await placeOrders(context, buyer, {
    ...basket,
    expectedTotal,
    notes: {},
    buyNow: true,
  });

  const file = join(folder, 'catalogue.csv');
  const faultyRow = ['Hàng hóa', 'Hàng dệt', 'SP000005', 'Khăn mặt', 'liên hệ', 0, 5];
  await writeFile(file, csvOf([...kiotVietRows, faultyRow]));
  const finished = await previewImport(context, seller, file, 'brief');
  const previewed = await previewImport(context, seller, file, 'brief');
  await applyImport(context, seller, finished.id, choices);

  const operator = await userWith(context, demoPhones.operator);
  const today = formatDate(context.clock.now());
  await writeFile(
    file,
    csvOf([
      ['Ngày giao dịch', 'Số tham chiếu', 'Nội dung', 'Ghi có', 'Ghi nợ'],
      [today, 'FT0000000011', 'chuyen tien mua binh gom', 450_000, null],
      [today, 'FT0000000012', 'Phi quan ly tai khoan', null, 22_000],
    ]),
  );
  const upload = () => uploadSheet(context, operator, file, {kind: 'bank', name: 'sao-ke.csv'});
  const [statement, mapped] = [await upload(), await upload()];
  await mapSheet(context, operator, mapped.id, {...mapped.mapping, dateOrder: 'dayFirst'});

  const plan = {title: 'Ra lò mẻ bình Tết', aiReply: true, pinnedProductIds: [ids.product]};
  const scheduledAt = later(context.clock.now(), DAY).toISOString();
  const over = await createLive(context, seller, {...plan, scheduledAt});
  await endLive(context, seller, over.id);
  // The pottery is on air, so this one cannot really have been.
  await context.database.run(sql`
    UPDATE lives SET started_at = ended_at - interval '42 minutes' WHERE id = ${over.id}`);
  await server.runDueJobs();

  return {
    ...ids,
    originCode: DEMO_ORIGIN_CODE,
    unpaidCheckout: unpaid.checkoutId,
    previewedImport: previewed.id,
    finishedImport: finished.id,
    liveOver: over.id,
    newStatement: statement.id,
    mappedStatement: mapped.id,
  };
}

async function openBareStore(context: Context) {
  await setOperator(context, demoPhones.operator, true);
  const owner = await userWith(context, pottery.phone);
  const {id} = await openStore(context, owner, storeInputSchema.parse(storeInput()));
  await approveStore(context, await userWith(context, demoPhones.operator), id, {reason: ''});
}

async function acceptForTheCounter({context}: DevServer, ids: DemoIds) {
  const seller = await ownerOf(context, ids.store);
  await acceptOrder(context, seller, ids.newOrder);
  await approveReturn(context, seller, ids.waitingReturn);
}

async function start(name: string, options: Partial<DevServerOptions>, template?: string) {
  const databaseUrl = databaseUrlFromEnvironment(`${SEEDED}_${name}`);
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl, template);
  const server = await startDevServer({databaseUrl, ...options});
  return {...server, close: () => server.close().then(() => dropDatabase(databaseUrl))};
}

/** Two copies of the demo market, and a market with nothing in it but a store. */
export async function openMarkets(pagesFolder: string, reseed: boolean) {
  const databaseUrl = databaseUrlFromEnvironment(SEEDED);
  if (reseed) {
    await dropDatabase(databaseUrl);
  }
  await (await startDevServer({databaseUrl, load: seedDemo})).close();
  const pages = {folder: pagesFolder};
  const [demo, unconnected, bare] = await Promise.all([
    start('demo', {pages, load: seedDemo}, SEEDED),
    start('unconnected', {pages, unconnected: true}, SEEDED),
    start('bare', {pages, load: openBareStore}),
  ]);
  const ids = await prepare(demo, pagesFolder);
  await acceptForTheCounter(unconnected, ids);
  return {
    urls: {demo: demo.url, unconnected: unconnected.url, bare: bare.url},
    ids,
    close: () => Promise.all([demo, unconnected, bare].map(market => market.close())),
  };
}
