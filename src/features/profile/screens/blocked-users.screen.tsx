import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { ListRow } from '@/components/list-row/list-row';
import { Notice } from '@/components/notice/notice';
import { PagedList } from '@/components/paged-list/paged-list';
import { Screen, ScreenToolbar } from '@/components/screen/screen';
import { useListBlocksInfiniteQuery } from '@/domains/moderation/blocks.service';
import { useUnblock } from '@/domains/moderation/use-block.hook';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { getUserName } from '@/domains/users/user-names';
import type { Block } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';
import { formatDate } from '@/infrastructure/i18n/formatters';

function BlockedUserRow({ block }: { block: Block }) {
  const { t } = useTranslation();
  const { unblock, isUnblocking } = useUnblock(block.user);

  return (
    <ListRow
      title={getUserName(block.user)}
      subtitle={t('moderation.blockedPeople.blockedOn', { date: formatDate(block.createdAt) })}
      leading={<UserAvatar user={block.user} />}
      trailing={
        <Button
          variant="secondary"
          isCompact
          label={t('moderation.unblock')}
          isLoading={isUnblocking}
          onPress={unblock}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useListBlocksInfiniteQuery();

  return (
    <Screen header={<StackHeader title={t('moderation.blockedPeople.title')} />}>
      {flattenPages(query.currentData).length > 0 && (
        <ScreenToolbar>
          <Notice tone="neutral" icon="ban-outline" message={t('moderation.blockedPeople.description')} />
        </ScreenToolbar>
      )}
      <PagedList
        query={query}
        skeleton="rows"
        renderItem={({ item }) => <BlockedUserRow key={item.id} block={item} />}
        emptyState={{
          icon: 'shield-checkmark',
          title: t('moderation.blockedPeople.emptyTitle'),
          description: t('moderation.blockedPeople.emptyDescription'),
        }}
      />
    </Screen>
  );
}
