import {expect, jest, test} from '@jest/globals';
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {Provider} from 'react-redux';
import {withAds} from '../../models/adPlaces';
import {productsRoute} from '../../models/products';
import {Overlays, PagedList, Text} from '../../src/components';
import {ListCell} from '../../src/components/ListCell';
import {useListSelection} from '../../src/hooks/useListSelection';
import {api} from '../../src/services';
import {useProductsInfiniteQuery} from '../../src/services/catalogueApi';
import {addProduct, addStore} from './support/handlers/catalogue';
import {openStore} from './support/openStore';
import {press, wait} from './support/renderApp';

// FlashList's own mock makes every row 100 high, in a window of 900.
const ROW = 100;
const [PAGES, PAGE] = [10, 10];
const LAST_ROW = PAGES * PAGE - 9;

const run = (first: number, length: number) => Array.from({length}, (_, at) => first + at);
const list = () => screen.UNSAFE_getAllByType(PagedList).at(-1)!;
const pages = () => list().props.query.currentData.pages;
const heldPages = () => run(0, pages().length).filter(at => pages()[at].items.length > 0);
const scrolls = jest.mocked(ScrollView.prototype.scrollTo);
let top: number;
let selection: ReturnType<typeof useListSelection>;

/** Bare rows, since the app's cards would take most of the time. */
function Goods({columns = 1, arrange = undefined}) {
  const query = useProductsInfiniteQuery({limit: PAGE * columns});
  selection = useListSelection(query, () => true, PAGE);
  return (
    <PagedList
      {...{query, columns, arrange}}
      whole={selection.chosen.length > 0}
      renderItem={({title}) => <Text>{title}</Text>}
      skeleton={<></>}
      empty={<></>}
    />
  );
}

/** Lets answers come, and moves the view where the list asks, as a phone would. */
async function settle() {
  await wait(60);
  await wait(120);
  const asked = scrolls.mock.lastCall?.[0] as {y: number} | undefined;
  scrolls.mockClear();
  if (asked) {
    await scrollTo(asked.y / ROW);
  }
}

async function scrollTo(row: number) {
  top = row;
  fireEvent.scroll(list().findAllByType('RCTScrollView')[0], {
    nativeEvent: {contentOffset: {x: 0, y: row * ROW}, contentSize: {}, layoutMeasurement: {}},
  });
  await settle();
}

/** The numbers in the nine rows in view. */
function inView() {
  const cells = list().findAllByType(ListCell);
  return run(top, 9).flatMap(row => {
    const cell = cells.find(({props}) => props.index === row);
    return (cell?.findAllByType(Text) ?? []).map(title => Number(title.props.children));
  });
}

/** Products numbered from 1 at the top. New ones are 0, -1 and so on. */
async function openGoods(goods = <Goods />, count = PAGES * PAGE) {
  const {server, store} = await openStore();
  const factory = addStore(server);
  let newest = count + 1;
  const add = (more: number) =>
    run(0, more).forEach(() => addProduct(server, factory, {title: String(--newest)}));
  add(count);
  render(<Provider store={store}>{goods}</Provider>, {wrapper: Overlays});
  top = 0;
  await settle();
  async function refetch() {
    await act(async () => store.dispatch(api.util.invalidateTags(['Product'])));
    await settle();
  }
  return {server, add, refetch, calls: () => server.callsTo(productsRoute)};
}

async function reachEnd() {
  for (let row = PAGE - 9; row <= LAST_ROW; row += PAGE) {
    await scrollTo(row);
  }
}

test('a long list holds only its near pages, and every row is the same on the way back', async () => {
  const ad = (slot: number, title: string) => ({slot, product: {id: `ad ${slot}`, title}});
  const arrange = cells => withAds(cells, [ad(0, '901'), ad(4, '902')]);
  const {calls} = await openGoods(<Goods columns={2} arrange={arrange} />, 2 * PAGES * PAGE);
  const down = new Map<number, number[]>();
  for (let row = 0; row < LAST_ROW; row += 9) {
    await scrollTo(row);
    down.set(row, inView());
  }
  expect([...down.values()].flat()).toEqual([901, ...run(1, 31), 902, ...run(32, 165)]);
  expect(heldPages()).toEqual([0, 6, 7, 8, 9]);

  const before = calls().length;
  for (const [row, shown] of [...down].reverse()) {
    await scrollTo(row);
    expect(inView()).toEqual(shown);
  }
  const cursors = calls().map(({query}) => query.cursor);
  expect(cursors.slice(before)).toEqual(['100', '80', '60', '40', '20']);
  expect(heldPages()).toEqual([0, 1, 2]);
});

test('a page that is on its way back is a skeleton, and one that fails can be retried', async () => {
  const {server, calls} = await openGoods();
  await reachEnd();
  const answer = server.hang(productsRoute);
  await scrollTo(20);
  expect(within(list()).getAllByRole('progressbar').length).toBeGreaterThanOrEqual(9);
  server.heal(productsRoute);
  answer();
  await settle();
  await settle();
  expect(inView()).toEqual(run(21, 9));

  server.fail(productsRoute);
  await scrollTo(70);
  const tries = calls().length;
  await wait(1000);
  expect(calls()).toHaveLength(tries);
  server.heal(productsRoute);
  await press('Thử lại');
  await settle();
  expect(inView()).toEqual(run(71, 9));
});

test.each([15, -3])('with %i more products above, the way back skips nothing', async change => {
  const {server, add, refetch, calls} = await openGoods();
  await reachEnd();
  await scrollTo(61);
  server.db.products.splice(0, Math.max(0, -change));
  add(Math.max(0, change));
  const before = calls().length;
  await refetch();
  expect(calls().length - before).toBeLessThanOrEqual(6);
  for (let first = 62; top > 0;) {
    expect(inView()).toEqual(run(first, 9));
    const step = Math.min(9, top);
    first -= step;
    await scrollTo(top - step);
  }
  expect(inView()).toEqual(run(1 - change, 9));
});

test('new items come into view at the top, and move nothing in view further down', async () => {
  const {add, refetch} = await openGoods(<Goods columns={2} />);
  add(2);
  await refetch();
  expect(inView()).toEqual(run(-1, 18));
  await scrollTo(5);
  add(5);
  await refetch();
  expect(inView().slice(0, 2)).toContain(9);
});

test('a tick goes only when its item has left the list', async () => {
  const {server, add, refetch} = await openGoods();
  const ticked = () => selection.chosen.map(({title}) => Number(title));
  await act(async () => selection.tickAll.onChange(true));
  const fetched = pages().length;
  add(fetched * PAGE - 5);
  await refetch();
  await settle();
  expect(ticked()).toEqual(run(1, 10));
  expect(pages()).toHaveLength(fetched + 1);

  await reachEnd();
  add(3);
  server.db.products.splice(
    server.db.products.findIndex(({title}) => title === '2'),
    1,
  );
  await refetch();
  expect(ticked()).toEqual([1, ...run(3, 8)]);
  expect(heldPages()).toHaveLength(pages().length);
});

test('a page stays while another screen shows it', async () => {
  const {calls} = await openGoods(
    <>
      <Goods />
      <Goods />
    </>,
  );
  await reachEnd();
  expect(heldPages()).toEqual([0, 1, 2, 7, 8, 9]);
  expect(calls()).toHaveLength(PAGES);
});
