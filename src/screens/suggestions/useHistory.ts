import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import type {HistoryChanges, HistoryChoices} from '../../../models/suggestions';
import {searchesCleared} from '../../features/recentSearchesSlice';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppDispatch, useUser} from '../../hooks/useStore';
import {
  useChooseHistoryMutation,
  useHistoryChoicesQuery,
  useNoteViewMutation,
} from '../../services/historyApi';

/** Nothing for a guest, or until they have loaded. */
export function useHistoryChoices(): HistoryChoices | undefined {
  return useHistoryChoicesQuery(useUser() ? undefined : skipToken, {refetchOnMountOrArgChange: 300})
    .currentData;
}

export function useChooseHistory(): (changes: HistoryChanges) => Promise<void> {
  const attempt = useAttempt();
  const [choose] = useChooseHistoryMutation();
  const dispatch = useAppDispatch();
  return changes =>
    attempt(async () => {
      const {personal} = await choose(changes).unwrap();
      if (!personal) {
        dispatch(searchesCleared());
      }
    });
}

/** Without consent, the server is not even told. */
export function useNoteView(id?: string): void {
  const choices = useHistoryChoices();
  const [noteView] = useNoteViewMutation();
  const allowed = choices?.personal && choices.views;
  useEffect(() => {
    if (id && allowed) {
      noteView({id});
    }
  }, [allowed, id, noteView]);
}
