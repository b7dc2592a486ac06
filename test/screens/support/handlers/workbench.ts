import {adsRoute} from '../../../../models/ads';
import {customersRoute, customerSummaryRoute} from '../../../../models/customers';
import {type Overview, overviewRoute} from '../../../../models/overview';
import {addDays} from '../../../../models/time';
import type {MemoryServer} from '../MemoryServer';

const nothing = {orders: 0, revenueVnd: 0};

export const quietWeek: Overview = {
  current: nothing,
  previous: nothing,
  repeatBuyers: 0,
  days: Array.from({length: 7}, (_, at) => ({day: addDays('2027-01-02', at), ...nothing})),
  bestSellers: [],
  tasks: {toAccept: 0, toHandOver: 0, returns: 0, lowStock: 0, reviews: 0},
  oldestToAccept: null,
  hasProducts: true,
  comparison: {percent: 15, keptVnd: 0},
};

export function serveWorkbench(server: MemoryServer) {
  server.on(overviewRoute, () => quietWeek);
  server.on(customersRoute, () => ({items: [], nextCursor: null}));
  server.on(customerSummaryRoute, () => ({
    customers: 0,
    repeatBuyers: 0,
    orders: 0,
    spentVnd: 0,
    provinces: [],
  }));
  server.on(adsRoute, () => ({ads: []}));
}
