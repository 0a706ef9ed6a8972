import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/route-params';

import { DealAttachmentSection } from '../components/deal-detail/deal-attachment-section';
import { DealDeletion } from '../components/deal-detail/deal-deletion';
import { DealFields } from '../components/deal-detail/deal-fields';
import { DealHeading } from '../components/deal-detail/deal-heading';
import { DetailScreen } from '../components/detail-screen/detail-screen';
import { NotesSection } from '../components/notes-section/notes-section';
import { TaskSection } from '../components/task-section/task-section';
import { useGetDealQuery } from '../services/deals.service';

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
