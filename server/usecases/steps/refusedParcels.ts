import type {User} from '../../../models/accounts';
import {DAY, later} from '../../../models/time';
import type {Refuser} from '../../records/refusedParcels';
import type {Context} from '../context';

export const REFUSALS_COUNT_FOR = 90 * DAY;

/** Refusals follow the phone, so that deleting an account and signing up again clears none. */
export function asRefuser(context: Context, {id, phone}: User): Refuser {
  return {
    buyerId: id,
    phoneHash: context.sign('refused parcels', phone),
    since: later(context.clock.now(), -REFUSALS_COUNT_FOR),
  };
}
