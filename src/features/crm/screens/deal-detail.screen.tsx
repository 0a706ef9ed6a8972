import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { StatusLabel } from '@/components/status-label/status-label';
import { useToast } from '@/components/toast/toast-provider';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { ClientRow } from '../components/client-row/client-row';
import { DealAttachmentSection } from '../components/deal-detail/deal-attachment-section';
import { DealHeading } from '../components/deal-detail/deal-heading';
import { DeleteRow } from '../components/delete-row/delete-row';
import { DetailScreen } from '../components/detail-screen/detail-screen';
import { NotesSection, ValueRow } from '../components/detail-section/detail-section';
import { TaskSection } from '../components/task-section/task-section';
import { describeDueDate } from '../due-dates';
import { useDeleteDealMutation, useGetDealQuery } from '../services/deals.service';

function DealFields({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dueDate = describeDueDate(deal, dayjs());

  return (
    <RowGroup>
      <ClientRow client={deal.client} onPress={() => navigation.push('ClientDetail', { clientId: deal.client.id })} />
      <ValueRow label={t('crm.fields.dueDate')}>{dueDate ? <StatusLabel {...dueDate} /> : t('common.noDate')}</ValueRow>
      <ValueRow label={t('crm.fields.updatedAt')}>{formatDayAndTime(deal.updatedAt)}</ValueRow>
    </RowGroup>
  );
}

function DealDeletion({ deal }: { deal: Deal }) {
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

export function DealDetailScreen({ route, navigation }: ScreenProps<'DealDetail'>) {
  const { t } = useTranslation();
  const { dealId } = route.params;
  const query = useGetDealQuery(dealId);

  return (
    <DetailScreen title={t('crm.deals.one')} query={query} onEdit={() => navigation.push('DealEditor', { dealId })}>
      {(deal) => (
        <>
          <DealHeading deal={deal} />
          <DealFields deal={deal} />
          <TaskSection deal={{ id: deal.id, title: deal.title }} />
          <DealAttachmentSection dealId={deal.id} />
          <NotesSection notes={deal.notes} />
          <DealDeletion deal={deal} />
        </>
      )}
    </DetailScreen>
  );
}
