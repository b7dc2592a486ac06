import {
  chooseHistoryRoute,
  clearHistoryRoute,
  historyChoicesRoute,
  noteViewRoute,
} from '../../models/suggestions';
import {api} from '.';
import {mutation, query} from './endpoints';

export const {
  useHistoryChoicesQuery,
  useChooseHistoryMutation,
  useClearHistoryMutation,
  useNoteViewMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    historyChoices: query(build, historyChoicesRoute, {providesTags: ['History']}),
    chooseHistory: mutation(build, chooseHistoryRoute, {invalidatesTags: ['History']}),
    clearHistory: mutation(build, clearHistoryRoute, {invalidatesTags: ['History']}),
    noteView: mutation(build, noteViewRoute),
  }),
});
