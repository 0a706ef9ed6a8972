import type { ScreenProps } from '@/navigation/route-params';

import { DocumentLoader } from '../components/document-loader/document-loader';
import { DraftEditor } from '../components/draft-editor/draft-editor';
import { SentDocument } from '../components/sent-document/sent-document';

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>) {
  return (
    <DocumentLoader key={route.params.documentId} documentId={route.params.documentId}>
      {(document, retryBanner) =>
        document.status === 'draft' ? (
          <DraftEditor draft={document} retryBanner={retryBanner} />
        ) : (
          <SentDocument document={document} retryBanner={retryBanner} />
        )
      }
    </DocumentLoader>
  );
}
