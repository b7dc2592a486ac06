import type {Fault} from '../../../models/importFaults';
import {Refusal} from '../../../models/refusals';
import {later, MINUTE} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {
  claimWantedPictures,
  deleteWantedPictures,
  type WantedPictures,
} from '../../records/importPictures';
import {insertFaults} from '../../records/imports';
import {lockProductOf, putProducts} from '../../records/products';
import {indexProducts} from '../../records/searchEntries';
import {findStore, holdStores} from '../../records/stores';
import type {Context} from '../context';
import {publishPictures} from '../steps/pictures';
import {storePicture} from '../uploads/uploadPicture';
import {excerptOf} from './cells';
import {keepWorking} from './runImports';

const PRODUCTS_AT_ONCE = 4;
// After this, another try begins: the server that claimed them may have stopped.
const CLAIMED_FOR = 5 * MINUTE;

async function copyPicture(
  context: Context,
  ownerId: string,
  link: string,
): Promise<string | undefined> {
  const bytes = await context.fetchPicture(link);
  try {
    return bytes && (await storePicture(context, ownerId, bytes)).url;
  } catch (error) {
    if (error instanceof Refusal) {
      return undefined;
    }
    throw error;
  }
}

/** Pictures that the seller added meanwhile stand. A new product goes on sale with its first. */
async function attach(tx: Transaction, wanted: WantedPictures, urls: string[]): Promise<void> {
  const product = await lockProductOf(tx, wanted.storeId, wanted.productId);
  if (product?.imageIds.length === 0 && urls.length > 0) {
    const imageIds = await publishPictures(tx, wanted.ownerId, urls, () => 'images');
    const maySell =
      product.takenDownFor === null && (await findStore(tx, wanted.storeId))?.status === 'approved';
    const status = wanted.publish && maySell ? 'active' : product.status;
    putProducts(tx, [{...product, imageIds, status}]);
    indexProducts(tx, [{...product, status}]);
  }
}

async function fetchFor(context: Context, wanted: WantedPictures): Promise<void> {
  const urls: string[] = [];
  const faults: Fault[] = [];
  for (const link of wanted.links) {
    const url = await copyPicture(context, wanted.ownerId, link);
    if (url) {
      urls.push(url);
    } else {
      faults.push({row: wanted.line, code: 'picture', values: {value: excerptOf(link)}});
    }
  }
  await context.database.transaction(async tx => {
    holdStores(tx, [wanted.storeId]);
    await attach(tx, wanted, urls);
    if (await deleteWantedPictures(tx, wanted)) {
      await insertFaults(tx, wanted.importId, faults);
    }
  });
}

export function fetchPictures(context: Context, hurry: boolean): Promise<void> {
  const {database, clock, log} = context;
  return keepWorking(hurry, async () => {
    const now = clock.now();
    const claimed = await claimWantedPictures(
      database,
      now,
      later(now, CLAIMED_FOR),
      PRODUCTS_AT_ONCE,
    );
    await Promise.all(
      claimed.map(wanted =>
        fetchFor(context, wanted).catch((err: unknown) =>
          log.warn({err, id: wanted.productId}, 'Imported pictures will be tried again'),
        ),
      ),
    );
    return claimed.length > 0;
  });
}
