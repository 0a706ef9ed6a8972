import type { ReactNode } from 'react';

import { ListRow } from '@/components/list-row/list-row';
import { getDocumentStatusLabel } from '@/domains/documents/document-status';
import { PdfThumbnail } from '@/domains/pdf/components/pdf-thumbnail/pdf-thumbnail';
import type { DocumentSummary } from '@/infrastructure/api/generated/schema';
import { formatDate } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

interface DocumentRowProps {
  document: DocumentSummary;
  /** The default opens the document. */
  onPress?: () => void;
  /** Replaces the chevron. Pass null for neither. */
  trailing?: ReactNode;
}

/** A compact row for a `RowGroup` or a sheet. */
export function DocumentRow({ document, onPress, trailing }: DocumentRowProps) {
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={document.title}
      subtitle={`${getDocumentStatusLabel(document).label} · ${formatDate(document.updatedAt)}`}
      leading={<PdfThumbnail attachment={document.attachment} width={32} />}
      trailing={trailing}
      onPress={onPress ?? (() => navigation.push('DocumentDetail', { documentId: document.id }))}
    />
  );
}
