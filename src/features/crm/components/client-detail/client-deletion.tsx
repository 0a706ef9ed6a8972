import { useTranslation } from 'react-i18next';

import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { useToast } from '@/components/toast/toast-provider';
import type { Client, ClientDeletionCounts } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useDeleteClientMutation, useLazyGetClientDeletionCountsQuery } from '../../services/clients.service';
import { DeleteRow } from '../delete-row/delete-row';

export function ClientDeletion({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [getDeletionCounts] = useLazyGetClientDeletionCountsQuery();
  const [deleteClient] = useDeleteClientMutation();
  const sheet = useSheet<ClientDeletionCounts>();
  const counting = useAsyncAction(async () => sheet.open(await getDeletionCounts(client.id).unwrap()), toast.showError);
  const { dealCount = 0, taskCount = 0 } = sheet.item ?? {};

  const description =
    dealCount + taskCount === 0
      ? t('crm.clients.deleteAlone')
      : t('crm.clients.deleteWithDependents', {
          deals: t('crm.deals.count', { count: dealCount }),
          tasks: t('crm.tasks.count', { count: taskCount }),
        });

  async function deleteAndLeave() {
    await deleteClient(client.id).unwrap();
    toast.showSuccess(t('crm.clients.deleted'));
    navigation.goBack();
  }

  return (
    <>
      <DeleteRow label={t('crm.clients.delete')} isLoading={counting.isRunning} onPress={counting.run} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('crm.clients.deleteTitle', { name: client.name })}
        description={description}
        confirmLabel={t('crm.clients.delete')}
        onConfirm={deleteAndLeave}
      />
    </>
  );
}
