import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BankAccountInput} from '../../models/bankAccounts';
import type {ReturnReason} from '../../models/returns';
import {signedOut} from './sessionSlice';

export interface DraftPhoto {
  url: string;
  /** By the server's clock. */
  uploadedAt: string;
}

export interface ReturnDraft {
  /** By variant. */
  quantities: Record<string, number>;
  reasonCode: ReturnReason | null;
  note: string;
  photos: DraftPhoto[];
  /** The refund goes to `refundAccount` even if the buyer has saved one. */
  toOtherAccount: boolean;
  refundAccount: BankAccountInput;
}

const initialState: Partial<Record<string, ReturnDraft>> = {};

/** Return requests that were begun and not sent, by order. */
export const returnDraftsSlice = createSlice({
  name: 'returnDrafts',
  initialState,
  reducers: {
    draftChanged(state, {payload}: PayloadAction<{orderId: string; draft: ReturnDraft}>) {
      state[payload.orderId] = payload.draft;
    },
    draftDropped(state, {payload: orderId}: PayloadAction<string>) {
      delete state[orderId];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {draftChanged, draftDropped} = returnDraftsSlice.actions;
