import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { StatusLabel } from '@/components/status-label/status-label';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { describeDueDate } from '../../due-dates';
import { useCurrentTime } from '../../hooks/use-current-time.hook';
import { ClientRow } from '../client-row/client-row';
import { ValueRow } from '../value-row/value-row';

export function DealFields({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dueDate = describeDueDate(deal, useCurrentTime());

  return (
    <RowGroup>
      <ClientRow client={deal.client} onPress={() => navigation.push('ClientDetail', { clientId: deal.client.id })} />
      <ValueRow label={t('crm.fields.dueDate')}>{dueDate ? <StatusLabel {...dueDate} /> : t('common.noDate')}</ValueRow>
      <ValueRow label={t('crm.fields.updatedAt')}>{formatDayAndTime(deal.updatedAt)}</ValueRow>
    </RowGroup>
  );
}
