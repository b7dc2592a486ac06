import {expect, test} from '@jest/globals';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Image} from 'react-native';
import {Provider} from 'react-redux';
import {productsRoute} from '../../models/products';
import {Overlays, PagedList, Picture, Text} from '../../src/components';
import {ConnectivityProvider} from '../../src/context/ConnectivityContext';
import {useProductsInfiniteQuery} from '../../src/services/catalogueApi';
import {refetchShown} from '../../src/services/shown';
import {ProductPicker} from '../../src/screens/seller/products/components/ProductPicker';
import {addProduct, addStore} from './support/handlers/catalogue';
import {openStore} from './support/openStore';
import {wait} from './support/renderApp';

// FlashList's own mock makes every row 100 high, in a window of 900.
const PAGE_HEIGHT = 20 * 100;
const WINDOW = 900;

const list = () => screen.UNSAFE_getByType(PagedList);
const pageSizes = () => list().props.query.currentData.pages.map(page => page.items.length);
const title = (product: {title: string}) => <Text>{product.title}</Text>;

function Goods() {
  const query = useProductsInfiniteQuery({});
  return <PagedList query={query} renderItem={title} skeleton={<></>} empty={<></>} />;
}

async function settle() {
  await wait(60);
  await wait(120);
}

async function reachEndOf(pages: number) {
  const contentOffset = {x: 0, y: pages * PAGE_HEIGHT - WINDOW};
  fireEvent.scroll(list().findAllByType('RCTScrollView')[0], {
    nativeEvent: {contentOffset, contentSize: {}, layoutMeasurement: {}},
  });
  await settle();
}

async function open(content: ReactElement, count: number) {
  const {server, store, user} = await openStore();
  user.roles.push('seller');
  const factory = addStore(server, {ownerId: user.id});
  Array.from({length: count}, (_, at) => addProduct(server, factory, {title: `${at}`}));
  render(<Provider store={store}>{content}</Provider>, {wrapper: Overlays});
  await settle();
  async function refetch() {
    await act(async () => store.dispatch(refetchShown()));
    await settle();
    await settle();
  }
  return {server, refetch};
}

test('an end that could not grow does so after the refetch that reconnecting makes', async () => {
  const {server, refetch} = await open(<Goods />, 60);
  server.fail(productsRoute);
  await reachEndOf(1);
  await settle();
  expect(server.callsTo(productsRoute)).toHaveLength(2);
  server.heal(productsRoute);
  await refetch();
  expect(pageSizes()).toEqual([20, 20]);
});

test('an end that is reached during a refetch grows when that is over', async () => {
  const {server, refetch} = await open(<Goods />, 60);
  const answer = server.hang(productsRoute);
  await refetch();
  await reachEndOf(1);
  server.heal(productsRoute);
  answer();
  await settle();
  await settle();
  expect(pageSizes()).toEqual([20, 20]);
});

test('the product picker holds only its first page and those near the view', async () => {
  await open(<ProductPicker title="Chọn" renderRow={title} onClose={() => {}} />, 100);
  for (const pages of [1, 2, 3, 4, 5]) {
    await reachEndOf(pages);
  }
  expect(pageSizes()).toEqual([20, 0, 20, 20, 20]);
});

test('a picture that failed offline is asked for again on reconnecting', () => {
  const picture = (online: boolean) => (
    <ConnectivityProvider online={online}>
      <Picture uri="https://tanxuong.example/cup.jpg" />
    </ConnectivityProvider>
  );
  render(picture(false));
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  screen.rerender(picture(true));
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/cup/);
});
