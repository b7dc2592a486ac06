import nodemailer from 'nodemailer';
import {SECOND} from '../../models/time';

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
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: patience,
    greetingTimeout: patience,
    socketTimeout: patience,
  });
  return {
    async send(letter) {
      await transport.sendMail({from, ...letter});
    },
  };
}
