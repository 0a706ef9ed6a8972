import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen } from '@/components/screen/screen';
import { useGetDocumentQuery } from '@/domains/documents/documents.service';
import type { ScreenProps } from '@/navigation/route-params';

import { FieldEditor } from '../components/field-editor/field-editor';

export function SignatureFieldEditorScreen({ route }: ScreenProps<'SignatureFieldEditor'>) {
  const { t } = useTranslation();
  const query = useGetDocumentQuery(route.params.documentId);
  const document = query.currentData;
  if (document?.status === 'draft' && document.signers.length > 0) return <FieldEditor document={document} />;

  return (
    <Screen background="grouped" header={<StackHeader title={t('pdf.fields.title')} />}>
      <QueryState query={query} skeleton="cards">
        {({ status }) => (
          <EmptyState
            icon="create"
            tone="neutral"
            title={t('pdf.fields.unavailableTitle')}
            description={t(status === 'draft' ? 'pdf.fields.addSignersFirst' : 'pdf.fields.frozen')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
