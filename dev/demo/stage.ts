import type {User} from '../../models/accounts';
import {later} from '../../models/time';
import {sql, type Transact, type Transaction} from '../../server/platform/database';
import {findOrCreateUser} from '../../server/records/users';
import type {Context, Seller} from '../../server/usecases/context';
import {filesInDatabase} from '../standIns/files';

/** Gives a context whose clock stands that many milliseconds in the past. */
export type Ago = (milliseconds: number) => Context;

/** Use cases given these contexts all work inside `tx`, so they are kept or lost together. */
export function stageIn(tx: Transaction, context: Context): Ago {
  return milliseconds => {
    const now = later(tx.now, -milliseconds);
    const transaction: Transact = work => work({...tx, now});
    return {
      ...context,
      clock: {now: () => now},
      database: {...context.database, ...tx, lookUps: tx, transaction},
      files: filesInDatabase(tx),
      transaction,
    };
  };
}

export function userWith(context: Context, phone: string): Promise<User> {
  return context.transaction(tx => findOrCreateUser(tx, phone, context.language));
}

export async function ownerOf(context: Context, storeId: string): Promise<Seller> {
  const {phone} = await context.database.one<{phone: string}>(sql`
    SELECT phone FROM users WHERE id = (SELECT owner_id FROM stores WHERE id = ${storeId})`);
  return {...(await userWith(context, phone)), storeId};
}
