import type {Sms} from '../../server/partners/sms';
import type {Clock} from '../../server/platform/clock';
import type {SentSms} from '../contracts/controls';

const MOST_KEPT = 1000;

export interface SmsInbox extends Sms {
  /** Newest first. */
  read(phone?: string): SentSms[];
}

export function createSmsInbox(clock: Clock): SmsInbox {
  let messages: SentSms[] = [];
  return {
    async send(phone, text) {
      messages = [{phone, text, at: clock.now().toISOString()}, ...messages].slice(0, MOST_KEPT);
    },
    read: phone => messages.filter(message => !phone || message.phone === phone),
  };
}
