import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ChatAnswer, ChatMessage} from '../../models/chat';
import type {Failure} from '../../models/refusals';
import type {NamedQuestion} from '../services/ChatLine';
import {connectionChanged} from './connectionSlice';
import {signedOut} from './sessionSlice';

const MOST_RECENT = 20;

export interface Outgoing {
  question: NamedQuestion;
  failure?: Failure;
}

interface Support {
  draft: string;
  /** What was written and has no answer yet, oldest first. */
  outbox: Outgoing[];
  /** Shown until the fetched history has caught up with it. */
  recent: ChatMessage[];
}

const initialState: Support = {draft: '', outbox: [], recent: []};

function drop(state: Support, clientId: string | null): void {
  state.outbox = state.outbox.filter(({question}) => question.clientId !== clientId);
}

function keep(state: Support, message: ChatMessage | null): void {
  if (message && !state.recent.some(({id}) => id === message.id)) {
    state.recent = [...state.recent, message].slice(-MOST_RECENT);
  }
}

export const supportSlice = createSlice({
  name: 'support',
  initialState,
  reducers: {
    messageTyped(state, {payload}: PayloadAction<string>) {
      state.draft = payload;
    },
    messageQueued(state, {payload: question}: PayloadAction<NamedQuestion>) {
      drop(state, question.clientId);
      state.outbox.push({question});
    },
    messageFailed(state, {payload}: PayloadAction<Required<Outgoing>>) {
      state.outbox = state.outbox.map(one =>
        one.question.clientId === payload.question.clientId ? payload : one,
      );
    },
    messageDropped: (state, {payload}: PayloadAction<string>) => drop(state, payload),
    messageAnswered(state, {payload: {question, reply}}: PayloadAction<ChatAnswer>) {
      drop(state, question.clientId);
      keep(state, question);
      keep(state, reply);
    },
    messageArrived: (state, {payload}: PayloadAction<ChatMessage>) => keep(state, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(connectionChanged, (state, {payload: online}) => {
        for (const outgoing of state.outbox) {
          if (online && outgoing.failure?.kind === 'network') {
            outgoing.failure = undefined;
          }
        }
      }),
});

export const {
  messageTyped,
  messageQueued,
  messageFailed,
  messageDropped,
  messageAnswered,
  messageArrived,
} = supportSlice.actions;
