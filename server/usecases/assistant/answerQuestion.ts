import type {User} from '../../../models/accounts';
import type {AssistantAnswer, Subject} from '../../../models/assistant';
import {Refusal} from '../../../models/refusals';
import type {Context} from '../context';

export interface Question {
  text: string;
  subject?: Subject;
  /** What the last answer in this thread returned. */
  memory?: unknown;
  /** The messages before this one, oldest first. */
  history?: {from: 'user' | 'assistant'; text: string}[];
}

export interface Answered {
  answer: AssistantAnswer;
  memory: object;
}

export async function answerQuestion(
  _context: Context,
  _user: User,
  _question: Question,
): Promise<Answered> {
  throw new Refusal('assistant_unavailable');
}
