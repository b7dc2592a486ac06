import type {Subject} from '../../models/assistant';
import {askRoute} from '../../models/chat';
import type {Client} from './Client';

/** Gives a function that sends the next message of one conversation and gives the reply. */
export function conversation(person: Client, subject: Subject = {}) {
  let threadId: string | undefined;
  return async (text: string) => {
    const answer = await person.call(askRoute, {text, threadId, ...subject});
    threadId = answer.threadId;
    return {...answer.reply, text: answer.text.replaceAll('\u00a0', ' ')};
  };
}

export function idsOf(cards: {id: string}[]) {
  return cards.map(({id}) => id);
}
