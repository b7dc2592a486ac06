import type {Customer, CustomerQuery, CustomerSummary} from '../../../models/customers';
import {sumOf} from '../../../models/money';
import type {Order} from '../../../models/orders';
import type {Page, PageQuery} from '../../../models/paging';
import {found, Refusal} from '../../../models/refusals';
import {fold} from '../../language/fold';
import {byOffset, mapPage, newestFirst} from '../../platform/cursors';
import {findCustomer, readCustomers, tallyProvinces} from '../../records/customerViews';
import {hasOrderBetween, readOrdersBetween} from '../../records/orderViews';
import {shortProvinceName} from '../../records/places';
import type {Context} from '../context';
import {showOrder} from '../steps/showOrders';
import {sumSalesOf} from './sumSales';

export function showCustomer(row: Customer): Customer {
  return {...row, province: shortProvinceName(row.province)};
}

/** A phone number typed in groups is one word. */
function wordsIn(typed: string): string[] {
  return (
    fold(typed)
      .replace(/(?<=\d) (?=\d)/g, '')
      .match(/\S+/g) ?? []
  );
}

export async function listCustomers(
  context: Context,
  storeId: string,
  query: CustomerQuery,
): Promise<Page<Customer>> {
  const words = wordsIn(query.q);
  const page = await byOffset(query, async (skip, take) => {
    await sumSalesOf(context, storeId);
    return query.q && words.length === 0
      ? []
      : readCustomers(context.database, storeId, {...query, words}, skip, take);
  });
  return mapPage(page, showCustomer);
}

export async function summariseCustomers(
  context: Context,
  storeId: string,
): Promise<CustomerSummary> {
  await sumSalesOf(context, storeId);
  const provinces = await tallyProvinces(context.database, storeId);
  return {
    customers: sumOf(provinces, one => one.customers),
    repeatBuyers: sumOf(provinces, one => one.repeatBuyers),
    orders: sumOf(provinces, one => one.orders),
    spentVnd: sumOf(provinces, one => one.spentVnd),
    provinces: provinces.map(one => ({...one, name: shortProvinceName(one.code)})),
  };
}

export async function readCustomer(
  context: Context,
  storeId: string,
  id: string,
): Promise<Customer> {
  await checkHasOrdered(context, storeId, id);
  await sumSalesOf(context, storeId);
  return showCustomer(found(await findCustomer(context.database, storeId, id)));
}

export async function listCustomerOrders(
  context: Context,
  storeId: string,
  id: string,
  query: PageQuery,
): Promise<Page<Order>> {
  await checkHasOrdered(context, storeId, id);
  const page = await newestFirst(query, (before, take) =>
    readOrdersBetween(context.database, {storeId, buyerId: id}, before, take),
  );
  return mapPage(page, row => showOrder(context, row, 'seller'));
}

async function checkHasOrdered(
  {database}: Context,
  storeId: string,
  buyerId: string,
): Promise<void> {
  if (!(await hasOrderBetween(database, {storeId, buyerId}))) {
    throw new Refusal('not_found');
  }
}
