import {randomUUID} from 'node:crypto';
import type {User} from '../../../../models/accounts';
import * as chat from '../../../../models/chat';
import type {Refusal} from '../../../../models/refusals';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';

/** One user's thread. A test plays the assistant by replacing `desk.answer`. */
export function serveSupport(server: MemoryServer, user: User) {
  const now = () => new Date().toISOString();
  const thread = {
    id: randomUUID(),
    userId: user.id,
    mode: 'bot',
    lastMessageAt: now(),
    attended: false,
    replyUnseen: false,
  };
  /** Newest first. */
  const messages: chat.ChatMessage[] = [];

  function post(fields: Partial<chat.ChatMessage>) {
    const message = chat.chatMessageSchema.parse({
      ...{id: randomUUID(), threadId: thread.id, position: messages.length + 1, createdAt: now()},
      ...{author: 'assistant', clientId: null, text: '', language: 'vi', byVoice: false},
      ...{products: [], orders: [], suggestions: [], offerHandoff: false},
      ...{confirmCancel: null, skill: null, switchedTo: null},
      ...fields,
    });
    messages.unshift(message);
    if (message.author === 'operator') {
      Object.assign(thread, {attended: true, replyUnseen: true});
    }
    server.sockets.push(user.id, {type: 'chat.message', ...message});
    return message;
  }

  const desk = {
    thread,
    messages,
    post,
    asked: [] as chat.ChatQuestion[],
    answer: (text: string): Partial<chat.ChatMessage> => ({text: `Về “${text}”`}),
  };
  const replies = new Map<string, chat.ChatMessage>();

  function ask(sent: chat.ChatQuestion) {
    desk.asked.push(sent);
    const {clientId, text, byVoice = false} = sent;
    const question =
      messages.find(one => one.clientId === clientId) ??
      post({author: 'user', clientId, text, byVoice});
    if (thread.mode === 'bot' && !replies.has(question.id)) {
      replies.set(question.id, post(desk.answer(text)));
    }
    const reply = replies.get(question.id) ?? null;
    return {
      threadId: thread.id,
      text: reply?.text ?? '',
      products: [],
      offerHandoff: false,
      question,
      reply,
    };
  }

  server.on(chat.askRoute, ({body}) => ask(body));
  server.on(chat.chatHistoryRoute, ({query}) => ({...page(messages, query), thread}));
  server.on(chat.chatSeenRoute, () => Object.assign(thread, {replyUnseen: false}));
  server.on(chat.chatModeRoute, ({body: {mode}}) => {
    post({author: 'system', switchedTo: mode});
    return Object.assign(thread, {mode, attended: false});
  });
  server.sockets.onSent = frame => {
    const sent = chat.chatSendSchema.parse(frame);
    const {clientId} = sent;
    try {
      server.sockets.push(user.id, {type: 'chat.done', clientId, answer: ask(sent)});
    } catch (error) {
      const refusal = error as Refusal;
      server.sockets.push(user.id, {
        type: 'chat.refused',
        clientId,
        status: refusal.status,
        ...refusal.bodyIn('vi'),
      });
    }
  };
  return desk;
}
