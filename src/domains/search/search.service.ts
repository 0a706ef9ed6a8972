import { api } from '@/infrastructure/api/api';
import type {
  ChatLabel,
  ConversationMatchPage,
  MessageSearchPage,
  operations,
  User,
} from '@/infrastructure/api/generated/schema';
import { createPageRequest, type Cursor, CURSOR_PAGINATION } from '@/infrastructure/api/pagination';

export type MessageSearchParams = Omit<operations['searchMessages']['parameters']['query'], 'cursor'>;
type SenderSearchParams = operations['searchSenders']['parameters']['query'];

// Each pause in typing adds a cache entry, so an unused one is dropped early.
const CACHE_OPTIONS = { providesTags: ['Search'], keepUnusedDataFor: 30 } as const;

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchMessages: build.infiniteQuery<MessageSearchPage, MessageSearchParams, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => createPageRequest('/search/messages', pageParam, queryArg),
      ...CACHE_OPTIONS,
    }),
    searchConversation: build.infiniteQuery<ConversationMatchPage, { chatId: string; query: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { chatId, query }, pageParam }) =>
        createPageRequest(`/search/chats/${chatId}/matches`, pageParam, { query }),
      ...CACHE_OPTIONS,
    }),
    searchChats: build.query<ChatLabel[], string>({
      query: (query) => ({ url: '/search/chats', params: { query } }),
      ...CACHE_OPTIONS,
    }),
    searchSenders: build.query<User[], SenderSearchParams>({
      query: (params) => ({ url: '/search/senders', params }),
      ...CACHE_OPTIONS,
    }),
  }),
});

export const {
  useSearchMessagesInfiniteQuery,
  useSearchConversationInfiniteQuery,
  useSearchChatsQuery,
  useSearchSendersQuery,
} = searchApi;
