import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { Chat } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useRemoveGroupMemberMutation, useRenameGroupMutation } from '../../services/groups.service';
import { GroupTitleSheet } from '../group-title-sheet/group-title-sheet';

export function GroupActions({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const [renameGroup] = useRenameGroupMutation();
  const [removeGroupMember] = useRemoveGroupMemberMutation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'leave'>();
  const isAdministrator = chat.administratorId === userId;

  async function leaveGroup() {
    await removeGroupMember({ chatId: chat.id, userId }).unwrap();
    navigation.popToTop();
  }

  return (
    <>
      <RowGroup>
        {isAdministrator && (
          <ListRow
            title={t('chats.group.rename')}
            titleColor="primary"
            leading={<Icon name="pencil-outline" />}
            trailing={null}
            onPress={() => setOpenSheet('rename')}
          />
        )}
        <ListRow
          title={t('chats.group.leave')}
          titleColor="danger"
          leading={<Icon name="exit-outline" color="danger" />}
          trailing={null}
          onPress={() => setOpenSheet('leave')}
        />
      </RowGroup>
      <GroupTitleSheet
        isOpen={openSheet === 'rename'}
        sheetTitle={t('chats.group.rename')}
        submitLabel={t('common.save')}
        initialTitle={chat.title}
        onSubmit={(title) => renameGroup({ chatId: chat.id, title }).unwrap()}
        onClose={() => setOpenSheet(undefined)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'leave'}
        title={t('chats.group.leaveTitle')}
        description={t(
          isAdministrator && chat.memberIds.length > 1
            ? 'chats.group.leaveAsAdministrator'
            : 'chats.group.leaveDescription',
        )}
        confirmLabel={t('chats.group.leave')}
        onConfirm={leaveGroup}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}
