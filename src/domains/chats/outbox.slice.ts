import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UploadType } from '@/domains/attachments/attachments.service';
import type { ApiError } from '@/infrastructure/api/api-error';
import type { RepliedMessage } from '@/infrastructure/api/generated/schema';
import type { LocalFile } from '@/infrastructure/device/files/files.types';

export interface QueuedAttachment {
  type: UploadType;
  file: LocalFile;
  /** Set once the upload has finished. */
  attachmentId?: string;
}

/** A message that the server has not acknowledged. With `error`, it was refused and waits for Retry or Discard. */
export interface OutboxMessage {
  clientKey: string;
  chatId: string;
  text: string;
  replyTo: RepliedMessage | null;
  attachment: QueuedAttachment | null;
  queuedAt: string;
  error?: ApiError;
}

const initialState: OutboxMessage[] = [];

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued: (state, { payload }: PayloadAction<OutboxMessage>) => [...state, payload],
    messageDequeued: (state, { payload: clientKey }: PayloadAction<string>) =>
      state.filter((message) => message.clientKey !== clientKey),
    attachmentUploaded(state, { payload }: PayloadAction<{ clientKey: string; attachmentId: string }>) {
      const attachment = state.find((message) => message.clientKey === payload.clientKey)?.attachment;
      if (attachment) attachment.attachmentId = payload.attachmentId;
    },
    messageRefused(state, { payload }: PayloadAction<{ clientKey: string; error: ApiError }>) {
      const refusedMessage = state.find((message) => message.clientKey === payload.clientKey);
      if (refusedMessage) refusedMessage.error = payload.error;
    },
    repliedMessageDeleted(state, { payload: deletedMessage }: PayloadAction<RepliedMessage>) {
      for (const message of state) {
        if (message.replyTo?.id === deletedMessage.id) message.replyTo = deletedMessage;
      }
    },
    messageRetried(state, { payload: clientKey }: PayloadAction<string>) {
      const retriedMessage = state.find((message) => message.clientKey === clientKey);
      delete retriedMessage?.error;
      // The server deletes an upload that stays unused, so a retry uploads again.
      delete retriedMessage?.attachment?.attachmentId;
    },
  },
  selectors: { selectOutbox: (state) => state },
});

export const {
  messageQueued,
  messageDequeued,
  attachmentUploaded,
  messageRefused,
  repliedMessageDeleted,
  messageRetried,
} = outboxSlice.actions;
export const { selectOutbox } = outboxSlice.selectors;
