import {expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {Linking, Share} from 'react-native';
import {linksUnder} from '../../src/navigations/links';
import {createServer, press, renderApp, wait} from './support';
import {addProduct, addStore} from './support/handlers/catalogue';

test('a shared product or factory opens again from its HTTPS link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
  const server = createServer();
  const store = addStore(server);
  const {id} = addProduct(server, store);
  const [productLink, storeLink] = [`p/${id}`, `s/${store.id}`].map(
    path => `https://market.test/${path}`,
  );
  async function follow(url: string) {
    const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    act(() => onLink({url: `${url}?utm_source=zalo`}));
    await wait();
  }
  await renderApp(server, {link: 'home'});

  await follow(productLink);
  await press('Chia sẻ sản phẩm');
  expect(share).toHaveBeenLastCalledWith({message: `Ấm trà · 100.000\u00a0₫\n${productLink}`});

  await follow(storeLink);
  await press('Chia sẻ trang xưởng');
  expect(share).toHaveBeenLastCalledWith({message: `${store.name}\n${storeLink}`});
});

test('a product that is gone cannot be shared', async () => {
  const server = createServer();
  const {id} = addProduct(server, addStore(server), {status: 'draft'});
  await renderApp(server, {link: `p/${id}`});
  expect(screen.getByText(/Xưởng đã gỡ sản phẩm/)).toBeTruthy();
  expect(screen.queryByLabelText('Chia sẻ sản phẩm')).toBeNull();
});

test('an invitation opens Membership with its code', () => {
  expect(linksUnder().getStateFromPath!('join?code=ab12-cd')!.routes.at(-1)).toMatchObject({
    name: 'Membership',
    params: {code: 'AB12CD'},
  });
});
