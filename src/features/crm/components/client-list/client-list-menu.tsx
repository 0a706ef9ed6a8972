import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { IconButton } from '@/components/icon-button/icon-button';
import { useToast } from '@/components/toast/toast-provider';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import { shareClientCsv } from '../../services/client-csv.service';

export function ClientListMenu({ canExport }: { canExport: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const exportAction = useAsyncAction(() => dispatch(shareClientCsv()), toast.showError);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="tinted"
        label={t('crm.clients.importOrExport')}
        isDisabled={exportAction.isRunning}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('crm.clients.importOrExport')}
        actions={[
          {
            icon: 'download-outline',
            label: t('crm.import.title'),
            description: t('crm.clients.importDescription'),
            onPress: () => navigation.navigate('ClientImport'),
          },
          canExport && {
            icon: 'share-outline',
            label: t('crm.clients.export'),
            description: t('crm.clients.exportDescription'),
            onPress: exportAction.run,
          },
        ]}
      />
    </>
  );
}
