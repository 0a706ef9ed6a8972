import type { ShareableAttachment } from '@/domains/attachments/attachments.service';
import { AddMembersScreen } from '@/features/chats/screens/add-members.screen';
import { ChatFilesScreen } from '@/features/chats/screens/chat-files.screen';
import { ChatInfoScreen } from '@/features/chats/screens/chat-info.screen';
import { ConversationScreen } from '@/features/chats/screens/conversation.screen';
import { ForwardMessageScreen } from '@/features/chats/screens/forward-message.screen';
import { GroupMembersScreen } from '@/features/chats/screens/group-members.screen';
import { NewChatScreen } from '@/features/chats/screens/new-chat.screen';
import { NewGroupScreen } from '@/features/chats/screens/new-group.screen';
import { PhotoViewerScreen } from '@/features/chats/screens/photo-viewer.screen';

import type { RouteTable } from '../route-params';

export type ChatRouteParams = {
  /** With `sequence`, opens at that message and marks it. */
  Conversation: { chatId: string; sequence?: number };
  NewChat: undefined;
  NewGroup: undefined;
  ChatInfo: { chatId: string };
  ChatFiles: { chatId: string };
  GroupMembers: { chatId: string };
  AddMembers: { chatId: string };
  ForwardMessage: { messageId: string };
  PhotoViewer: { attachment: ShareableAttachment };
};

export const chatRoutes: RouteTable<ChatRouteParams> = {
  Conversation: { screen: ConversationScreen, path: 'chats/:chatId' },
  NewChat: { screen: NewChatScreen },
  NewGroup: { screen: NewGroupScreen },
  ChatInfo: { screen: ChatInfoScreen },
  ChatFiles: { screen: ChatFilesScreen },
  GroupMembers: { screen: GroupMembersScreen },
  AddMembers: { screen: AddMembersScreen },
  ForwardMessage: { screen: ForwardMessageScreen },
  PhotoViewer: { screen: PhotoViewerScreen },
};
