import { useTranslation } from 'react-i18next';

import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { RowGroup } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { QueryState } from '@/components/query-state/query-state';
import { Section } from '@/components/section/section';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { Chat, User } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { MemberMenu } from './member-menu';
import { MemberRow } from './member-row';
import { useListChatMembersInfiniteQuery } from '../../services/groups.service';

const VISIBLE_MEMBER_COUNT = 5;

export function GroupMembers({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const query = useListChatMembersInfiniteQuery(chat.id);
  const menu = useSheet<User>();
  const isAdministrator = chat.administratorId === userId;
  const members = flattenPages(query.currentData);
  const seeAllAction = {
    label: t('chats.info.seeAll'),
    accessibilityLabel: t('chats.group.seeAllMembers'),
    onPress: () => navigation.navigate('GroupMembers', { chatId: chat.id }),
  };

  return (
    <Section title={t('chats.group.members')} action={members.length > VISIBLE_MEMBER_COUNT ? seeAllAction : undefined}>
      <QueryState query={query} skeleton="rows">
        {() => (
          <RowGroup>
            {isAdministrator && (
              <ListRow
                title={t('chats.group.addMembers')}
                titleColor="primary"
                leading={<IconTile icon="person-add" />}
                trailing={null}
                onPress={() => navigation.navigate('AddMembers', { chatId: chat.id })}
              />
            )}
            {members.slice(0, VISIBLE_MEMBER_COUNT).map(({ user }) => (
              <MemberRow
                key={user.id}
                member={user}
                isAdministrator={user.id === chat.administratorId}
                onPress={menu.open}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {menu.item && (
        <MemberMenu
          member={menu.item}
          isOpen={menu.isOpen}
          chatId={chat.id}
          canRemove={isAdministrator}
          onClose={menu.close}
        />
      )}
    </Section>
  );
}
