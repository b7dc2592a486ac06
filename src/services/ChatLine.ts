import type {ChatAnswer, ChatQuestion} from '../../models/chat';
import type {ServerMessage} from '../../models/socket';
import {SECOND} from '../../models/time';
import type {SocketLine} from '../device/socket';
import type {Outcome} from './http';

const PATIENCE = 15 * SECOND;

export type NamedQuestion = ChatQuestion & {clientId: string};

/** The sending side of the app's socket. */
export class ChatLine {
  private line?: SocketLine;
  private readonly waiting = new Map<string | undefined, (outcome?: Outcome<ChatAnswer>) => void>();

  /** Gives nothing if there is no socket, or it ends or goes quiet before the answer. */
  send(question: NamedQuestion): Promise<Outcome<ChatAnswer> | undefined> {
    return new Promise(resolve => {
      if (!this.line) {
        return resolve(undefined);
      }
      const settle = (outcome?: Outcome<ChatAnswer>): void => {
        clearTimeout(timer);
        this.waiting.delete(question.clientId);
        resolve(outcome);
      };
      const timer = setTimeout(() => settle(), PATIENCE);
      this.waiting.set(question.clientId, settle);
      this.line.send(JSON.stringify({type: 'chat.send', ...question}));
    });
  }

  hear(message: ServerMessage, line: SocketLine): void {
    if (message.type === 'ready') {
      this.line = line;
    } else if (message.type === 'chat.done') {
      this.waiting.get(message.clientId)?.({data: message.answer});
    } else if (message.type === 'chat.refused') {
      const outcome: Outcome<never> = {
        error: message.status < 500 ? {...message, kind: 'refused'} : {kind: 'server'},
      };
      // Only HTTP can renew a token.
      this.waiting.get(message.clientId)?.(message.status === 401 ? undefined : outcome);
    }
  }

  lose(): void {
    this.line = undefined;
    this.waiting.forEach(settle => settle());
  }
}
