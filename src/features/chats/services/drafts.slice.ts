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
    /** Keeps what was typed after `text`, while its files were being copied. */
    draftSent(state, { payload: { chatId, text } }: PayloadAction<{ chatId: string; text: string }>) {
      const remainingText = state[chatId]?.replace(text, '');
      if (remainingText) state[chatId] = remainingText;
      else delete state[chatId];
    },
  },
  selectors: { selectDraft: (state, chatId: string) => state[chatId] ?? '' },
});

export const { draftChanged, draftSent } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
