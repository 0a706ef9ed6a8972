import { isAnyOf } from '@reduxjs/toolkit';

import { uploadAttachment } from '@/domains/attachments/attachments.service';
import {
  attachmentUploaded,
  messageDequeued,
  messageQueued,
  messageRefused,
  messageRetried,
  type OutboxMessage,
  selectOutbox,
} from '@/domains/chats/outbox.slice';
import { isApiError, isTransientError } from '@/infrastructure/api/api-error';
import { selectIsConnected } from '@/infrastructure/realtime/connection.slice';
import { matchServerEvent, socketConnected } from '@/infrastructure/realtime/realtime.actions';
import { signOutStarted } from '@/infrastructure/session/session.slice';
import type { AppThunk, RootState, StartListening } from '@/infrastructure/store/store.types';

import { uploadProgressed } from './upload-progress.slice';

const UPLOAD_RETRY_DELAY_MS = 3000;
const isFrameRejection = matchServerEvent('frame.rejected');

function needsUpload(message: OutboxMessage): boolean {
  return message.attachment !== null && message.attachment.attachmentId === undefined;
}

function selectNextUpload(state: RootState): OutboxMessage | undefined {
  return selectIsConnected(state)
    ? selectOutbox(state).find((message) => !message.error && needsUpload(message))
    : undefined;
}

function releaseFiles(messages: OutboxMessage[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device }) => {
    for (const { attachment } of messages) {
      if (attachment) await device.files.release(attachment.file);
    }
  };
}

/** The server handles a socket's frames in order, so messages go out without waiting for acknowledgements. */
function registerSendListeners(startListening: StartListening): void {
  const keysSentOnThisSocket = new Set<string>();

  startListening({
    matcher: isAnyOf(socketConnected, messageQueued, messageRetried, attachmentUploaded),
    effect: (action, { getState, extra: { realtime } }) => {
      if (socketConnected.match(action)) keysSentOnThisSocket.clear();
      if (messageRetried.match(action)) keysSentOnThisSocket.delete(action.payload);
      if (!selectIsConnected(getState())) return;

      for (const message of selectOutbox(getState())) {
        const { chatId, clientKey, text, replyTo, attachment } = message;
        if (message.error || needsUpload(message) || keysSentOnThisSocket.has(clientKey)) continue;
        keysSentOnThisSocket.add(clientKey);
        const payload = { chatId, clientKey, text, replyToId: replyTo?.id, attachmentId: attachment?.attachmentId };
        realtime.send({ type: 'message.send', payload });
      }
    },
  });

  startListening({
    matcher: isFrameRejection,
    effect: ({ payload: event }, { dispatch }) => {
      const { clientKey, error } = event.payload;
      if (clientKey) dispatch(messageRefused({ clientKey, error }));
    },
  });
}

function uploadMessageFile({ clientKey, attachment }: OutboxMessage, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!attachment) return;
    const onProgress = (progress: number) => dispatch(uploadProgressed({ clientKey, progress }));
    try {
      const { id } = await dispatch(
        uploadAttachment({ type: attachment.type, file: attachment.file, clientKey, signal, onProgress }),
      );
      dispatch(attachmentUploaded({ clientKey, attachmentId: id }));
    } catch (error) {
      if (isApiError(error) && !isTransientError(error)) dispatch(messageRefused({ clientKey, error }));
      else if (!signal.aborted) await new Promise((resolve) => setTimeout(resolve, UPLOAD_RETRY_DELAY_MS));
    }
  };
}

/** Files upload one at a time and apart from the socket, so they keep their order and delay no text. */
function registerUploadListeners(startListening: StartListening): void {
  let currentUpload: { clientKey: string; controller: AbortController } | undefined;

  startListening({
    matcher: isAnyOf(socketConnected, messageQueued, messageRetried),
    effect: async (_action, { dispatch, getState }) => {
      if (currentUpload) return;
      for (let message = selectNextUpload(getState()); message; message = selectNextUpload(getState())) {
        currentUpload = { clientKey: message.clientKey, controller: new AbortController() };
        await dispatch(uploadMessageFile(message, currentUpload.controller.signal));
      }
      currentUpload = undefined;
    },
  });

  startListening({
    predicate: (_action, state) =>
      currentUpload !== undefined &&
      !selectOutbox(state).some(({ clientKey }) => clientKey === currentUpload?.clientKey),
    effect: () => currentUpload?.controller.abort(),
  });
}

export function registerOutboxListeners(startListening: StartListening): void {
  registerSendListeners(startListening);
  registerUploadListeners(startListening);

  startListening({
    actionCreator: messageDequeued,
    effect: ({ payload: clientKey }, { dispatch, getOriginalState }) =>
      dispatch(releaseFiles(selectOutbox(getOriginalState()).filter((message) => message.clientKey === clientKey))),
  });

  startListening({
    actionCreator: signOutStarted,
    effect: (_action, { dispatch, getState }) => dispatch(releaseFiles(selectOutbox(getState()))),
  });
}
