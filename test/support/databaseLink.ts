import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import pg from 'pg';
import {LOOPBACK} from '../../dev/server/ports';

/** A way to a test's database that can be cut, as when PostgreSQL stops, or go silent. */
export async function openDatabaseLink(databaseUrl: string) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
  const sockets = new Set<Socket>();
  const state = {isCut: false, refused: 0, losesCommit: false};

  const relay = createServer(near => {
    if (state.isCut) {
      state.refused += 1;
      return near.resetAndDestroy();
    }
    const far = connect(target);
    let isQueue = false;
    near.once('data', greeting => (isQueue = greeting.includes('pgboss')));
    far.on('data', answer => {
      if (state.losesCommit && !isQueue && answer.includes('COMMIT\0')) {
        state.losesCommit = false;
        near.destroy();
      }
    });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => {}).on('close', () => to.destroy());
      from.pipe(to);
    }
  });
  await once(relay.listen(0, LOOPBACK).unref(), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', LOOPBACK);
  url.searchParams.set('port', String((relay.address() as AddressInfo).port));
  return {
    url: url.href,
    state,
    cut() {
      state.isCut = true;
      sockets.forEach(socket => socket.destroy());
    },
    mend: () => (state.isCut = false),
    /** The next commit happens, and its connection breaks in place of the answer. */
    loseCommit: () => (state.losesCommit = true),
    /** Open connections carry nothing more, though new ones work. */
    silence: () => sockets.forEach(socket => socket.unpipe()),
  };
}
