import type {User} from '../../../models/accounts';
import type {Origin, OriginCheck} from '../../../models/origin';
import {Refusal} from '../../../models/refusals';
import {findOrigin, noteScan} from '../../records/origins';
import {findStore} from '../../records/stores';
import type {Context} from '../context';
import {showOrigin} from './showOrigin';

export async function checkOrigin(
  context: Context,
  {code, deviceId}: OriginCheck,
  user?: User,
): Promise<Origin> {
  const {database, clock} = context;
  const row = await findOrigin(database, code);
  if (!row) {
    throw new Refusal('unknown_origin_code');
  }
  const byStaff =
    user !== undefined &&
    (user.roles.includes('operator') ||
      (await findStore(database, row.storeId))?.ownerId === user.id);
  const viewer = {deviceId, userId: user?.id};
  await noteScan(database, row, {...viewer, byStaff}, clock.now());
  return showOrigin(context, row, viewer);
}
