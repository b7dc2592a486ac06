import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {afterAll} from 'vitest';

/** A real SMTP server on a free loopback port. Await it at the top of a test file. */
export async function openMailServer() {
  const letters: {to: string[]; source: string}[] = [];
  const state = {down: false};
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_, done) =>
      done(state.down ? Object.assign(new Error('Try later'), {responseCode: 421}) : undefined),
    async onData(stream, {envelope}, done) {
      letters.push({to: envelope.rcptTo.map(({address}) => address), source: await text(stream)});
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise(closed => smtp.close(closed)));
  return {url: `smtp://127.0.0.1:${listener.address().port}`, letters, state};
}
