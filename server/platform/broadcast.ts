import {EventEmitter} from 'node:events';
import pg from 'pg';
import type {Logger} from 'pino';
import {SECOND} from '../../models/time';
import {connectingTo, isUnanswered, onceDatabaseAnswers, PATIENCE} from './connections';
import {newId} from './ids';

const CHANNEL = 'broadcast';
const GAP = 'gap';
const SILENCE = 'silence';
const PULSE = 'pulse';
const GATHER_MS = 10;
const PULSE_EVERY = 2 * SECOND;
const MOST_PULSES_MISSED = 5;
// NOTIFY carries 8,000 bytes, and a character may take four.
const PIECE = /[^]{1,1900}/gu;

/** Hears what the other processes say on a topic, and gives the way to tell them. */
export type Peers = <Note>(topic: string, hear: (note: Note) => void) => (note: Note) => void;

/** Carries messages to the listeners in every server process. It keeps nothing. */
export interface Broadcast<Message> {
  publish(topic: string, message: Message): void;
  /** Gives the way to stop listening. */
  listen(topic: string, listener: (message: Message) => void): () => void;
  peers: Peers;
  /** Called once messages flow again after some may have been missed. */
  onGap(listener: () => void): void;
  /** Says that some messages may never have been published. */
  reportGap(): void;
  /** Called when the database's host has stopped answering, which the pulse is the first to notice. */
  onSilence(listener: () => void): void;
  close(): Promise<void>;
}

/** Those that use this database. A machine that has died leaves its connection, but no pulse. */
export async function countProcesses(client: pg.Client): Promise<number> {
  const {rows} = await client.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1
      AND coalesce(state_change, now()) > now() - $2 * interval '1 ms'`,
    [CHANNEL, PULSE_EVERY * MOST_PULSES_MISSED],
  );
  return rows.length;
}

export async function openBroadcast<Message>(
  url: string,
  log: Logger,
): Promise<Broadcast<Message>> {
  const topics = new EventEmitter().setMaxListeners(0);
  const self = newId();
  let outgoing: [string, unknown?][] = [];
  let client: pg.Client;
  let reconnection: NodeJS.Timeout | undefined;
  let isListening = false;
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

  async function flush(): Promise<void> {
    const batch = outgoing;
    outgoing = [];
    if (!isListening || batch.length === 0) {
      return;
    }
    const pieces = JSON.stringify(batch).match(PIECE) ?? [];
    const payloads = pieces.map((piece, at) => `${self} ${pieces.length - at - 1} ${piece}`);
    const used = client;
    await used
      .query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload', [CHANNEL, payloads])
      .catch(err => {
        log.warn({err}, 'Messages did not reach the other servers');
        if (isUnanswered(err)) {
          topics.emit(SILENCE);
        }
        return used.end(); // The next connection tells them so.
      });
  }

  function tellOthers(topic: string, message?: unknown): void {
    if (outgoing.push([topic, message]) === 1) {
      setTimeout(flush, GATHER_MS);
    }
  }

  function publish(topic: string, message?: Message): void {
    topics.emit(topic, message);
    tellOthers(topic, message);
  }

  const peers: Peers = (topic, hear) => {
    topics.on(topic, hear);
    return note => tellOthers(topic, note);
  };

  // A process that dies takes its last messages with it, so silence without a goodbye is a gap.
  const pulsesMissed = new Map<string, number>();
  const sendPulse = peers<{from: string; isLast: boolean}>(PULSE, ({from, isLast}) => {
    if (isLast) {
      return pulsesMissed.delete(from);
    }
    // A newcomer would not miss a process that it had never heard.
    if (!pulsesMissed.has(from) && !closed) {
      sendPulse({from: self, isLast: false});
    }
    return pulsesMissed.set(from, 0);
  });
  function takePulses(): void {
    sendPulse({from: self, isLast: false});
    for (const [peer, missed] of isListening ? pulsesMissed : []) {
      pulsesMissed.set(peer, missed + 1);
      if (missed === MOST_PULSES_MISSED) {
        pulsesMissed.delete(peer);
        topics.emit(GAP);
      }
    }
  }

  async function connect(): Promise<void> {
    incoming = '';
    const opened = new pg.Client({
      ...connectingTo(url),
      application_name: CHANNEL,
      query_timeout: PATIENCE,
      pipeline: true,
    });
    client = opened;
    opened.on('notification', receive);
    opened.on('error', err => log.warn({err}, 'The broadcast connection was lost'));
    try {
      await opened.connect();
      await opened.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      void opened.end();
      throw error;
    }
    opened.once('end', reconnectSoon);
    isListening = true;
    sendPulse({from: self, isLast: false});
  }

  function reconnectSoon(): void {
    isListening = false;
    // The other servers have missed our messages too.
    const reconnect = (): Promise<void> => connect().then(() => publish(GAP), reconnectSoon);
    reconnection = closed ? undefined : setTimeout(reconnect, SECOND);
  }

  await onceDatabaseAnswers(log, connect);
  const pulse = setInterval(takePulses, PULSE_EVERY);
  return {
    publish,
    listen(topic, listener) {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },
    peers,
    onGap: listener => topics.on(GAP, listener),
    // Reconnecting tells everyone once the database answers, and only once for many reports.
    reportGap() {
      if (isListening) {
        isListening = false;
        void client.end();
      }
    },
    onSilence: listener => topics.on(SILENCE, listener),
    async close() {
      closed = true;
      clearInterval(pulse);
      clearTimeout(reconnection);
      sendPulse({from: self, isLast: true});
      await flush();
      isListening = false;
      await client.end();
    },
  };
}
