import { PdfPreviewState } from '@/domains/pdf/components/pdf-preview-state/pdf-preview-state';
import { usePdfPreview } from '@/domains/pdf/pdf.service';

import { PdfPages, type PdfPagesProps } from './pdf-pages';

interface PdfViewerProps extends Omit<PdfPagesProps, 'preview' | 'onRetry'> {
  attachmentId: string;
}

/** Shows the pages that the server renders, because Android's WebView cannot show a PDF. It fills its parent. */
export function PdfViewer({ attachmentId, ...pagesProps }: PdfViewerProps) {
  const query = usePdfPreview(attachmentId);

  return (
    <PdfPreviewState query={query}>
      {(preview) => <PdfPages key={attachmentId} preview={preview} onRetry={query.refetch} {...pagesProps} />}
    </PdfPreviewState>
  );
}
