import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import type { ScreenProps } from '@/navigation/route-params';

import { ClientActions } from '../components/client-detail/client-actions';
import { ClientDeletion } from '../components/client-detail/client-deletion';
import { ClientHeading } from '../components/client-detail/client-heading';
import {
  ClientDealSection,
  ClientOrderSection,
  ClientRelatedSection,
} from '../components/client-detail/client-sections';
import { DetailScreen } from '../components/detail-screen/detail-screen';
import { NotesSection } from '../components/notes-section/notes-section';
import { TaskSection } from '../components/task-section/task-section';
import { ValueRow } from '../components/value-row/value-row';
import { useClient } from '../hooks/use-client.hook';

export function ClientDetailScreen({ route, navigation }: ScreenProps<'ClientDetail'>) {
  const { t } = useTranslation();
  const query = useClient(route.params);

  return (
    <DetailScreen
      title={t('crm.clients.one')}
      query={query}
      onEdit={(client) => navigation.push('ClientEditor', { clientId: client.id })}
    >
      {(client) => (
        <>
          <ClientHeading client={client} />
          <ClientActions client={client} />
          {(client.email !== '' || client.phone !== '') && (
            <RowGroup>
              {client.email !== '' && <ValueRow label={t('crm.fields.email')}>{client.email}</ValueRow>}
              {client.phone !== '' && <ValueRow label={t('crm.fields.phone')}>{client.phone}</ValueRow>}
            </RowGroup>
          )}
          <TaskSection client={{ id: client.id, name: client.name }} />
          <ClientDealSection clientId={client.id} />
          {client.linkedUser && <ClientOrderSection userId={client.linkedUser.id} />}
          <ClientRelatedSection clientId={client.id} />
          <NotesSection notes={client.notes} />
          <ClientDeletion client={client} />
        </>
      )}
    </DetailScreen>
  );
}
