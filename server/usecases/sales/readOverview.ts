import {sumOf} from '../../../models/money';
import {daysOfPeriod, feeAt, type Overview, type Period} from '../../../models/overview';
import {stagesOfTab} from '../../../models/returns';
import {addDays, DAY, later, startOfVietnamDay, vietnamDay} from '../../../models/time';
import {countReturnsOf} from '../../records/returnViews';
import {countUnanswered} from '../../records/reviews';
import {readBestSellers, readDays, readStoreState, readTakings} from '../../records/salesViews';
import {countLowStock} from '../../records/stockViews';
import type {Context, Seller} from '../context';
import {asSeller} from '../steps/parties';
import {pictureUrl} from '../steps/pictures';
import {sumSalesOf} from './sumSales';

export async function readOverview(
  context: Context,
  seller: Seller,
  period: Period,
): Promise<Overview> {
  const {database, clock} = context;
  const {storeId} = seller;
  await sumSalesOf(context, storeId);

  const now = clock.now();
  const today = vietnamDay(now);
  const length = daysOfPeriod[period];
  const start = startOfVietnamDay(later(now, (1 - length) * DAY));
  const firstDay = vietnamDay(start);
  const [days, previous, best, state, returns, lowStock, {unanswered}] = await Promise.all([
    readDays(database, storeId, addDays(today, 1 - Math.max(length, daysOfPeriod.week)), today),
    readTakings(database, storeId, addDays(firstDay, -length), later(now, -length * DAY)),
    readBestSellers(database, storeId, firstDay),
    readStoreState(database, storeId, start),
    countReturnsOf(database, asSeller(seller), stagesOfTab.toAnswer),
    countLowStock(database, storeId),
    countUnanswered(database, storeId),
  ]);

  const {toAccept, toHandOver, percent, ...facts} = state;
  const counted = days.slice(-length);
  const revenueVnd = sumOf(counted, day => day.revenueVnd);
  return {
    ...facts,
    current: {revenueVnd, orders: sumOf(counted, day => day.orders)},
    previous,
    days,
    bestSellers: best.map(row => ({...row, image: row.image && pictureUrl(context, row.image)})),
    tasks: {toAccept, toHandOver, returns, lowStock, reviews: unanswered},
    comparison: {percent, keptVnd: feeAt(percent, revenueVnd)},
  };
}
