import {MemoryServer} from '../MemoryServer';
import {serveAccounts} from './accounts';
import {serveCart} from './cart';
import {serveCatalogue} from './catalogue';
import {serveCheckout} from './checkout';
import {serveOrders} from './orders';

export function createServer(): MemoryServer {
  const server = new MemoryServer();
  serveAccounts(server);
  serveCatalogue(server);
  serveCart(server);
  serveCheckout(server);
  serveOrders(server);
  return server;
}
