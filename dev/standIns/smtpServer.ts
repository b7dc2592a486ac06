import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK} from '../server/ports';

export interface SmtpServer {
  url: string;
  letters: {to: string[]; source: string}[];
  /** While it is `down` it refuses every connection, and while `hung` it never greets one. */
  state: {down: boolean; hung: boolean};
  close(): Promise<void>;
}

/** A real SMTP server on a free loopback port, which keeps what it is sent. */
export async function startSmtpServer(): Promise<SmtpServer> {
  const letters: SmtpServer['letters'] = [];
  const state = {down: false, hung: false};
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_, done) {
      if (!state.hung) {
        done(state.down ? Object.assign(new Error('Try later'), {responseCode: 421}) : undefined);
      }
    },
    onData(stream, {envelope}, done) {
      text(stream).then(source => {
        letters.push({to: envelope.rcptTo.map(({address}) => address), source});
        done();
      }, done);
    },
  });
  smtp.on('error', () => {}); // A sender that is killed resets its connection.
  const listener = smtp.listen(0, LOOPBACK);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
    letters,
    state,
    close: () => new Promise(closed => smtp.close(closed)),
  };
}
