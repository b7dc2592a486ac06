import {EventEmitter} from 'node:events';
import pg from 'pg';
import type {Logger} from 'pino';
import {SECOND} from '../../models/time';
import {newId} from './ids';

const CHANNEL = 'broadcast';
const GAP = 'gap';
const GATHER_MS = 10;
const PATIENCE = 10 * SECOND;
// NOTIFY carries 8,000 bytes, and a character may take four.
const PIECE = /[^]{1,1900}/gu;

/** Carries messages to the listeners in every server process. It keeps nothing. */
export interface Broadcast<Message> {
  publish(topic: string, message: Message): void;
  /** Gives the way to stop listening. */
  listen(topic: string, listener: (message: Message) => void): () => void;
  /** Called once messages flow again after some may have been missed. */
  onGap(listener: () => void): void;
  close(): Promise<void>;
}

export async function openBroadcast<Message>(
  url: string,
  log: Logger,
): Promise<Broadcast<Message>> {
  const topics = new EventEmitter().setMaxListeners(0);
  const self = newId();
  let outgoing: [string, Message?][] = [];
  let client: pg.Client;
  let reconnection: NodeJS.Timeout | undefined;
  let closed = false;

  // The pieces of one statement arrive together and in order.
  let incoming = '';
  function receive({payload = ''}: pg.Notification): void {
    const [, sender, left, piece] = /^(\S+) (\d+) ([^]*)$/.exec(payload) ?? [];
    if (sender === undefined || sender === self) {
      return;
    }
    incoming += piece;
    if (left === '0') {
      const batch: typeof outgoing = JSON.parse(incoming);
      incoming = '';
      batch.forEach(([topic, message]) => topics.emit(topic, message));
    }
  }

  function flush(): void {
    const pieces = JSON.stringify(outgoing).match(PIECE) ?? [];
    outgoing = [];
    const payloads = pieces.map((piece, at) => `${self} ${pieces.length - at - 1} ${piece}`);
    client
      .query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload', [CHANNEL, payloads])
      .catch(err => closed || log.warn({err}, 'Messages did not reach the other servers'));
  }

  function publish(topic: string, message?: Message): void {
    topics.emit(topic, message);
    if (outgoing.push([topic, message]) === 1) {
      setTimeout(flush, GATHER_MS);
    }
  }

  async function connect(): Promise<void> {
    incoming = '';
    client = new pg.Client({
      connectionString: url,
      application_name: CHANNEL,
      connectionTimeoutMillis: PATIENCE,
      keepAlive: true,
      keepAliveInitialDelayMillis: PATIENCE,
      pipeline: true,
    });
    client.on('notification', receive);
    client.on('error', err => log.warn({err}, 'The broadcast connection was lost'));
    client.once('end', () => {
      reconnection = closed ? undefined : setTimeout(reconnect, SECOND);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  }

  function reconnect(): void {
    connect().then(
      () => publish(GAP), // The other servers have missed our messages too.
      () => client.end(), // Its end starts the next try.
    );
  }

  await connect();
  return {
    publish,
    listen(topic, listener) {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },
    onGap: listener => topics.on(GAP, listener),
    async close() {
      closed = true;
      clearTimeout(reconnection);
      await client.end();
    },
  };
}
