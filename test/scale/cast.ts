import {testSignInRoute} from '../../dev/contracts/logins';
import type {DevServer} from '../../dev/server/startDevServer';
import {addressesRoute} from '../../models/places';
import {myProductRoute} from '../../models/sellerProducts';
import {myStoreRoute} from '../../models/stores';
import {sql} from '../../server/platform/database';
import {type Market, marketAt} from '../support/market';
import {Buyer, Seller} from '../support/people';

const PREFIX = '+8496';

/** Its newcomers have phones that no earlier run on this database has used. */
export async function enterMarket(server: DevServer) {
  let {last} = await server.context.database.one<{last: number}>(sql`
    SELECT coalesce(substr(max(phone), ${PREFIX.length + 1})::integer, 0) AS last
    FROM users WHERE starts_with(phone, ${PREFIX})`);
  return (await marketAt(server, () => PREFIX + String(++last).padStart(7, '0'))) as Market;
}

/** The store, the product and the buyer that the story began with, and that have the most. */
export async function findBusiest({url, guest, database}: Market) {
  const first = await database.one<Record<'seller' | 'buyer' | 'product', string>>(sql`
    SELECT * FROM bench.busiest`);
  const seller = new Seller(url, await guest.call(testSignInRoute, {phone: first.seller}));
  const buyer = new Buyer(url, await guest.call(testSignInRoute, {phone: first.buyer}));
  seller.store = await seller.call(myStoreRoute);
  [buyer.address] = (await buyer.call(addressesRoute)).items;
  return {seller, buyer, product: await seller.call(myProductRoute, {id: first.product})};
}
