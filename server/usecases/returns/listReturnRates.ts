import type {Page, PageQuery} from '../../../models/paging';
import type {ReturnRate} from '../../../models/sellerReturns';
import {byOffset, mapPage} from '../../platform/cursors';
import {readReturnRates} from '../../records/returnViews';
import {foldTallyChanges} from '../../records/tallies';
import type {Context} from '../context';
import {withPicture} from '../steps/pictures';

export async function listReturnRates(
  context: Context,
  storeId: string,
  query: PageQuery,
): Promise<Page<ReturnRate>> {
  const page = await byOffset(query, (skip, take) =>
    context.database.transaction(tx => {
      foldTallyChanges(tx, storeId);
      return readReturnRates(tx, storeId, skip, take);
    }),
  );
  return mapPage(page, rate => withPicture(context, rate));
}
