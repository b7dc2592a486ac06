import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {SetupProblem} from './SetupProblem';

export const LOOPBACK = '127.0.0.1';

/** Holds a port, or any free one for 0, because a server must know its address before it listens. */
export async function holdPort(wanted: number): Promise<{port: number; release(): void}> {
  const holder = createServer(socket => socket.once('data', () => socket.destroy()));
  holder.on('connection', socket => socket.on('error', () => socket.destroy()));
  await once(holder.listen(wanted, LOOPBACK).unref(), 'listening').catch(({code}) => {
    const why = code === 'EADDRINUSE' ? 'is taken' : 'may not be used';
    throw new SetupProblem(`Port ${wanted} ${why}. Set PORT to a free one.`);
  });
  return {port: (holder.address() as AddressInfo).port, release: () => holder.close()};
}
