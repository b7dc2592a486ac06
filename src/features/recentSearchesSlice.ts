import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './sessionSlice';

const MOST = 8;

const initialState: string[] = [];

function withLatest(searches: string[], query: string): string[] {
  return [query, ...searches.filter(old => old.toLowerCase() !== query.toLowerCase())].slice(
    0,
    MOST,
  );
}

/** The latest first. They never leave the device. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searched: (state, {payload: query}: PayloadAction<string>) => withLatest(state, query),
    /** A search is submitted before its correction is known. */
    searchCorrected: (
      state,
      {payload: {typed, corrected}}: PayloadAction<{typed: string; corrected: string}>,
    ) => (state[0] === typed ? withLatest(state.slice(1), corrected) : state),
    searchesCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {searched, searchCorrected, searchesCleared} = recentSearchesSlice.actions;
