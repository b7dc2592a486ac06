import {randomUUID} from 'node:crypto';
import type {User} from '../../../models/accounts';
import {createServer} from './handlers';
import {addUser} from './handlers/accounts';
import {addProduct, addStore, inHanoi} from './handlers/catalogue';

/** A buyer with an address, and a store that sells five teapots at 100.000 ₫. */
export function openShop(buyer: Partial<User> = {}) {
  const server = createServer();
  const user = addUser(server, buyer);
  const store = addStore(server);
  const product = addProduct(server, store);
  server.db.addresses.push({...inHanoi, id: randomUUID(), userId: user.id, isDefault: true});
  return {server, user, store, product, teapot: product.variants[0]};
}
