import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {productsRoute} from '../../models/products';
import {suggestionsRoute} from '../../models/suggestions';
import {PagedList} from '../../src/components';
import {press, renderApp, wait} from './support';
import {openShop} from './support/shop';

test('first suggestions wait for a refresh, once the newest goods are read past a page', async () => {
  const {server, user, product} = openShop();
  const second = {...product, id: product.storeId, title: 'Khay tre'};
  server.on(productsRoute, ({query}) =>
    query.cursor ? {items: [second], nextCursor: null} : {items: [product], nextCursor: '1'},
  );
  await renderApp(server, {user});
  await press(/Khay tre/);
  const suggestion = {
    ...product,
    title: 'Chén ngọc',
    reason: {kind: 'viewed' as const, title: 'Khay'},
  };
  server.on(suggestionsRoute, () => ({items: [suggestion], nextCursor: null}));
  await press('Quay lại');
  await wait();
  expect(server.callsTo(suggestionsRoute)).toHaveLength(2);
  expect(screen.getByText('Khay tre')).toBeOnTheScreen();

  await act(async () => {
    screen.UNSAFE_getByType(PagedList).props.query.refetch();
  });
  await wait();
  expect(screen.getByText('Chén ngọc')).toBeOnTheScreen();
});
