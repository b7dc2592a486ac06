import {execa} from 'execa';
import {afterAll} from 'vitest';
import {openProduction, type Production} from '../../dev/production/openProduction';
import {approveStoreRoute} from '../../models/operator';
import {addAddressRoute} from '../../models/places';
import {openStoreRoute} from '../../models/stores';
import {uploadRoute} from '../../models/uploads';
import {Person} from './Client';
import {Buyer, Seller} from './people';
import {inSaigon, newPhone, photoFile, storeInput} from './samples';

/** Await it at the top of a test file. */
export async function openProductionOn(databaseUrl: string, standInsDatabaseUrl?: string) {
  const production = await openProduction({databaseUrl, standInsDatabaseUrl});
  afterAll(production.close);
  return production;
}

/** Runs lines as an operator's shell would, with these settings and no others. */
export function shellWith(settings: Record<string, string>, cwd?: string) {
  const {PATH, HOME, PGPASSWORD} = process.env;
  const env = {PATH, HOME, PGPASSWORD, npm_config_update_notifier: 'false', ...settings};
  return (lines: string) =>
    execa('bash', ['-euc', lines], {cwd, env, extendEnv: false, all: true, reject: false});
}

/** From an empty market to an order of a product with a picture, as real people would get there. */
export async function firstOrder(production: Production, cwd?: string) {
  const {url, settings, signIn} = production;
  const operator = new Person(url, await signIn(newPhone()));
  await shellWith(settings, cwd)(`npm run operator -- add ${operator.phone}`);

  const seller = new Seller(url, await signIn(newPhone()));
  const {id} = await seller.call(openStoreRoute, storeInput());
  seller.store = await operator.call(approveStoreRoute, {id});
  const picture = await seller.call(uploadRoute, {file: await photoFile()});
  const product = await seller.list({images: [picture.url]});

  const buyer = new Buyer(url, await signIn(newPhone()));
  buyer.address = await buyer.call(addAddressRoute, inSaigon);
  return {seller, buyer, product, order: await buyer.order(product)};
}

export async function bytesAt(url: string) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`${url} got ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}
