import {expect, test} from '@jest/globals';
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {adsRoute, seeAdAsUserRoute} from '../../models/ads';
import {notificationsRoute} from '../../models/notifications';
import {productsRoute} from '../../models/products';
import {itemsOf, Overlays, PagedList, Text} from '../../src/components';
import {ListCell} from '../../src/components/ListCell';
import {useProductsInfiniteQuery} from '../../src/services/catalogueApi';
import {addProduct, addStore} from './support/handlers/catalogue';
import {notify} from './support/handlers/notifications';
import {openStore} from './support/openStore';
import {press, renderApp, wait} from './support/renderApp';
import {openShop} from './support/shop';

// FlashList's own mock makes every row 100 high, in a window of 900.
const ROW = 100;
const PAGES = 10;
const LAST_ROW = PAGES * 10 - 9;

const list = () => screen.UNSAFE_getAllByType(PagedList).at(-1)!;

async function scrollTo(row: number) {
  fireEvent.scroll(list().findAllByType('RCTScrollView')[0], {
    nativeEvent: {
      contentOffset: {x: 0, y: row * ROW},
      contentSize: {},
      layoutMeasurement: {},
    },
  });
  for (let step = 0; step < 4; step++) {
    await wait(60);
  }
}

/** The numbers in the titles of the nine rows from this one on, by their places on the screen. */
function numbersAt(first: number) {
  const cells = within(list()).UNSAFE_getAllByType(ListCell);
  return Array.from({length: 9}, (_, at) => {
    const cell = cells.find(({props}) => props.index === first + at);
    const titles = cell ? within(cell).queryAllByText(/^Số \d+$/) : [];
    return titles.map(title => Number(String(title.props.children).slice(3)));
  }).flat();
}

/** Moves a window at a time, and gives what each showed. */
async function read(from: number, to: number) {
  const windows: Record<number, number[]> = {};
  const step = Math.sign(to - from) * 9;
  for (let row = from; (to - row) * step >= 0; row += step) {
    await scrollTo(row);
    windows[row] = numbersAt(row);
  }
  return windows;
}

async function reachEnd() {
  for (let row = 9; row < LAST_ROW; row += 9) {
    await scrollTo(row);
  }
}

const run = (first: number, length: number) => Array.from({length}, (_, at) => first + at);
const heldItems = () => list().props.query.currentData.pages.flatMap(page => page.items).length;

/** Search, on products numbered from 1 at the top. */
async function openGoods(prepare?: (shop: ReturnType<typeof openShop>) => void) {
  const shop = openShop();
  const {server, store} = shop;
  server.db.products.length = 0;
  for (let number = PAGES * 20; number > 0; number--) {
    addProduct(server, store, {title: `Số ${number}`});
  }
  prepare?.(shop);
  const app = await renderApp(server, {user: shop.user, link: 'search?maxPrice=900000'});
  await screen.findByText('Số 1');
  return {...shop, ...app};
}

test('a long list holds only its near pages, and every row is the same on the way back', async () => {
  const {server} = await openGoods(shop => {
    const ad = (slot: number, at: number) => {
      const product = shop.server.db.products[at];
      return {id: product.id, slot, copy: 'Vẽ tay', product};
    };
    shop.server.on(adsRoute, () => ({ads: [ad(0, 50), ad(4, 70)]}));
    shop.server.on(seeAdAsUserRoute, () => ({}));
  });
  const down = await read(0, LAST_ROW - 1);
  const shown = Object.values(down).flat();
  expect(shown.slice(0, 3)).toEqual([51, 1, 2]);
  expect([...shown].sort((a, b) => a - b)).toEqual(run(1, 198));
  expect(heldItems()).toBeLessThanOrEqual(80);

  const before = server.callsTo(productsRoute).length;
  expect(await read(LAST_ROW - 1, 0)).toEqual(down);
  const cursors = server.callsTo(productsRoute).map(({query}) => query.cursor);
  expect(cursors.slice(before)).toEqual(['120', '100', '80', '60', '40', '20']);
  expect(heldItems()).toBeLessThanOrEqual(80);
});

