import type {User} from '../../../models/accounts';
import {type AssistantAnswer, assistantAnswerSchema, type Subject} from '../../../models/assistant';
import {languageOf, needsPerson, understand} from '../../language/assistant/understand';
import type {Context} from '../context';
import {answerBuiltIn} from './answerBuiltIn';
import {answerByModel, type Said} from './answerByModel';
import {recall, remember} from './memory';
import {askerOf} from './skill';

interface Question {
  text: string;
  subject?: Subject;
  /** What the last answer in this thread returned. */
  memory?: unknown;
  /** The messages before this one, oldest first. */
  history?: Said[];
}

interface Answered {
  answer: AssistantAnswer;
  memory: object;
}

/** It writes nothing, and may wait for the carrier or the model, so it runs in no transaction. */
export async function answerQuestion(
  context: Context,
  user: User,
  question: Question,
): Promise<Answered> {
  const {text, history = []} = question;
  const memory = recall(question.memory, question.subject);
  const language = languageOf(text) ?? memory.language ?? context.language;
  const asker = askerOf(context, user, language);
  const model = context.languageModel;

  const [understood, byModel] = await Promise.all([
    understand(text),
    model && answerByModel(asker, model, [...history, {from: 'user', text}], memory),
  ]);
  const turn = byModel ?? (await answerBuiltIn(asker, text, understood, memory));
  const {
    products = [],
    orders = [],
    suggestions = [],
    confirmCancel = null,
    offerHandoff = false,
  } = turn.reply;
  return {
    // Parsing trims a product's or an order's details down to its card.
    answer: assistantAnswerSchema.parse({
      text: turn.reply.text,
      language,
      products,
      orders,
      suggestions: suggestions.map(suggestion => suggestion[language]),
      confirmCancel,
      offerHandoff: offerHandoff || needsPerson(understood.intent),
      skill: turn.call?.skill ?? null,
    }),
    memory: remember({...memory, language}, turn),
  };
}
