import {expect, jest, test} from '@jest/globals';
import {randomUUID} from 'node:crypto';
import {quoteRoute} from '../../models/checkout';
import {provincesRoute} from '../../models/places';
import {connectionChanged} from '../../src/features/connectionSlice';
import {settingsChanged} from '../../src/features/settingsSlice';
import {api} from '../../src/services';
import {checkoutApi} from '../../src/services/checkoutApi';
import {pagedQuery} from '../../src/services/endpoints';
import {openStore} from './support/openStore';
import {page} from './support/tables';

const {anyList} = api.injectEndpoints({
  endpoints: build => ({anyList: pagedQuery(build, provincesRoute, {providesTags: ['Product']})}),
}).endpoints;

/** Each page is about 100 KB, of letters that take three bytes and quotes that need escaping. */
async function openLongLists() {
  const app = await openStore();
  const rows = Array.from({length: 60}, (_, at) => ({code: `${at}`, name: 'ưởng "ấ"'.repeat(300)}));
  app.server.on(provincesRoute, ({query}) => page(rows, query));
  async function visit(q: string) {
    const shown = app.store.dispatch(anyList.initiate({q}));
    await shown;
    shown.unsubscribe();
    await jest.advanceTimersByTimeAsync(100);
  }
  return {...app, visit};
}

test('weeks of browsing save under 1 MB: the open screens and the newest lists', async () => {
  const {store, persistor, phone, reopen, visit} = await openLongLists();
  await store.dispatch(anyList.initiate({q: 'still open'}));
  for (let at = 1; at <= 100; at++) {
    await visit(`search ${at}`);
  }
  await persistor.flush();

  expect(Buffer.byteLength([...phone.storage.values.values()].join(''))).toBeLessThan(1_000_000);
  const state = (await reopen()).store.getState();
  const saved = ['still open', 'search 1', 'search 100'].map(
    q => anyList.select({q})(state).isSuccess,
  );
  expect(saved).toEqual([true, false, true]);
});

test('only a list’s first page is saved, with its tags', async () => {
  const {store, persistor, reopen} = await openLongLists();
  await store.dispatch(anyList.initiate({}));
  const {data} = await store.dispatch(anyList.initiate({}, {direction: 'forward'}));
  expect(data?.pages).toHaveLength(2);
  await persistor.flush();

  const reopened = (await reopen()).store;
  expect(anyList.select({})(reopened.getState())).toMatchObject({
    data: {pages: [data?.pages[0]]},
    hasNextPage: true,
  });
  expect(api.util.selectInvalidatedBy(reopened.getState(), ['Product'])).toHaveLength(1);
});

test('closing the app during requests leaves nothing pending, and keeps the last answer', async () => {
  const {server, store, reopen, visit} = await openLongLists();
  await visit('seen');
  server.hang(provincesRoute);
  void visit('seen');
  void visit('never seen');
  await jest.advanceTimersByTimeAsync(5000);
  const statuses = (app: typeof store) =>
    Object.values(app.getState().api.queries).map(entry => entry?.status);
  expect(statuses(store)).toEqual(['pending', 'pending']);
  expect(statuses((await reopen()).store)).toEqual(['fulfilled']);
});

test('a quote is never saved', async () => {
  const {server, store, persistor, reopen} = await openStore();
  server.on(quoteRoute, () => ({stores: [], subtotal: 0, shippingFee: 0, total: 0, seal: ''}));
  const basket = {addressId: randomUUID(), items: [{variantId: randomUUID(), qty: 1}]};
  await store.dispatch(checkoutApi.endpoints.quote.initiate(basket)).unwrap();
  await persistor.flush();
  expect((await reopen()).store.getState().api.queries).toEqual({});
});

test.each([
  ['reconnecting', [connectionChanged(false), connectionChanged(true)], 'vi'],
  ['changing language', [settingsChanged({language: 'en'})], 'en'],
])('%s refetches what is shown, and keeps the rest for offline', async (_, actions, language) => {
  const {server, store, visit} = await openLongLists();
  await visit('closed');
  await store.dispatch(anyList.initiate({q: 'open'}));
  actions.forEach(action => store.dispatch(action));
  await jest.advanceTimersByTimeAsync(100);

  expect(server.callsTo(provincesRoute).slice(2)).toMatchObject([
    {query: {q: 'open'}, headers: {'Accept-Language': language}},
  ]);
  expect(anyList.select({q: 'closed'})(store.getState()).isSuccess).toBe(true);
});
