import {SECOND} from '../../models/time';
import {WaitingLine} from '../platform/WaitingLine';

export interface Letter {
  to: string;
  subject: string;
  /** Plain text only, so nothing that a user wrote can become markup. */
  text: string;
}

export interface Mail {
  send(letter: Letter): Promise<void>;
}

export function smtpMail(url: string, from: string): Mail {
  const patience = 10 * SECOND;
  const options = {
    url,
    connectionTimeout: patience,
    greetingTimeout: patience,
    socketTimeout: patience,
  };
  const line = new WaitingLine({
    name: 'mail',
    places: 32,
    patienceMs: patience / 2,
    mostWaiting: 500,
  });
  return {
    async send(letter) {
      const {default: nodemailer} = await import('nodemailer');
      await line.run(() => nodemailer.createTransport(options).sendMail({from, ...letter}));
    },
  };
}
