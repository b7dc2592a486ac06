import {found} from '../../models/refusals';
import {addDays, DAY, HOUR, vietnamDay} from '../../models/time';
import {builtInDrafts} from '../../server/language/adCopy';
import {sql} from '../../server/platform/database';
import {findProductOnSale} from '../../server/records/productViews';
import {saveCampaign} from '../../server/usecases/ads/changeCampaign';
import {noteSighting} from '../../server/usecases/ads/showAds';
import type {Context} from '../../server/usecases/context';
import {showProduct} from '../../server/usecases/steps/showProducts';
import {demoCustomer, sellTo} from './seedCustomers';
import type {Ago} from './stage';
import {linesOf} from './trade';

interface Terms {
  days: number;
  /** One in eight of them taps. With none, it is a draft. */
  viewers: number;
}

async function advertise(context: Context, title: string, {days, viewers}: Terms): Promise<string> {
  const {database, clock} = context;
  const [line] = await linesOf(context, {[title]: 1});
  const {productId} = await database.one<{productId: string}>(sql`
    SELECT product_id FROM variants WHERE id = ${line?.variantId}`);
  const product = showProduct(context, found(await findProductOnSale(database, productId)));
  const startsAt = vietnamDay(clock.now());
  const {id} = await saveCampaign(context, product.storeId, {
    productId,
    copy: found(builtInDrafts(product, 'vi').at(-3)),
    budgetVnd: 50_000,
    startsAt,
    endsAt: addDays(startsAt, days - 1),
    status: viewers > 0 ? 'running' : 'draft',
  });
  for (let guest = 0; guest < viewers; guest++) {
    await noteSighting(context, `guest ${guest}`, {campaignId: id, tapped: guest % 8 === 0});
  }
  return id;
}

export async function seedAds(ago: Ago): Promise<void> {
  await advertise(ago(20 * DAY), 'Chậu đất nung', {days: 7, viewers: 26});
  await advertise(ago(DAY), 'Bình gốm', {days: 14, viewers: 0});
  await advertise(ago(DAY), 'Cà phê Robusta', {days: 30, viewers: 9});
  await advertise(ago(DAY), 'Giày chạy bộ', {days: 30, viewers: 7});

  const campaignId = await advertise(ago(5 * DAY), 'Ấm trà', {days: 30, viewers: 57});
  const buyer = await demoCustomer(ago(0), 0);
  await noteSighting(ago(73 * HOUR), 'buyer', {campaignId, userId: buyer.id, tapped: true});
  await sellTo(ago, 72 * HOUR, buyer, {'Ấm trà': 3});
}
