import type {StoreInput} from '../../../models/stores';
import type {Transaction} from '../../platform/database';
import type {StoreDetails, StoreRow} from '../../records/stores';
import type {Context} from '../context';
import {pictureUrl, publishPictures} from './pictures';
import {resolvePlace} from './places';

export function showStore<Row extends StoreRow>(
  context: Context,
  {logoId, ...store}: Row,
): Omit<Row, 'logoId'> & {logoUrl: string | null} {
  return {...store, logoUrl: logoId && pictureUrl(context, logoId)};
}

export async function takeStoreDetails(
  tx: Transaction,
  ownerId: string,
  {logoUrl, ...input}: StoreInput,
): Promise<StoreDetails> {
  const pickup = resolvePlace(input.pickup, 'pickup.');
  const [logoId] = await publishPictures(tx, ownerId, logoUrl ? [logoUrl] : [], () => 'logoUrl');
  return {...input, pickup, logoId: logoId ?? null};
}
