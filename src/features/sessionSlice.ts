import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../models/accounts';
import {authApi} from '../services/authApi';

export type Mode = 'buyer' | 'seller';

interface SessionState {
  user: User | null;
  mode: Mode;
  /** Welcome has been passed, by signing in or by going on as a guest. */
  welcomed: boolean;
  /** The server ended the last sign-in; the user did not. */
  expired: boolean;
  /** The biometric lock is on. It ends with the sign-in. */
  lock: boolean;
}

const initialState: SessionState = {
  user: null,
  mode: 'buyer',
  welcomed: false,
  expired: false,
  lock: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userReceived: (state, {payload: user}: PayloadAction<User>) => ({
      ...state,
      user,
      welcomed: true,
      expired: false,
    }),
    signedOut: (_, {payload}: PayloadAction<{expired: boolean}>) => ({...initialState, ...payload}),
    welcomeSkipped: state => ({...state, welcomed: true, expired: false}),
    lockSwitched: (state, {payload: lock}: PayloadAction<boolean>) => ({...state, lock}),
    modeEntered(state, {payload}: PayloadAction<Mode>) {
      state.mode = payload;
    },
  },
  extraReducers(builder) {
    const {me, editMe, confirmEmail, removeEmail} = authApi.endpoints;
    const isUser = isAnyOf(
      me.matchFulfilled,
      editMe.matchFulfilled,
      confirmEmail.matchFulfilled,
      removeEmail.matchFulfilled,
    );
    builder.addMatcher(isUser, (state, {payload}) => {
      if (state.user?.id === payload.id) {
        state.user = payload;
      }
    });
  },
});

export const {userReceived, signedOut, welcomeSkipped, lockSwitched, modeEntered} =
  sessionSlice.actions;
