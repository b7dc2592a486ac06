import './hermes';
import './nativeModules';
import {finishProviderSignInRoute} from '../../../models/identities';
import {aboutRoute} from '../../../models/system';
import {DAY, later} from '../../../models/time';
import {phoneServices} from '../../../src/device/phone';
import {VERIFIER} from '../../../src/screens/auth/components/ProviderButton';
import {createServer, renderApp, wait} from '../support';
import {putInCart} from '../support/handlers/cart';
import {addProduct, addStore, inHanoi} from '../support/handlers/catalogue';
import {addOrders} from '../support/handlers/checkout';
import {serveLive} from '../support/handlers/lives';
import {notify} from '../support/handlers/notifications';
import {addReturn} from '../support/handlers/returns';
import {addReview} from '../support/handlers/reviews';
import {addSeller} from '../support/handlers/stores';
import {serveSupport} from '../support/handlers/support';
import {sampleAnswer, sampleId, serveSamples} from './sampleAnswers';

/** A seller who also buys, with one of everything that a link can point to. */
function openMarket() {
  const server = createServer();
  const {user, store} = addSeller(server);
  const own = addProduct(server, store, {images: ['https://market.test/teapot.jpg']});
  const product = addProduct(server, addStore(server), {images: own.images});
  const [variant] = product.variants;
  const buy = ({variants: [{id}]}, fields = {}) =>
    addOrders(server, user, [{variantId: id, qty: 1}], fields)[0];
  server.db.addresses.push({...inHanoi, id: sampleId, userId: user.id, isDefault: true});
  const deliveredAt = new Date().toISOString();
  const delivered = buy(product, {status: 'delivered', deliveredAt});
  const sold = buy(own, {status: 'delivered', deliveredAt});
  const unpaid = buy(product, {
    paymentMethod: 'ewallet',
    deadline: later(new Date(), DAY).toISOString(),
  });
  putInCart(server, user, variant);
  addReview(server, product);
  addReview(server, own);
  notify(server, user);
  serveSupport(server, user);
  const {live} = serveLive(server, user, own);
  server.on(aboutRoute, () => ({...sampleAnswer(aboutRoute), live: true}));
  server.on(finishProviderSignInRoute, () => ({ticket: 'ticket', label: 'an@example.com'}));
  serveSamples(server);
  const request = addReturn(server, sold);
  return {server, user, own, product, variant, delivered, sold, unpaid, request, live};
}

export type Market = ReturnType<typeof openMarket>;

/** Starts the app on the phone's own services. Only the network is the test's. */
export async function openPhone(linkIn: (market: Market) => string, signedIn = true) {
  const market = openMarket();
  const {server, user} = market;
  const services = {
    ...phoneServices('https://market.test'),
    server: {url: 'https://market.test', adapter: server.adapter},
    sockets: server.sockets,
  };
  await services.storage.removeItem('persist:root');
  // Without it, the app would not wait for an identity provider's answer.
  await services.secrets.setItem(VERIFIER, 'v'.repeat(43));
  await renderApp(server, {user: signedIn ? user : undefined, link: linkIn(market), services});
  await wait(1000);
  return market;
}
