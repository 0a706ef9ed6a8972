import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state/empty-state';
import { type QueryResult, QueryState } from '@/components/query-state/query-state';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { PdfPreview } from '@/infrastructure/api/generated/schema';

import { PagePlaceholder } from './page-placeholder';

interface PdfPreviewStateProps {
  query: QueryResult<PdfPreview>;
  children: (preview: PdfPreview) => ReactNode;
}

/** `QueryState` for a preview, with the two refusals that a retry cannot change. */
export function PdfPreviewState({ query, children }: PdfPreviewStateProps) {
  const { t } = useTranslation();

  if (query.isFetching && !query.currentData) return <PagePlaceholder />;
  if (hasErrorCode(query.error, 'document_changed')) {
    return (
      <EmptyState
        icon="warning"
        tone="danger"
        title={t('pdf.viewer.changedTitle')}
        description={t('pdf.viewer.changedDescription')}
      />
    );
  }
  if (hasErrorCode(query.error, 'not_previewable')) {
    return (
      <EmptyState
        icon="document"
        tone="neutral"
        title={t('pdf.viewer.noPreviewTitle')}
        description={t('errors.not_previewable')}
      />
    );
  }
  return (
    <QueryState query={query} skeleton="cards">
      {children}
    </QueryState>
  );
}
