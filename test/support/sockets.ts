import {randomUUID} from 'node:crypto';
import {WebSocket} from 'undici';
import {expect, onTestFinished} from 'vitest';
import {SOCKET_PATH} from '../../models/socket';

/** Opens a socket that keeps what it hears, and is closed after the test. */
export function dial(address: string) {
  const socket = new WebSocket(address);
  const messages: any[] = [];
  socket.onmessage = ({data}) => messages.push(...[JSON.parse(data)].flat());
  onTestFinished(() => socket.close());
  return {
    socket,
    messages,
    /** Settles with the close code. */
    closed: new Promise<number>(resolve => (socket.onclose = ({code}) => resolve(code))),
    hears: (message: object) =>
      expect.poll(() => messages, {interval: 5}).toContainEqual(expect.objectContaining(message)),
  };
}

/** A user's socket, once it is ready and with nothing heard yet. */
export async function listenAs(
  {url, accessToken}: {url: string; accessToken?: string},
  language = 'vi',
) {
  const line = dial(`${url}${SOCKET_PATH}?token=${accessToken}&language=${language}`);
  await line.hears({type: 'ready'});
  line.messages.length = 0;
  return line;
}

/** Until the server has taken all that was sent on this socket, and all that it sent has arrived. */
export async function caughtUp(line: ReturnType<typeof dial>) {
  const clientId = randomUUID();
  line.socket.send(JSON.stringify({type: 'chat.send', clientId}));
  await line.hears({type: 'chat.refused', clientId});
}
