import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row/list-row';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import { StatusLabel } from '@/components/status-label/status-label';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { User } from '@/infrastructure/api/generated/schema';

interface MemberRowProps {
  member: User;
  isAdministrator: boolean;
  onPress: (member: User) => void;
}

export const MemberRow = memoizeRow(function MemberRow({ member, isAdministrator, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  const isCurrentUser = member.id === useCurrentUser().id;

  return (
    <ListRow
      title={isCurrentUser ? t('common.you') : member.displayName}
      subtitle={member.company}
      leading={<UserAvatar user={member} size={40} />}
      trailing={
        isAdministrator ? (
          <StatusLabel label={t('chats.group.administrator')} icon="shield-checkmark" tone="primary" />
        ) : null
      }
      onPress={isCurrentUser ? undefined : () => onPress(member)}
    />
  );
});
