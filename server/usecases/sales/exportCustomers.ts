import {customerSheetRoute} from '../../../models/customers';
import {pathOf, type Received} from '../../../models/route';
import {later, MINUTE} from '../../../models/time';
import {customerSheet} from '../../documents/customerSheet';
import type {Download} from '../../platform/http/downloads';
import {readCustomers} from '../../records/customerViews';
import type {Context} from '../context';
import {checkLink, signLink} from '../steps/signedLinks';
import {showCustomer} from './readCustomers';
import {sumSalesOf} from './sumSales';

const LINK_LIFETIME = 2 * MINUTE;

export function linkToCustomers(context: Context, storeId: string): {url: string} {
  const {publicUrl, language, clock} = context;
  const link = signLink(context, `customers ${storeId}`, later(clock.now(), LINK_LIFETIME));
  return {url: `${publicUrl}${pathOf(customerSheetRoute, {id: storeId})}?lang=${language}&${link}`};
}

export async function exportCustomers(
  context: Context,
  storeId: string,
  link: Received<typeof customerSheetRoute, 'query'>,
): Promise<Download> {
  checkLink(context, `customers ${storeId}`, link);
  await sumSalesOf(context, storeId);
  const all = await readCustomers(context.database, storeId, {
    words: [],
    sort: 'spent',
    who: 'all',
  });
  return customerSheet(all.map(showCustomer), link.lang, context.clock.now());
}
