import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Screen } from '@/components/screen/screen';
import { useGetDocumentQuery } from '@/domains/documents/documents.service';
import { PdfViewer } from '@/domains/pdf/components/pdf-viewer/pdf-viewer';
import type { ScreenProps } from '@/navigation/route-params';

import { useFieldOverlays } from '../hooks/use-field-overlays.hook';
import { useSharePdf } from '../hooks/use-share-pdf.hook';

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>) {
  const { attachmentId, title, documentId } = route.params;
  const { t } = useTranslation();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const overlays = useFieldOverlays(useGetDocumentQuery(documentId ?? skipToken).currentData);
  const sharing = useSharePdf(attachmentId, title);

  const shareButton = (
    <IconButton icon="share-outline" label={t('common.share')} isDisabled={sharing.isRunning} onPress={sharing.run} />
  );

  return (
    <Screen
      background="grouped"
      header={
        <StackHeader
          title={title}
          subtitle={position && t('pdf.viewer.pagePosition', position)}
          actions={shareButton}
        />
      }
      offlineMessage={t('pdf.viewer.offline')}
    >
      <PdfViewer
        attachmentId={attachmentId}
        title={title}
        overlays={overlays}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
      />
    </Screen>
  );
}
