import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { useToast } from '@/components/toast/toast-provider';
import { useBlockUserMutation } from '@/domains/moderation/blocks.service';
import { getUserName } from '@/domains/users/user-names';
import type { User } from '@/infrastructure/api/generated/schema';

interface BlockUserSheetProps {
  user: User;
  isOpen: boolean;
  onClose: () => void;
}

export function BlockUserSheet({ user, isOpen, onClose }: BlockUserSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [blockUser] = useBlockUserMutation();
  const name = getUserName(user);

  async function confirmBlock() {
    await blockUser(user.id).unwrap();
    toast.showSuccess(t('moderation.blocked', { name }));
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('moderation.blockTitle', { name })}
      description={t('moderation.blockDescription')}
      confirmLabel={t('moderation.block')}
      onConfirm={confirmBlock}
      onClose={onClose}
    />
  );
}
