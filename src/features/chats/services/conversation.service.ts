import type { InChat } from '@/domains/chats/chats.service';
import { api } from '@/infrastructure/api/api';
import type {
  EditMessageRequest,
  ForwardMessageRequest,
  MarkChatReadRequest,
  Message,
  MessageChanges,
  MessagePage,
  operations,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';

import { trimWindow } from './conversation-window';

/** Identifies a window: the latest messages of the chat, or those `around` a sequence. */
export interface ConversationKey {
  chatId: string;
  around?: number;
}

type ForMessage<Request> = Request & { messageId: string };

export const conversationApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConversation: build.query<MessagePage, ConversationKey>({
      query: ({ chatId, around }) => ({ url: `/chats/${chatId}/messages`, params: { around } }),
      // A loaded window catches up instead of being fetched again, which would lose the scroll position.
      providesTags: (window, _error, { chatId }) => (window ? [] : [{ type: 'Chat', id: chatId }]),
    }),
    // These two reads are mutations because their results are merged into a window, and never cached or shared.
    fetchMessagePage: build.mutation<MessagePage, InChat<operations['getMessagePage']['parameters']['query']>>({
      query: ({ chatId, ...params }) => ({ url: `/chats/${chatId}/messages`, params }),
    }),
    fetchMessageChanges: build.mutation<MessageChanges, InChat<operations['getMessageChanges']['parameters']['query']>>(
      {
        query: ({ chatId, ...params }) => ({ url: `/chats/${chatId}/changes`, params }),
      },
    ),
    markChatRead: build.mutation<void, InChat<MarkChatReadRequest>>({
      query: ({ chatId, ...body }) => ({ url: `/chats/${chatId}/read`, method: 'POST', body }),
    }),
    editMessage: build.mutation<Message, ForMessage<EditMessageRequest>>({
      query: ({ messageId, ...body }) => ({ url: `/messages/${messageId}`, method: 'PUT', body }),
    }),
    deleteMessage: build.mutation<Message, string>({
      query: (messageId) => ({ url: `/messages/${messageId}`, method: 'DELETE' }),
    }),
    forwardMessage: build.mutation<void, ForMessage<ForwardMessageRequest>>({
      query: ({ messageId, ...body }) => ({ url: `/messages/${messageId}/forward`, method: 'POST', body }),
    }),
  }),
});

persistEndpoint(conversationApi.endpoints.getConversation, {
  maxEntryCount: 20,
  trimData: trimWindow,
  // A window around an old message would evict another chat's latest one, and trimming could remove that message.
  shouldPersist: (key: ConversationKey) => key.around === undefined,
});

export const {
  useGetConversationQuery,
  useMarkChatReadMutation,
  useEditMessageMutation,
  useDeleteMessageMutation,
  useForwardMessageMutation,
} = conversationApi;
