import type {Mail} from '../../server/partners/mail';
import type {Clock} from '../../server/platform/clock';
import type {SentLetter} from '../contracts/partners';

const MOST_KEPT = 200;

export interface MailInbox extends Mail {
  /** Newest first. */
  letters: SentLetter[];
}

export function createMailInbox(clock: Clock): MailInbox {
  const letters: SentLetter[] = [];
  return {
    letters,
    async send(letter) {
      letters.unshift({...letter, at: clock.now().toISOString()});
      letters.splice(MOST_KEPT);
    },
  };
}
