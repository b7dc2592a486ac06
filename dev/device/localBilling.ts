import axios from 'axios';
import type {AnswerOf, Route} from '../../models/route';
import type {Services} from '../../src/device';
import type {BillingService, Purchase} from '../../src/device/billing';
import {billingOutcomeRoute, billingReceiptRoute} from '../contracts/billing';

const QUEUE = 'localBilling.unfinished';

/** Bills whoever the app last called the server as, through the development server. */
export function withLocalBilling(services: Services): Services {
  const {server, storage} = services;
  const adapter = server.adapter ?? axios.getAdapter(axios.defaults.adapter);
  const client = axios.create({baseURL: server.url, adapter});
  const headers = client.defaults.headers.common;
  const call = async <R extends Route>({method, path}: R, data?: object): Promise<AnswerOf<R>> =>
    (await client.request({method, url: path, data})).data;

  const unfinished = async (): Promise<Purchase[]> =>
    JSON.parse((await storage.getItem(QUEUE)) ?? '[]');
  const keep = (purchases: Purchase[]): Promise<void> =>
    storage.setItem(QUEUE, JSON.stringify(purchases));

  const billing: BillingService = {
    async buy(plan, userId) {
      const {outcome} = await call(billingOutcomeRoute);
      if (outcome === 'cancelled') {
        return null;
      }
      const purchase = {plan, userId, ...(await call(billingReceiptRoute, {plan}))};
      await keep([...(await unfinished()), purchase]);
      return outcome === 'interrupted' ? new Promise(() => {}) : purchase;
    },
    unfinished,
    finish: async ({receipt}) => keep((await unfinished()).filter(one => one.receipt !== receipt)),
  };

  return {
    ...services,
    billing,
    server: {
      ...server,
      adapter(request) {
        headers.Authorization = request.headers.Authorization ?? headers.Authorization;
        return adapter(request);
      },
    },
  };
}
