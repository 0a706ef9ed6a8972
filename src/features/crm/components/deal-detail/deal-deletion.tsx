import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { useToast } from '@/components/toast/toast-provider';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useDeleteDealMutation } from '../../services/deals.service';
import { DeleteRow } from '../delete-row/delete-row';

export function DealDeletion({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [deleteDeal] = useDeleteDealMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function deleteAndLeave() {
    await deleteDeal(deal.id).unwrap();
    toast.showSuccess(t('crm.deals.deleted'));
    navigation.goBack();
  }

  return (
    <>
      <DeleteRow label={t('crm.deals.delete')} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('crm.deals.deleteTitle')}
        description={t('crm.deals.deleteDescription', { title: deal.title })}
        confirmLabel={t('crm.deals.delete')}
        onConfirm={deleteAndLeave}
      />
    </>
  );
}
