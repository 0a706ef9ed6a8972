import { isAnyOf } from '@reduxjs/toolkit';

import { getChatTags } from '@/domains/chats/chats.service';
import { messageDequeued } from '@/domains/chats/outbox.slice';
import { api } from '@/infrastructure/api/api';
import type { Message } from '@/infrastructure/api/generated/schema';
import { matchServerEvent, socketConnected } from '@/infrastructure/realtime/realtime.actions';
import type { AppThunk, StartListening } from '@/infrastructure/store/store.types';

import { conversationApi } from './conversation.service';
import { catchUpConversation, eraseConversation, receiveMessage, selectConversationKeys } from './conversation.thunks';
import { registerOutboxListeners } from './outbox.listeners';

const { getConversation, editMessage, deleteMessage } = conversationApi.endpoints;
const isMessageChange = matchServerEvent('message.new', 'message.edited', 'message.deleted');
const isOwnMessageChange = isAnyOf(editMessage.matchFulfilled, deleteMessage.matchFulfilled);
const isAcknowledgement = matchServerEvent('message.accepted');
const isChatUpdate = matchServerEvent('chat.updated');
const isChatRemovalOrReset = matchServerEvent('chat.removed', 'chat.reset');

function invalidateChat(chatId: string, { affectsSearch = false } = {}): AppThunk {
  const searchTags = affectsSearch ? (['Search'] as const) : [];
  return (dispatch) => void dispatch(api.util.invalidateTags([...getChatTags(chatId), ...searchTags]));
}

function handleMessage(message: Message): AppThunk {
  return (dispatch) => {
    dispatch(receiveMessage(message));
    dispatch(invalidateChat(message.chatId, { affectsSearch: message.changeSequence > message.sequence }));
  };
}

function catchUpConversations(chatId?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const key of selectConversationKeys(getState(), chatId)) await dispatch(catchUpConversation(key));
  };
}

export function registerChatListeners(startListening: StartListening): void {
  registerOutboxListeners(startListening);

  startListening({
    matcher: isMessageChange,
    effect: ({ payload: event }, { dispatch }) => dispatch(handleMessage(event.payload)),
  });

  startListening({
    matcher: isOwnMessageChange,
    effect: ({ payload }, { dispatch }) => dispatch(handleMessage(payload)),
  });

  startListening({
    matcher: isAcknowledgement,
    effect: ({ payload: { payload: message } }, { dispatch }) => {
      dispatch(receiveMessage(message));
      dispatch(messageDequeued(message.clientKey));
    },
  });

  startListening({
    matcher: isChatUpdate,
    effect: ({ payload: event }, { dispatch }) => dispatch(invalidateChat(event.payload.chatId)),
  });

  startListening({
    matcher: isChatRemovalOrReset,
    effect: async ({ payload: event }, { dispatch }) => {
      const { chatId } = event.payload;
      if (event.type === 'chat.removed') dispatch(eraseConversation(chatId));
      dispatch(invalidateChat(chatId, { affectsSearch: true }));
      await dispatch(catchUpConversations(chatId));
    },
  });

  // An event that arrived during the request found no window to update.
  startListening({
    matcher: getConversation.matchFulfilled,
    effect: ({ meta }, { dispatch }) => dispatch(catchUpConversation(meta.arg.originalArgs)),
  });

  startListening({
    actionCreator: socketConnected,
    effect: (_action, { dispatch }) => dispatch(catchUpConversations()),
  });
}
