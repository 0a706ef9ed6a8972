import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/editor-loader/editor-loader';
import { RefetchErrorBanner } from '@/components/query-state/query-state';
import { useGetDocumentQuery } from '@/domains/documents/documents.service';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';

interface DocumentLoaderProps {
  documentId: string;
  /** Returns a whole screen, since its header and footer depend on the document. `retryBanner` shows a failed refetch. */
  children: (document: DocumentDetail, retryBanner: ReactNode) => ReactNode;
}

export function DocumentLoader({ documentId, children }: DocumentLoaderProps) {
  const { t } = useTranslation();
  const query = useGetDocumentQuery(documentId);

  return (
    <EditorLoader title={t('documents.detail.title')} query={query}>
      {(document) => children(document, <RefetchErrorBanner query={query} />)}
    </EditorLoader>
  );
}
