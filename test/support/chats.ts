import {askRoute, chatHistoryRoute, chatModeRoute} from '../../models/chat';
import type {Person} from './Client';

/** Asks for a person and writes to them. Gives the thread's id and its last position. */
export async function handedOff(person: Person, text = 'Cho mình gặp nhân viên') {
  const {id} = await person.call(chatModeRoute, {mode: 'human'});
  const {question} = await person.call(askRoute, {threadId: id, text});
  return {id, position: question.position};
}

/** Oldest first. */
export async function messagesOf(person: Person) {
  return (await person.call(chatHistoryRoute, {limit: 100})).items.toReversed();
}

export async function authorsOf(person: Person) {
  return (await messagesOf(person)).map(({author}) => author);
}
