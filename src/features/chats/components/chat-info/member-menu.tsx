import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { useToast } from '@/components/toast/toast-provider';
import { useOpenDirectChatMutation } from '@/domains/chats/chats.service';
import type { User } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useRemoveGroupMemberMutation } from '../../services/groups.service';

interface MemberMenuProps {
  chatId: string;
  member: User;
  canRemove: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function MemberMenu({ chatId, member, canRemove, isOpen, onClose }: MemberMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [openDirectChat] = useOpenDirectChatMutation();
  const [removeGroupMember] = useRemoveGroupMemberMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const userId = member.id;

  const chatOpening = useAsyncAction(async () => {
    navigation.push('Conversation', { chatId: (await openDirectChat({ userId }).unwrap()).id });
  }, toast.showError);

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={member.displayName}
        onClose={onClose}
        actions={[
          { label: t('chats.group.sendMessage'), icon: 'chatbubble-outline', onPress: chatOpening.run },
          {
            label: t('chats.info.clientCard'),
            icon: 'briefcase-outline',
            onPress: () => navigation.navigate('ClientDetail', { userId }),
          },
          {
            label: t('chats.message.report'),
            icon: 'flag-outline',
            onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: userId }),
          },
          canRemove && {
            label: t('chats.group.remove'),
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title={t('chats.group.removeTitle', { name: member.displayName })}
        description={t('chats.group.removeDescription')}
        confirmLabel={t('common.remove')}
        onConfirm={() => removeGroupMember({ chatId, userId }).unwrap()}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
