import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {defaultLanguage, type Language} from '../../models/language';
import type {ThemePreference} from '../context/ThemeContext';

export interface Settings {
  theme: ThemePreference;
  language: Language;
}

const initialState: Settings = {theme: 'dark', language: defaultLanguage};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {settingsChanged} = settingsSlice.actions;
