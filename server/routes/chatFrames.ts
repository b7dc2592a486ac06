import {z} from 'zod';
import {type ChatEvent, chatSendSchema, clientIdSchema} from '../../models/chat';
import {parseOrRefuse, Refusal} from '../../models/refusals';
import {busy} from '../platform/http/failures';
import {Unavailable} from '../platform/Unavailable';
import {authorize, onBehalfOf} from '../usecases/accounts/authorize';
import type {Context} from '../usecases/context';
import {askSupport} from '../usecases/support/askSupport';

const MOST_FRAMES_WAITING = 50;
const PAUSE_SECONDS = 5;

const namedSchema = z.object({clientId: clientIdSchema});

/** Takes one socket's frames in the order sent, and ends each with its answer or its refusal. */
export function takeChatFrames(
  context: Context,
  token: string,
  send: (event: ChatEvent) => void,
): (frame: unknown) => void {
  let previous = Promise.resolve();
  let waiting = 0;

  function refuse(frame: unknown, err: unknown): void {
    const refusal = err instanceof Refusal ? err : new Refusal('server_error');
    if (refusal !== err) {
      context.log.error({err}, 'A chat message failed');
    }
    const {clientId} = namedSchema.safeParse(frame).data ?? {};
    send({
      type: 'chat.refused',
      clientId,
      status: refusal.status,
      ...refusal.bodyIn(context.language),
    });
  }

  async function answer(frame: unknown): Promise<void> {
    const question = parseOrRefuse(chatSendSchema, frame, context.language);
    const user = await authorize(context, 'buyer', token);
    const own = {...context, transaction: onBehalfOf(user, context.transaction)};
    send({
      type: 'chat.done',
      clientId: question.clientId,
      answer: await askSupport(own, user, question),
    });
  }

  return frame => {
    if (frame === undefined) {
      return refuse(frame, new Refusal('unreadable_request'));
    }
    if (waiting >= MOST_FRAMES_WAITING) {
      const pause = {values: {seconds: PAUSE_SECONDS}, retryAfterSeconds: PAUSE_SECONDS};
      return refuse(frame, new Refusal('too_many_messages', pause));
    }
    waiting += 1;
    previous = previous.then(async () => {
      await answer(frame).catch(err => refuse(frame, err instanceof Unavailable ? busy : err));
      waiting -= 1;
    });
  };
}
