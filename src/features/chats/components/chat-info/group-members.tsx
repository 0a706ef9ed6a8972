import { useTranslation } from 'react-i18next';

import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { QueryState } from '@/components/query-state/query-state';
import { Section } from '@/components/section/section';
import { StatusLabel } from '@/components/status-label/status-label';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { Chat, User } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { MemberMenu } from './member-menu';
import { useListChatMembersInfiniteQuery } from '../../services/groups.service';

export function GroupMembers({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const query = useListChatMembersInfiniteQuery(chat.id);
  const menu = useSheet<User>();
  const isAdministrator = chat.administratorId === userId;

  function renderMember(member: User) {
    return (
      <ListRow
        key={member.id}
        title={member.id === userId ? t('common.you') : member.displayName}
        subtitle={member.company}
        leading={<UserAvatar user={member} size={40} />}
        trailing={
          member.id === chat.administratorId ? (
            <StatusLabel label={t('chats.group.administrator')} icon="shield-checkmark" tone="primary" />
          ) : null
        }
        onPress={member.id === userId ? undefined : () => menu.open(member)}
      />
    );
  }

  return (
    <Section title={t('chats.group.members')}>
      <QueryState query={query} skeleton="rows">
        {(data) => (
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
            {flattenPages(data).map(({ user }) => renderMember(user))}
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t('chats.group.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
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
