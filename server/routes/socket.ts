import websocket, {type WebSocket} from '@fastify/websocket';
import type {FastifyInstance} from 'fastify';
import limitConcurrency from 'p-limit';
import {z} from 'zod';
import {defaultLanguage, languages} from '../../models/language';
import {liveFrameSchema} from '../../models/liveComments';
import {Refusal} from '../../models/refusals';
import {SOCKET_PATH, SOCKET_PING_SECONDS, SOCKET_SIGNED_OUT} from '../../models/socket';
import {SECOND} from '../../models/time';
import {newId} from '../platform/ids';
import {dismissSockets} from '../platform/http/draining';
import {findUserOfSession} from '../records/users';
import type {Context} from '../usecases/context';
import {sessionTopic, userTopic} from '../usecases/steps/announce';
import {takeChatFrames} from './chatFrames';
import {readFrame, send} from './frames';
import type {Rooms} from './liveFrames';

const LARGEST_FRAME_BYTES = 16 * 1024;
const MOST_SOCKETS_PER_USER = 20;
const TRY_AGAIN = 1013;
const TOO_MANY = 'Too many sockets are open for this user';
const GREETINGS_AT_ONCE = 2;

const querySchema = z.object({
  token: z.string().catch(''),
  language: z.enum(languages).catch(defaultLanguage),
  lives: z.enum(['all', 'joined']).catch('all'),
});

interface Connection {
  id: string;
  /** How many sockets its user had when it opened, as far as the servers have said. */
  earlier: number;
  socket: WebSocket;
  sessionId: string;
  expiresAt: number;
  /** Until its session is found, it may hold a token that was signed out, and is told nothing. */
  isGreeted: boolean;
  answeredPing: boolean;
}

/** Without `held`, it asks the other servers how many older sockets they hold for the user. */
interface Census {
  userId: string;
  asker: string;
  held?: number;
}

/** Serves the socket, and gives the way to close those whose tokens have expired. */
export async function mountSocket(
  http: FastifyInstance,
  context: Context,
  rooms: Rooms,
): Promise<() => Promise<void>> {
  const {broadcast, tokens, clock, database, log} = context;
  const byUser = new Map<string, Set<Connection>>();
  const everyConnection = (): Connection[] => [...byUser.values()].flatMap(own => [...own]);

  // Nothing is stored, so a server that dies leaves no sockets on the count.
  const tellOthers = broadcast.peers<Census>('sockets', ({userId, asker, held}) => {
    const own = [...(byUser.get(userId) ?? [])];
    const asking = own.find(({id}) => id === asker);
    // Ids grow with time. A socket that opened while the question travelled must not oust its asker.
    const older = own.filter(({id}) => id < asker).length;
    if (held === undefined && older > 0) {
      tellOthers({userId, asker, held: older});
    } else if (asking && held) {
      asking.earlier += held;
      if (asking.earlier >= MOST_SOCKETS_PER_USER) {
        asking.socket.close(TRY_AGAIN, TOO_MANY);
      }
    }
  });

  // A sign-out may be among what this socket has not heard.
  async function greet(connection: Connection): Promise<void> {
    const {socket, sessionId} = connection;
    try {
      connection.isGreeted = (await findUserOfSession(database, sessionId)) !== undefined;
      return connection.isGreeted ? send(socket, {type: 'ready'}) : socket.close(SOCKET_SIGNED_OUT);
    } catch (err) {
      log.warn({err}, "A socket's session could not be checked");
      socket.close(TRY_AGAIN);
    }
  }

  await http.register(websocket, {
    preClose: dismissSockets,
    options: {maxPayload: LARGEST_FRAME_BYTES},
    // A broken or oversized frame is the client's fault, and `ws` has already told it which.
    errorHandler(err, socket) {
      log.info({err}, 'A socket failed');
      socket.close();
    },
  });
  // The plugin would log the whole address, token and all, of a socket opened on another route.
  http.addHook('onRequest', (request, _, done) =>
    request.ws && request.routeOptions.url !== SOCKET_PATH
      ? done(new Refusal('not_found'))
      : done(),
  );
  http.get(SOCKET_PATH, {websocket: true}, async (socket, request) => {
    const {token, language, lives} = querySchema.parse(request.query);
    const claims = tokens.readAccess(token);
    if (!claims) {
      return socket.close(SOCKET_SIGNED_OUT);
    }
    const own = byUser.get(claims.sub) ?? new Set();
    if (own.size >= MOST_SOCKETS_PER_USER) {
      return socket.close(TRY_AGAIN, TOO_MANY);
    }

    const connection: Connection = {
      id: newId(),
      earlier: own.size,
      socket,
      sessionId: claims.sid,
      expiresAt: claims.exp * SECOND,
      isGreeted: false,
      answeredPing: true,
    };
    byUser.set(claims.sub, own.add(connection));
    tellOthers({userId: claims.sub, asker: connection.id});
    const subscriptions = [
      broadcast.listen(
        userTopic(claims.sub),
        message => connection.isGreeted && send(socket, message[language]),
      ),
      broadcast.listen(sessionTopic(claims.sid), () => socket.close(SOCKET_SIGNED_OUT)),
    ];
    socket.on('pong', () => (connection.answeredPing = true));
    socket.once('close', () => {
      subscriptions.forEach(stop => stop());
      own.delete(connection);
      if (own.size === 0) {
        byUser.delete(claims.sub);
      }
    });

    // Frames that are sent early wait unread.
    socket.pause();
    await greet(connection);
    socket.resume();
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const takeChat = takeChatFrames({...context, language}, token, event => send(socket, event));
    const takeLive = rooms.admit({socket, userId: claims.sub}, language, lives === 'all');
    socket.on('message', data => {
      const frame = readFrame(data);
      const forRoom = liveFrameSchema.safeParse(frame).data;
      // Chat refuses whatever is meant for neither.
      return forRoom ? takeLive(forRoom) : takeChat(frame);
    });
  });

  const heartbeat = setInterval(() => {
    for (const connection of everyConnection()) {
      if (connection.answeredPing) {
        connection.answeredPing = false;
        connection.socket.ping();
        send(connection.socket, {type: 'ping'});
      } else {
        connection.socket.terminate();
      }
    }
  }, SOCKET_PING_SECONDS * SECOND);
  http.addHook('onClose', async () => clearInterval(heartbeat));
  // Each client refetches when it is greeted, so they are not all greeted at once.
  const inTurn = limitConcurrency(GREETINGS_AT_ONCE);
  broadcast.onGap(() => {
    inTurn.clearQueue();
    everyConnection().forEach(connection => inTurn(greet, connection));
  });

  return async function closeExpiredSockets() {
    const now = clock.now().getTime();
    everyConnection()
      .filter(({expiresAt}) => expiresAt <= now)
      .forEach(({socket}) => socket.close(SOCKET_SIGNED_OUT));
  };
}
