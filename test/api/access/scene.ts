import type {Route} from '../../../models/route';
import {uploadRoute} from '../../../models/uploads';
import type {Args} from '../../support/Client';
import type {Market} from '../../support/market';
import {Partner} from '../../support/Partner';
import {photoFile} from '../../support/samples';

/** Things that belong to one buyer and one seller. */
export async function setScene(market: Market) {
  const [buyer, seller] = await Promise.all([market.buyer(), market.seller()]);
  const {url: picture} = await seller.call(uploadRoute, {file: await photoFile()});
  const product = await seller.list({images: [picture]});
  return {market, buyer, seller, product, order: await buyer.order(product)};
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
type ArgsIn<R extends Route> = (scene: Scene) => Args<R> | Promise<Args<R>>;

/** A call that succeeds for the scene's buyer, seller or operator, whichever the route is for. */
export interface Sample {
  route: Route;
  args: ArgsIn<Route>;
  /** It names something of the caller's, which anyone else is told does not exist. */
  owned: boolean;
  /** It is open to whoever has the signature in its link. */
  linked?: true;
}

/** Gives each sample a scene of its own, except reads that use nothing in it, which share one. */
export async function scenesIn(market: Market) {
  const shared = await setScene(market);
  return async ({route, args}: Sample) =>
    route.method === 'GET' && args.length === 0 ? shared : setScene(market);
}

export function sample<R extends Route>(route: R, args?: ArgsIn<R>): Sample {
  return {route, args: args ?? (() => ({})), owned: false};
}

export function ownedSample<R extends Route>(route: R, args: ArgsIn<R>): Sample {
  return {route, args, owned: true};
}

export function linkedSample<R extends Route>(route: R, args: ArgsIn<R>): Sample {
  return {route, args, owned: true, linked: true};
}

export function queryOf(link: string) {
  return Object.fromEntries(new URL(link).searchParams);
}

export function rightfulCaller({market, buyer, seller}: Scene, {access}: Route) {
  const {guest, operator} = market;
  return {guest, buyer, seller, operator, partner: new Partner(market)}[access];
}

export function nameOf({method, path}: Route) {
  return `${method} ${path}`;
}
