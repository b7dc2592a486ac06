import {type Market, openPhone} from './openPhone';
import {afterEach, expect, jest, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import {ErrorNotice, ErrorState} from '../../../src/components/ErrorState';
import {Loading} from '../../../src/components/Skeleton';
import {screens} from '../../../src/navigations/paths';
import {WelcomeScreen} from '../../../src/screens/auth/WelcomeScreen';
import {sampleId} from './sampleAnswers';

function patternsIn(links: object): [string, string][] {
  return Object.entries(links).flatMap(([name, link]) =>
    link.screens ? patternsIn(link.screens) : [[name, link.path ?? link]],
  );
}
const patterns = patternsIn(screens);

/** What fills a link's parameters, in order, where a sample's id will not do. */
const parameters: Record<string, (market: Market) => string[]> = {
  Product: ({product}) => [product.id],
  ProductReviews: ({product}) => [product.id],
  Factory: ({product}) => [product.storeId],
  FactoryReviews: ({product}) => [product.storeId],
  Checkout: ({variant}) => [`${variant.id}_1`],
  Pay: ({unpaid}) => [unpaid.checkoutId],
  OrderPlaced: ({delivered}) => [delivered.checkoutId],
  Order: ({delivered}) => [delivered.id],
  ReturnRequest: ({delivered}) => [delivered.id],
  Review: ({delivered, product}) => [delivered.id, product.id],
  Return: ({request}) => [request.id],
  SellerReturn: ({request}) => [request.id],
  SellerOrder: ({sold}) => [sold.id],
  ProductForm: ({own}) => [own.id],
  Origin: () => ['7K4M2QDXH9WB'],
  LiveRoom: ({live}) => [live.id],
  Studio: ({live}) => [live.id],
};

const forGuests = ['SignIn', 'ProviderReturn'];

async function open(name: string) {
  const [, pattern] = patterns.find(([screenName]) => screenName === name)!;
  await openPhone(market => {
    const values = parameters[name]?.(market) ?? [];
    const path = pattern.replace(/:\w+\??/g, () => values.shift() ?? sampleId);
    return name === 'ProviderReturn' ? `${path}?code=abc&state=abc` : path;
  }, !forGuests.includes(name));
  act(() => screen.UNSAFE_queryByType(WebView)?.props.onLoad());
}

const complaints = jest.spyOn(console, 'error');
afterEach(() => expect(complaints.mock.calls).toEqual([]));

test.each(patterns)('%s shows its content on a phone', async name => {
  await open(name);
  const [shown] = screen.UNSAFE_root.findAll(node => node.props.route?.name === name);
  expect(shown).toBeDefined();
  const instead = shown.findAll(
    ({type, props}) =>
      [Loading, ErrorState].includes(type) ||
      (type === ErrorNotice && props.error) ||
      (type === WelcomeScreen && !forGuests.includes(name)),
  );
  expect(instead.map(({type, props}) => [type.name, props.error])).toEqual([]);
});
