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
  const options = {
    url,
    connectionTimeout: patience,
    greetingTimeout: patience,
    socketTimeout: patience,
  };
  return {
    async send(letter) {
      const {default: nodemailer} = await import('nodemailer');
      await nodemailer.createTransport(options).sendMail({from, ...letter});
    },
  };
}
