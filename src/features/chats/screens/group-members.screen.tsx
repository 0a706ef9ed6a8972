import { useTranslation } from 'react-i18next';

import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { StackHeader } from '@/components/header/header';
import { PagedList } from '@/components/paged-list/paged-list';
import { Screen } from '@/components/screen/screen';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { User } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';

import { MemberMenu } from '../components/chat-info/member-menu';
import { MemberRow } from '../components/chat-info/member-row';
import { useChat } from '../hooks/use-chat.hook';
import { useListChatMembersInfiniteQuery } from '../services/groups.service';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>) {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const chat = useChat(chatId).currentData;
  const query = useListChatMembersInfiniteQuery(chatId);
  const menu = useSheet<User>();

  return (
    <Screen header={<StackHeader title={t('chats.group.members')} subtitle={chat?.title} />}>
      <PagedList
        query={query}
        skeleton="rows"
        renderItem={({ item: { user } }) => (
          <MemberRow member={user} isAdministrator={user.id === chat?.administratorId} onPress={menu.open} />
        )}
      />
      {menu.item && (
        <MemberMenu
          member={menu.item}
          isOpen={menu.isOpen}
          chatId={chatId}
          canRemove={chat?.administratorId === userId}
          onClose={menu.close}
        />
      )}
    </Screen>
  );
}
