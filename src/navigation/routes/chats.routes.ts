import { NewChatScreen } from '@/features/chats/screens/new-chat.screen';

import type { RouteTable } from '../route-params';

export type ChatRouteParams = {
  /** With `sequence`, opens at that message and marks it. */
  Conversation: { chatId: string; sequence?: number };
  NewChat: undefined;
};

export const chatRoutes: Partial<RouteTable<ChatRouteParams>> = {
  NewChat: { screen: NewChatScreen },
};
