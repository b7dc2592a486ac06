import type {TFunction} from 'i18next';
import type {ReturnActor, ReturnMove} from '../../../models/returnFlow';
import type {ReturnDetail} from '../../../models/returns';
import {reasonText} from './components/ReturnStatus';

/** Something that one party said or showed. */
export interface Statement {
  by: ReturnActor;
  title: string;
  words: string;
  photos: string[];
  at: string;
}

const speakers: Partial<Record<string, ReturnActor>> = {
  rejected: 'seller',
  appealed: 'buyer',
  disputed: 'seller',
  ruled_return: 'operator',
  ruled_refund: 'operator',
  ruled_out: 'operator',
} satisfies Partial<Record<ReturnMove, ReturnActor>>;

/** The timeline, without the words that the statements already show. */
export function bareEventsOf({events}: ReturnDetail): ReturnDetail['events'] {
  return events.map(event =>
    event.code === 'requested' || speakers[event.code] ? {...event, note: ''} : event,
  );
}

/** The request, then each answer to it. */
export function statementsOf(t: TFunction, request: ReturnDetail): Statement[] {
  const {note, photos, createdAt, events, sellerPhotos} = request;
  const answers = events.flatMap(({code, description, note: words, at}) => {
    const by = speakers[code];
    const shown = code === 'disputed' ? sellerPhotos : [];
    return by ? {by, title: description, words, photos: shown, at} : [];
  });
  const title = t('returns.askedBecause', {reason: reasonText(t, request)});
  return [{by: 'buyer', title, words: note, photos, at: createdAt}, ...answers];
}
