import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {SetupProblem} from './SetupProblem';

export const LOOPBACK = '127.0.0.1';

// Below the ports that systems hand out, so none is given away between its release and its use.
const OWN_PORTS = [11_000, 32_768] as const;

/** Holds a port, or any free one for 0, because a server must know its address before it listens. */
export async function holdPort(wanted: number): Promise<{port: number; release(): void}> {
  const port = wanted || randomInt(...OWN_PORTS);
  const holder = createServer(socket => socket.once('data', () => socket.destroy()));
  holder.on('connection', socket => socket.on('error', () => socket.destroy()));
  try {
    await once(holder.listen(port, LOOPBACK).unref(), 'listening');
  } catch (error) {
    const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    if (isTaken && !wanted) {
      return holdPort(0);
    }
    const why = isTaken ? 'is taken' : 'may not be used';
    throw new SetupProblem(`Port ${port} ${why}. Set PORT to a free one.`);
  }
  return {port, release: () => holder.close()};
}
