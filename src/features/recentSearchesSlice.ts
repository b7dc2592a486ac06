import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './sessionSlice';

const MOST = 8;

const initialState: string[] = [];

/** The latest first. They never leave the device. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searched: (state, {payload: query}: PayloadAction<string>) =>
      [query, ...state.filter(old => old.toLowerCase() !== query.toLowerCase())].slice(0, MOST),
    searchesCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {searched, searchesCleared} = recentSearchesSlice.actions;
