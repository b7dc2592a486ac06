import {EventEmitter} from 'node:events';
import type {User} from '../../../models/accounts';
import {type ServerMessage, SOCKET_PING_SECONDS, SOCKET_SIGNED_OUT} from '../../../models/socket';
import {SECOND} from '../../../models/time';
import type {SocketEvents, SocketTransport} from '../../../src/device/socket';

const BROKEN = 1006;

/** The server's socket, as an event emitter. Follow a `push` or a `drop` with `wait`. */
export class SocketEmitter implements SocketTransport {
  /** `silent` is a dead connection: nothing arrives, not even its end. */
  state: 'up' | 'down' | 'silent' = 'up';
  readonly attempts: {url: string; at: number}[] = [];
  /** Takes what the app sends. */
  onSent?: (frame: unknown) => void;
  private readonly emitter = new EventEmitter();

  constructor(private readonly userOf: (token: string) => User | undefined) {}

  get connections() {
    return this.emitter.listenerCount('drop');
  }

  /** Sends one message, or a batch, to this user's open sockets. */
  push(userId: string, frame: ServerMessage | ServerMessage[]) {
    this.emitter.emit(userId, frame);
  }

  drop(code = BROKEN) {
    this.emitter.emit('drop', code);
  }

  open(url: string, {onFrame, onClose}: SocketEvents) {
    this.attempts.push({url, at: Date.now()});
    const userId = this.userOf(/token=([^&]*)/.exec(url)![1]!)?.id ?? '';
    const send = (frame: ServerMessage) => this.state === 'up' && onFrame(JSON.stringify(frame));
    const pings = setInterval(() => send({type: 'ping'}), SOCKET_PING_SECONDS * SECOND);
    const handshake = setTimeout(() => {
      if (this.state === 'down' || !userId) {
        onClose(userId ? BROKEN : SOCKET_SIGNED_OUT);
      } else {
        send({type: 'ready'});
      }
    }, 0);
    this.emitter.on(userId, send).on('drop', onClose);
    return {
      send: (text: string) => setTimeout(() => this.onSent?.(JSON.parse(text)), 0),
      close: () => {
        clearTimeout(handshake);
        clearInterval(pings);
        this.emitter.off(userId, send).off('drop', onClose);
      },
    };
  }
}
