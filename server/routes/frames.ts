import type {WebSocket} from '@fastify/websocket';
import type {ServerMessage} from '../../models/socket';

const MOST_UNSENT_BYTES = 256 * 1024;
const AS_TEXT = {binary: false};

export function frameOf(message: ServerMessage | ServerMessage[]): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export function sendFrame(socket: WebSocket, frame: Buffer): void {
  // A client that cannot keep up is dropped. It reconnects and refetches.
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) {
    socket.terminate();
  } else {
    socket.send(frame, AS_TEXT);
  }
}

export function send(socket: WebSocket, message: ServerMessage): void {
  sendFrame(socket, frameOf(message));
}

/** Nothing if it is not JSON. */
export function readFrame(data: unknown): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}
