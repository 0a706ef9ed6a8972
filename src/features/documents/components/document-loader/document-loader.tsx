import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen } from '@/components/screen/screen';
import { useGetDocumentQuery } from '@/domains/documents/documents.service';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';

interface DocumentLoaderProps {
  documentId: string;
  /** Returns a whole screen, since its header and footer depend on the document. */
  children: (document: DocumentDetail) => ReactNode;
}

export function DocumentLoader({ documentId, children }: DocumentLoaderProps) {
  const { t } = useTranslation();
  const query = useGetDocumentQuery(documentId);

  if (query.currentData && !hasErrorCode(query.error, 'not_found')) return children(query.currentData);
  return (
    <Screen background="grouped" header={<StackHeader title={t('documents.detail.title')} />}>
      <QueryState query={query} skeleton="cards">
        {() => null}
      </QueryState>
    </Screen>
  );
}
