import {MemoryServer} from '../MemoryServer';
import {serveAccounts} from './accounts';
import {serveCart} from './cart';
import {serveCatalogue} from './catalogue';
import {serveCheckout} from './checkout';
import {serveMemberships} from './memberships';
import {serveNotifications} from './notifications';
import {serveOrders} from './orders';
import {servePlaces} from './places';
import {serveReturns} from './returns';
import {serveReviews} from './reviews';
import {serveSellerOrders} from './sellerOrders';
import {serveSellerProducts} from './sellerProducts';
import {serveStores} from './stores';
import {serveWorkbench} from './workbench';
import {serveSuggestions} from './suggestions';

export function createServer(): MemoryServer {
  const server = new MemoryServer();
  serveAccounts(server);
  serveCatalogue(server);
  serveSuggestions(server);
  serveCart(server);
  serveCheckout(server);
  serveMemberships(server);
  serveNotifications(server);
  serveOrders(server);
  servePlaces(server);
  serveStores(server);
  serveSellerProducts(server);
  serveSellerOrders(server);
  serveReturns(server);
  serveReviews(server);
  serveWorkbench(server);
  return server;
}
