import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/editor-loader/editor-loader';
import type { ScreenProps } from '@/navigation/route-params';

import { ClientForm } from '../components/client-form/client-form';
import { useGetClientQuery } from '../services/clients.service';

export function ClientEditorScreen({ route }: ScreenProps<'ClientEditor'>) {
  const { t } = useTranslation();
  const clientId = route.params?.clientId;
  const query = useGetClientQuery(clientId ?? skipToken);
  if (!clientId) return <ClientForm title={t('crm.clients.new')} />;

  const title = t('crm.clients.edit');
  return (
    <EditorLoader title={title} query={query}>
      {(client) => <ClientForm title={title} client={client} />}
    </EditorLoader>
  );
}
