import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast/toast-provider';
import { getUserName } from '@/domains/users/user-names';
import type { User } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';

import { useGetBlockStatusQuery, useUnblockUserMutation } from './blocks.service';

/** Unblocks `user`, and shows the outcome in a toast. */
export function useUnblock(user: User | null | undefined) {
  const { t } = useTranslation();
  const toast = useToast();
  const [unblockUser] = useUnblockUserMutation();

  const { run, isRunning } = useAsyncAction(async () => {
    if (!user) return;
    await unblockUser(user.id).unwrap();
    toast.showSuccess(t('moderation.unblocked', { name: getUserName(user) }));
  }, toast.showError);

  return { unblock: run, isUnblocking: isRunning };
}

/** Whether the current user has blocked `user`. Without a user, as in a group chat, it sends no request. */
export function useBlock(user: User | null | undefined) {
  const { currentData: status } = useGetBlockStatusQuery(user?.id ?? skipToken);
  return { isBlocked: status?.isBlocked ?? false, ...useUnblock(user) };
}
