import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The unsent text of each chat, by chat ID. */
const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: { chatId, text } }: PayloadAction<{ chatId: string; text: string }>) {
      if (text) state[chatId] = text;
      else delete state[chatId];
    },
  },
  selectors: { selectDraft: (state, chatId: string) => state[chatId] ?? '' },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
