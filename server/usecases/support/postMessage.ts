import type {ChatMessage} from '../../../models/chat';
import {Refusal} from '../../../models/refusals';
import {later, MINUTE, SECOND} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {countSending, insertMessage, type NewMessage, type ThreadRow} from '../../records/chats';
import {readOperators} from '../../records/handoffViews';
import type {Context} from '../context';
import {push, userTopic} from '../steps/announce';
import {showMessage} from './showChat';

export async function refuseFlood(
  context: Context,
  tx: Transaction,
  thread: ThreadRow,
): Promise<void> {
  const {sentInMinute, minuteBeganAt} = await countSending(tx, thread.id);
  if (sentInMinute > context.limits.messagesPerMinute) {
    const seconds = Math.ceil((later(minuteBeganAt, MINUTE).getTime() - tx.now.getTime()) / SECOND);
    throw new Refusal('too_many_messages', {values: {seconds}, retryAfterSeconds: seconds});
  }
}

/** Adds a message to a locked thread, and tells everyone who may be watching it. */
export async function postMessage(
  context: Context,
  tx: Transaction,
  thread: ThreadRow,
  written: NewMessage,
): Promise<ChatMessage> {
  const message = await showMessage(context, tx, await insertMessage(tx, thread.id, written));
  push(context, tx, userTopic(thread.userId), () => ({type: 'chat.message', ...message}));
  if (thread.mode === 'human' || message.switchedTo) {
    for (const operator of await readOperators(tx)) {
      push(context, tx, userTopic(operator.id), () => ({type: 'chat.inbox'}));
    }
  }
  return message;
}
