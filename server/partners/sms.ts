import type {Mail} from './mail';

export interface Sms {
  /** `phone` is in E.164. */
  send(phone: string, text: string): Promise<void>;
}

/** Sends through a mail-to-SMS gateway. `{phone}` in the pattern becomes `84912345678`. */
export function smsByMail(mail: Mail, addressPattern: string): Sms {
  return {
    send: (phone, text) =>
      mail.send({
        to: addressPattern.replace('{phone}', phone.slice(1)),
        subject: 'Tan Xuong',
        text,
      }),
  };
}