test('a page that is on its way back is a skeleton, and offline it says so and can be retried', async () => {
  const {server, setOnline} = await openGoods();
  await reachEnd();
  const answer = server.hang(productsRoute);
  await scrollTo(20);
  expect(within(list()).getAllByRole('progressbar').length).toBeGreaterThanOrEqual(9);
  server.heal(productsRoute);
  answer();
  await scrollTo(20);
  expect(numbersAt(20)).toEqual(run(41, 18));

  server.fail(productsRoute);
  await scrollTo(70);
  const tries = server.callsTo(productsRoute).length;
  await wait(1000);
  expect(server.callsTo(productsRoute)).toHaveLength(tries);
  server.heal(productsRoute);
  await press('Thử lại');
  await scrollTo(70);
  expect(numbersAt(70)).toEqual(run(141, 18));

  await setOnline(false);
  await scrollTo(0);
  expect(numbersAt(0)).toEqual(run(1, 18));
  expect(screen.queryByRole('button', {name: 'Thử lại'})).toBeNull();
  await scrollTo(30);
  expect(screen.getByRole('button', {name: 'Thử lại'})).toBeOnTheScreen();
  await setOnline(true);
  await scrollTo(30);
  expect(numbersAt(30)).toEqual(run(61, 18));
  expect(screen.queryByRole('button', {name: 'Thử lại'})).toBeNull();
});

test.each([
  ['added', 3],
  ['removed', -3],
])('products %s above leave no gap and no repeat on the way back', async (_, change) => {
  const {server, store} = await openGoods();
  await reachEnd();
  server.db.products.splice(0, Math.max(0, -change));
  run(0, Math.max(0, change)).forEach(at => addProduct(server, store, {title: `Số ${900 + at}`}));
  for (const row of [72, 63, 54, 45, 36, 27, 18, 9, 5]) {
    await scrollTo(row);
    await wait();
    const numbers = numbersAt(row);
    expect(numbers).toEqual(run(numbers[0], 18));
    expect(Math.abs(numbers[0] - (2 * row + 1))).toBeLessThanOrEqual(3);
  }
});

test('news far down a list refetches a few pages, keeps the place and shows the change', async () => {
  const {server, user} = openShop();
  run(0, PAGES * 20).forEach(at => notify(server, user, {title: `Số ${200 - at}`}));
  await renderApp(server, {user, link: 'notifications'});
  await read(0, 189);
  expect(numbersAt(189)).toEqual(run(190, 9));

  const before = server.callsTo(notificationsRoute).length;
  server.db.notifications[189].title = 'Số 777';
  await act(async () => notify(server, user, {title: 'Số 0'}));
  await wait(500);
  await wait(500);
  expect(server.callsTo(notificationsRoute).length - before).toBeLessThanOrEqual(5);
  expect(numbersAt(189)).toEqual([777, ...run(191, 8)]);
  await scrollTo(0);
  expect(numbersAt(0)).toEqual(run(0, 9));
});

test('a page stays while an item of it is needed, or another screen shows it', async () => {
  const {server, store} = await openStore();
  const factory = addStore(server);
  run(1, 200).forEach(number => addProduct(server, factory, {title: `Số ${201 - number}`}));
  function Goods({ticked = ''}) {
    const query = useProductsInfiniteQuery({});
    const needed = itemsOf(query.currentData?.pages).filter(({title}) => title === ticked);
    const renderItem = ({title}) => <Text>{title}</Text>;
    return <PagedList {...{query, needed, renderItem}} columns={2} empty={<></>} />;
  }
  render(
    <Provider store={store}>
      <Goods />
      <Goods ticked="Số 90" />
    </Provider>,
    {wrapper: Overlays},
  );
  await wait();
  await wait();
  await reachEnd();
  const held = list().props.query.currentData.pages.map(page => page.items.length > 0);
  expect(run(0, PAGES).filter(at => held[at])).toEqual([0, 1, 2, 4, 7, 8, 9]);
  expect(server.callsTo(productsRoute)).toHaveLength(PAGES);
});
