import {
  banLiveViewerRoute,
  hideLiveCommentRoute,
  liveCommentsRoute,
  postLiveCommentRoute,
  undoLiveCommentRoute,
} from '../../models/liveComments';
import {
  createLiveRoute,
  editLiveRoute,
  endLiveRoute,
  liveRemindersRoute,
  liveRoute,
  livesRoute,
  type LiveStudio,
  myLiveRoute,
  myLivesRoute,
  setLiveReminderRoute,
} from '../../models/lives';
import type {AppDispatch} from '../../store';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

const livesApi = api.injectEndpoints({
  endpoints: build => ({
    lives: pagedQuery(build, livesRoute, {providesTags: ['Live']}),
    live: query(build, liveRoute, {providesTags: ['LiveRoom']}),
    liveReminders: query(build, liveRemindersRoute, {providesTags: ['Reminder']}),
    setLiveReminder: mutation(build, setLiveReminderRoute, {invalidatesTags: ['Reminder']}),
    // Comments come too fast for the store, so a room reads them once and holds them itself.
    readLiveComments: mutation(build, liveCommentsRoute),
    postLiveComment: mutation(build, postLiveCommentRoute, {
      invalidatesTags: posted => (posted?.cart.length ? ['Cart'] : []),
    }),
    undoLiveComment: mutation(build, undoLiveCommentRoute, {invalidatesTags: ['Cart']}),
    hideLiveComment: mutation(build, hideLiveCommentRoute),
    banLiveViewer: mutation(build, banLiveViewerRoute),
    myLives: pagedQuery(build, myLivesRoute, {providesTags: ['Live']}),
    myLive: query(build, myLiveRoute, {providesTags: ['Studio']}),
    createLive: mutation(build, createLiveRoute, {invalidatesTags: ['Live']}),
    editLive: mutation(build, editLiveRoute, {invalidatesTags: ['Live', 'Studio']}),
    endLive: mutation(build, endLiveRoute, {invalidatesTags: ['Live', 'Studio']}),
  }),
});

export const {
  useLivesInfiniteQuery,
  useLiveQuery,
  useLiveRemindersQuery,
  useSetLiveReminderMutation,
  useReadLiveCommentsMutation,
  usePostLiveCommentMutation,
  useUndoLiveCommentMutation,
  useHideLiveCommentMutation,
  useBanLiveViewerMutation,
  useMyLivesInfiniteQuery,
  useMyLiveQuery,
  useCreateLiveMutation,
  useEditLiveMutation,
  useEndLiveMutation,
} = livesApi;

/** Shows a change to a stream at once, to its viewer or its seller. */
export function showInLive(
  id: string,
  change: Partial<LiveStudio>,
): (dispatch: AppDispatch) => void {
  return dispatch => {
    const {updateQueryData} = livesApi.util;
    dispatch(updateQueryData('myLive', {id}, live => Object.assign(live, change)));
    // A viewer's copy is saved to disk, so it must not get the stream's key.
    dispatch(
      updateQueryData('live', {id}, live => Object.assign(live, change, {publishing: null})),
    );
  };
}
