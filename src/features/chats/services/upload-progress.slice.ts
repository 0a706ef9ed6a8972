import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { messageDequeued } from '@/domains/chats/outbox.slice';

/** The uploaded fraction of each queued attachment, by the message's client key. */
const initialState: Record<string, number> = {};

export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState,
  reducers: {
    uploadProgressed(state, { payload }: PayloadAction<{ clientKey: string; progress: number }>) {
      state[payload.clientKey] = payload.progress;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(messageDequeued, (state, { payload: clientKey }) => {
      delete state[clientKey];
    });
  },
  selectors: { selectUploadProgress: (state, clientKey: string) => state[clientKey] ?? 0 },
});

export const { uploadProgressed } = uploadProgressSlice.actions;
export const { selectUploadProgress } = uploadProgressSlice.selectors;
