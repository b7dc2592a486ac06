import type {User} from '../../../../models/accounts';
import {found} from '../../../../models/refusals';
import {editStoreRoute, myStoreRoute, openStoreRoute, type Store} from '../../../../models/stores';
import {uploadRoute} from '../../../../models/uploads';
import type {MemoryServer} from '../MemoryServer';
import {addUser} from './accounts';
import {addStore} from './catalogue';
import {resolvePlace} from './places';

export const awaitingReview = {status: 'pending', statusReason: null, verifiedAt: null} as const;

export function storeOf({db}: MemoryServer, owner: User) {
  return found(db.stores.find(store => store.ownerId === owner.id));
}

export function addSeller(server: MemoryServer, fields: Partial<Store> = {}) {
  const user = addUser(server, {roles: ['buyer', 'seller']});
  return {user, store: addStore(server, {ownerId: user.id, ...fields})};
}

export function serveStores(server: MemoryServer) {
  let uploads = 0;
  server.on(uploadRoute, () => ({url: `https://market.test/pictures/${++uploads}`}));

  server.on(myStoreRoute, ({user}) => storeOf(server, user));

  server.on(openStoreRoute, ({user, body}) => {
    user.roles = [...user.roles, 'seller'];
    return addStore(server, {
      ...body,
      ...awaitingReview,
      ownerId: user.id,
      pickup: resolvePlace(body.pickup),
    });
  });

  server.on(editStoreRoute, ({user, body}) => {
    const store = storeOf(server, user);
    const details = {...body, pickup: resolvePlace(body.pickup)};
    return Object.assign(store, details, store.verifiedAt ? {} : awaitingReview);
  });
}
