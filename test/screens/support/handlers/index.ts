import {MemoryServer} from '../MemoryServer';
import {serveAccounts} from './accounts';

export function createServer(): MemoryServer {
  const server = new MemoryServer();
  serveAccounts(server);
  return server;
}
