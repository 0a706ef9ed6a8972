import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { Button } from '@/components/button/button';
import { EmptyState } from '@/components/empty-state/empty-state';
import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Notice } from '@/components/notice/notice';
import { Screen, ScreenFooter } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { getDocumentStatusLabel } from '@/domains/documents/document-status';
import { PdfViewer } from '@/domains/pdf/components/pdf-viewer/pdf-viewer';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { DocumentDetail, SigningTurn } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { ConsentFooter } from '../components/consent-footer/consent-footer';
import { DeclineSheet } from '../components/decline-sheet/decline-sheet';
import { DocumentLoader } from '../components/document-loader/document-loader';
import { SigningCodeSheet } from '../components/signing-code-sheet/signing-code-sheet';
import { useFieldOverlays } from '../hooks/use-field-overlays.hook';
import { useViewRecording } from '../hooks/use-view-recording.hook';
import { useSendSigningCodeMutation } from '../services/signing.service';

function DocumentReview({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const [sendSigningCode, { error: codeError }] = useSendSigningCodeMutation();
  const [hasRendered, setHasRendered] = useState(false);
  const [pageNumber, setPageNumber] = useState(1);
  const [openSheet, setOpenSheet] = useState<'menu' | 'decline' | 'code'>();
  const [codeTurn, setCodeTurn] = useState<SigningTurn | null>(null);
  const { id: documentId, attachment, turn } = document;
  const isFileChanged = useViewRecording(document).isFileChanged || hasErrorCode(codeError, 'document_changed');
  const overlays = useFieldOverlays(document);
  const closeSheet = () => setOpenSheet(undefined);
  const showDetails = () => navigation.popTo('DocumentDetail', { documentId });

  const codeRequest = useAsyncAction(async ({ requestId, codeSentAt }: SigningTurn) => {
    // An outstanding code stays valid when the phone closed the app during a switch to the mail app.
    setCodeTurn(codeSentAt ? turn : (await sendSigningCode({ documentId, requestId }).unwrap()).turn);
    setOpenSheet('code');
  }, showError);

  const status = getDocumentStatusLabel(document);
  const footer = turn ? (
    <ConsentFooter
      document={document}
      turn={turn}
      hasRendered={hasRendered}
      isRequestingCode={codeRequest.isRunning}
      onRequestCode={() => codeRequest.run(turn)}
      onDecline={() => setOpenSheet('decline')}
    />
  ) : (
    <ScreenFooter
      primaryAction={<Button variant="secondary" label={t('documents.review.showDetails')} onPress={showDetails} />}
    >
      <Notice icon={status.icon} tone={status.tone} message={status.label} />
    </ScreenFooter>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={turn ? t('documents.review.title') : document.title}
          subtitle={t('pdf.viewer.pagePosition', { pageNumber, pageCount: attachment.pageCount })}
          actions={
            <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
          }
        />
      }
      footer={!isFileChanged && footer}
    >
      {isFileChanged ? (
        <EmptyState
          icon="warning"
          tone="danger"
          title={t('pdf.viewer.changedTitle')}
          description={t('documents.notices.changedDescription')}
          action={{ label: t('documents.review.showDetails'), onPress: showDetails }}
        />
      ) : (
        <PdfViewer
          attachmentId={attachment.id}
          title={document.title}
          overlays={overlays}
          onRendered={() => setHasRendered(true)}
          onPageChange={setPageNumber}
        />
      )}
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={document.title}
        onClose={closeSheet}
        actions={[
          { label: t('documents.review.showDetails'), icon: 'people-outline', onPress: showDetails },
          turn !== null && {
            label: t('documents.decline.action'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('decline'),
          },
        ]}
      />
      <DeclineSheet document={document} isOpen={openSheet === 'decline'} onClose={closeSheet} />
      {codeTurn && (
        <SigningCodeSheet
          documentId={documentId}
          turn={codeTurn}
          isOpen={openSheet === 'code'}
          onClose={closeSheet}
          onSigned={() => navigation.replace('SigningConfirmation', { documentId })}
        />
      )}
    </Screen>
  );
}

export function DocumentReviewScreen({ route }: ScreenProps<'DocumentReview'>) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(document) => <DocumentReview document={document} />}
    </DocumentLoader>
  );
}
