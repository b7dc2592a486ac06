import assert from 'node:assert/strict';
import type {DevServer} from '../../dev/server/startDevServer';
import {customerSheetLinkRoute} from '../../models/customers';
import {catalogueLinkRoute} from '../../models/imports';
import {suspendStoreRoute} from '../../models/operator';
import {deleteAddressRoute} from '../../models/places';
import {exportLinkRoute, exportRoute, signOutDeviceRoute} from '../../models/security';
import {deleteProductRoute, editProductRoute, editVariantRoute} from '../../models/sellerProducts';
import {restockOrderRoute} from '../../models/shipping';
import {openStoreRoute} from '../../models/stores';
import {samples} from '../api/access';
import {nameOf, rightfulCaller, type Scene, setScene} from '../api/access/scene';
import {enterMarket, findBusiest} from './cast';

/** By what is new in the scene. The rest is the market's busiest. */
const casts = ['busiest', 'new buyer', 'new buyer and product', 'all new'];

/** These would spoil the busiest for the routes that follow. */
const firstCasts = new Map(
  [
    [openStoreRoute, deleteAddressRoute, signOutDeviceRoute, exportRoute, restockOrderRoute],
    [deleteProductRoute, editProductRoute, editVariantRoute],
    [suspendStoreRoute],
  ].flatMap((routes, index) => routes.map(route => [nameOf(route), index + 1])),
);

/** Plays the samples of test/api/access on a market that `npm run bench -- routes` has grown. */
export async function rehearseOn(server: DevServer) {
  const market = await enterMarket(server);
  const busiest = await findBusiest(market);
  const castOf = new Map(firstCasts);

  async function sceneWith(cast: number): Promise<Scene> {
    if (casts[cast] === 'all new') {
      return setScene(market);
    }
    const {seller} = busiest;
    const buyer = cast > 0 ? await market.buyer() : busiest.buyer;
    const product =
      cast > 1 ? await seller.list({images: busiest.product.images}) : busiest.product;
    return {market, seller, buyer, product, order: await buyer.order(product)};
  }

  /** A route that refuses the busiest, as a second review would be refused, moves to the next cast. */
  async function play<T>(name: string, act: (send, cast: string) => Promise<T>): Promise<T> {
    const {route, args} = samples.find(one => nameOf(one.route) === name) ?? {};
    if (!route) {
      throw new Error(`${name} has no sample in test/api/access`);
    }
    const cast = castOf.get(name) ?? 0;
    try {
      const scene = await sceneWith(cast);
      const sent = await args(scene);
      const caller = rightfulCaller(scene, route);
      return await act(query => caller.call(route, {...sent, ...query}), casts[cast]);
    } catch (error) {
      if (cast === casts.length - 1 || !/ got 4\d\d /.test(error.message)) {
        throw error;
      }
      castOf.set(name, cast + 1);
      return play(name, act);
    }
  }

  /** The samples of these download from a new account. */
  const downloads = [exportLinkRoute, catalogueLinkRoute, customerSheetLinkRoute].map(route => ({
    name: `The file of ${nameOf(route)}`,
    async download() {
      const response = await fetch((await busiest.seller.call(route)).url);
      assert.equal(response.status, 200);
      await response.body.pipeTo(new WritableStream());
    },
  }));

  return {play, downloads};
}
