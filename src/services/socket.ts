import type {Language} from '../../models/language';
import {
  type ServerMessage,
  SOCKET_PATH,
  SOCKET_PING_SECONDS,
  SOCKET_SIGNED_OUT,
} from '../../models/socket';
import {SECOND} from '../../models/time';
import type {SocketLine, SocketTransport} from '../device/socket';

const FIRST_PAUSE = SECOND;
const LONGEST_PAUSE = 30 * SECOND;
const LONGEST_HANDSHAKE = 15 * SECOND;
const LONGEST_SILENCE = (SOCKET_PING_SECONDS + 10) * SECOND;

interface SocketOptions {
  transport: SocketTransport;
  serverUrl: string;
  language: Language;
  /** A good token other than the refused one, or nothing if none can be had now. */
  token(refused?: string): Promise<string | undefined>;
  onMessage(message: ServerMessage, line: SocketLine): void;
  onHangUp(): void;
}

/** Keeps a connection to the server open until the returned function is called. */
export function keepConnected(options: SocketOptions): () => void {
  const address = options.serverUrl.replace(/^http/, 'ws').replace(/\/$/, '') + SOCKET_PATH;
  let line: SocketLine | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let refusedToken: string | undefined;
  let failures = 0;
  let stopped = false;

  function after(milliseconds: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, milliseconds);
  }

  function hangUp(): void {
    const old = line;
    line = undefined;
    clearTimeout(timer);
    old?.close();
    options.onHangUp();
  }

  // The pause is partly random, so that phones do not all come back at once after a restart.
  function tryAgain(): void {
    hangUp();
    const pause = Math.min(LONGEST_PAUSE, FIRST_PAUSE * 2 ** failures++);
    after((pause * (1 + Math.random())) / 2, connect);
  }

  function receive(frame: string, from: SocketLine): void {
    failures = 0;
    after(LONGEST_SILENCE, tryAgain);
    [JSON.parse(frame) as ServerMessage | ServerMessage[]]
      .flat()
      .forEach(message => options.onMessage(message, from));
  }

  async function connect(): Promise<void> {
    const token = await options.token(refusedToken).catch(() => undefined);
    if (stopped) {
      return;
    }
    if (!token) {
      return tryAgain();
    }
    const opened: SocketLine = options.transport.open(
      `${address}?token=${token}&language=${options.language}&lives=joined`,
      {
        onFrame: frame => line === opened && receive(frame, opened),
        onClose(code) {
          if (line === opened) {
            refusedToken = code === SOCKET_SIGNED_OUT ? token : undefined;
            tryAgain();
          }
        },
      },
    );
    line = opened;
    after(LONGEST_HANDSHAKE, tryAgain);
  }

  void connect();
  return () => {
    stopped = true;
    hangUp();
  };
}
