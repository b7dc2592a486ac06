import type {Socket} from 'node:net';
import type {FastifyInstance} from 'fastify';
import {SECOND} from '../../../models/time';

const LOOK_EVERY = SECOND / 10;
const GOING_AWAY = 1001;
const LONGEST_GOODBYE = 2 * SECOND;

/** Closing waits for requests under way, and would also wait for connections that carry none. */
export function closeConnectionsOnceIdle(http: FastifyInstance): void {
  const connections = new Set<Socket>();
  http.server.on('connection', (socket: Socket) =>
    connections.add(socket.once('close', () => connections.delete(socket))),
  );
  function closeIdle(): void {
    http.server.closeIdleConnections();
    // Node does not count as idle one that has never been used.
    connections.forEach(socket => socket.bytesRead === 0 && socket.destroy());
  }
  http.addHook('preClose', async () => {
    const looking = setInterval(closeIdle, LOOK_EVERY).unref();
    http.server.once('close', () => clearInterval(looking));
  });
}

/** Tells each socket to come back, and drops those whose phones no longer answer. */
export async function dismissSockets(this: FastifyInstance): Promise<void> {
  const {clients} = this.websocketServer;
  clients.forEach(socket => socket.close(GOING_AWAY));
  this.websocketServer.close();
  setTimeout(() => clients.forEach(socket => socket.terminate()), LONGEST_GOODBYE).unref();
}
