import {sql} from '../../server/platform/database';
import type {Context} from '../../server/usecases/context';
import {seedAds} from './seedAds';
import {seedBuyers} from './seedBuyers';
import {seedCommunity} from './seedCommunity';
import {seedCustomers} from './seedCustomers';
import {seedFactories} from './seedFactories';
import {seedLives} from './seedLives';
import {seedMemberships} from './seedMemberships';
import {seedOrders} from './seedOrders';
import {seedPriceList} from './seedPriceList';
import {seedReturns} from './seedReturns';
import {seedReviews} from './seedReviews';
import {seedSales} from './seedSales';
import {readdressVideo, seedVideoLesson} from './seedVideoLesson';
import {seedSupport} from './seedSupport';
import {type Ago, stageIn} from './stage';

const seeds: Record<string, (ago: Ago) => Promise<void>> = {
  factories: seedFactories,
  buyers: seedBuyers,
  memberships: seedMemberships,
  customers: seedCustomers,
  sales: seedSales,
  returns: seedReturns,
  reviews: seedReviews,
  lessons: seedVideoLesson,
  community: seedCommunity,
  ads: seedAds,
  orders: seedOrders,
  support: seedSupport,
  lives: seedLives,
  'price list': seedPriceList,
};

/** Runs each seed once in a database's life. One that is interrupted leaves nothing behind. */
export async function seedDemo(context: Context): Promise<void> {
  await context.transaction(async tx => {
    tx.send(sql`SET LOCAL idle_in_transaction_session_timeout = 0`); // Drawing takes a while.
    readdressVideo(tx, context);
    for (const [name, seed] of Object.entries(seeds)) {
      if (await tx.run(sql`INSERT INTO dev.seeds VALUES (${name}) ON CONFLICT DO NOTHING`)) {
        console.log(`Adding demo ${name}…`);
        await seed(stageIn(tx, context));
      }
    }
  });
}
