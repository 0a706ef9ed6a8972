import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/domains/documents/components/document-row/document-row';
import { OrderRow } from '@/domains/orders/components/order-row/order-row';
import { useListOrdersInfiniteQuery } from '@/domains/orders/orders.service';
import { flattenPages } from '@/infrastructure/api/pagination';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useListDealsInfiniteQuery } from '../../services/deals.service';
import { useGetClientRelatedRecordsQuery } from '../../services/related-records.service';
import { ChatRow } from '../chat-row/chat-row';
import { DealRow } from '../deal-row/deal-row';
import { DetailSection } from '../detail-section/detail-section';

export function ClientDealSection({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListDealsInfiniteQuery({ clientId });

  return (
    <DetailSection
      title={t('crm.deals.title')}
      action={{
        label: t('common.add'),
        accessibilityLabel: t('crm.deals.add'),
        onPress: () => navigation.push('DealEditor', { clientId }),
      }}
      query={query}
      emptyText={t('crm.deals.noneForClient')}
    >
      {flattenPages(query.currentData).map((deal) => (
        <DealRow
          key={deal.id}
          deal={deal}
          hidesClient
          onPress={() => navigation.push('DealDetail', { dealId: deal.id })}
        />
      ))}
    </DetailSection>
  );
}

export function ClientOrderSection({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useListOrdersInfiniteQuery({ counterpartyId: userId });

  return (
    <DetailSection title={t('crm.clients.orders')} query={query}>
      {flattenPages(query.currentData).map((order) => (
        <OrderRow key={order.id} order={order} hidesCounterparty />
      ))}
    </DetailSection>
  );
}

export function ClientRelatedSection({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const query = useGetClientRelatedRecordsQuery(clientId);

  return (
    <DetailSection title={t('crm.attachments.title')} query={query}>
      {query.currentData?.documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {query.currentData?.chats.map((chat) => (
        <ChatRow key={chat.id} chat={chat} />
      ))}
    </DetailSection>
  );
}
