import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {
  askRoute,
  type ChatAnswer,
  chatHistoryRoute,
  chatModeRoute,
  chatSeenRoute,
} from '../../models/chat';
import type {RootState} from '../../store';
import {messageAnswered} from '../features/supportSlice';
import {api} from '.';
import {callTo} from './calls';
import type {NamedQuestion} from './ChatLine';
import type {ApiClient} from './client';
import {mutation, pagedQuery} from './endpoints';
import type {Outcome} from './http';
import {refetchShown} from './shown';

const supportApi = api.injectEndpoints({
  endpoints: build => ({
    chatHistory: pagedQuery(build, chatHistoryRoute, {providesTags: ['Chat', 'Order']}),
    chooseChatMode: mutation(build, chatModeRoute, {invalidatesTags: ['Chat']}),
    markChatSeen: mutation(build, chatSeenRoute),
  }),
});

export const {useChatHistoryInfiniteQuery, useChooseChatModeMutation, useMarkChatSeenMutation} =
  supportApi;

/** Sends over the socket, or else over HTTP. The message's id keeps it from arriving twice. */
export function askSupport(
  written: NamedQuestion,
): ThunkAction<Promise<Outcome<ChatAnswer>>, RootState, ApiClient, UnknownAction> {
  return async (dispatch, getState, client) => {
    const state = getState();
    const fetched = supportApi.endpoints.chatHistory.select(undefined)(state).data?.pages[0];
    const question = {
      ...written,
      threadId: fetched?.thread?.id ?? state.support.recent[0]?.threadId,
    };

    const bySocket = await client.chatLine.send(question);
    if (getState().session.user?.id !== state.session.user?.id) {
      return {error: {kind: 'network'}};
    }
    const outcome =
      bySocket ?? ((await client.send(callTo(askRoute, question), 'query')) as Outcome<ChatAnswer>);
    if (outcome.data) {
      dispatch(messageAnswered(outcome.data));
    }
    if (!bySocket) {
      dispatch(refetchShown(['Chat']));
    }
    return outcome;
  };
}
