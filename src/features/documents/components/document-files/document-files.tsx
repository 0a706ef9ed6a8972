import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { Notice } from '@/components/notice/notice';
import type { Attachment, DocumentDetail } from '@/infrastructure/api/generated/schema';
import { formatFileSize } from '@/infrastructure/i18n/formatters';

import { FileRow, PendingFileRow } from './file-row';

interface DocumentFilesProps {
  /** A completed, declined or cancelled document. */
  document: DocumentDetail;
  /** More rows for the same card. */
  children?: ReactNode;
}

/** The signed copy, the certificate and the original, each to open or to share. */
export function DocumentFiles({ document, children }: DocumentFilesProps) {
  const { t } = useTranslation();
  const { attachment, sealedFile, certificateFile, sealMode } = document;
  const isCompleted = document.status === 'completed';
  const isOriginalChanged = document.events.at(-1)?.action === 'hash_check_failed';

  function describeFile(file: Attachment): string {
    return `${t('documents.pageCount', { count: file.pageCount ?? 0 })} · ${formatFileSize(file.sizeBytes)}`;
  }

  const signerCount = t('pdf.files.signerCount', { count: document.signers.length });
  const eventCount = t('pdf.files.eventCount', { count: document.events.length });
  const hasSignedCopy = isCompleted && sealMode !== 'untouched';

  return (
    <>
      <RowGroup>
        {!certificateFile && !isOriginalChanged && (
          <PendingFileRow title={t(hasSignedCopy ? 'pdf.files.preparingCopy' : 'pdf.files.preparingCertificate')} />
        )}
        {!certificateFile && isOriginalChanged && (
          <ListRow
            leading={<IconTile icon="warning" tone="danger" />}
            title={t('pdf.viewer.changedTitle')}
            subtitle={t('pdf.files.changedDescription')}
          />
        )}
        {sealedFile && (
          <FileRow
            file={sealedFile}
            icon="document-text"
            tone="primary"
            title={t('pdf.files.signedCopy')}
            subtitle={describeFile(sealedFile)}
          />
        )}
        {certificateFile && (
          <FileRow
            file={certificateFile}
            icon="ribbon"
            tone={isCompleted ? 'success' : 'neutral'}
            title={t('pdf.files.certificate')}
            subtitle={`${signerCount} · ${eventCount}`}
          />
        )}
        <FileRow
          file={attachment}
          icon="document-outline"
          tone="neutral"
          title={t('pdf.files.original')}
          subtitle={describeFile(attachment)}
        />
        {children}
      </RowGroup>
      {isCompleted && sealMode !== 'stamp' && <Notice message={t(`pdf.files.sealModes.${sealMode}`)} />}
    </>
  );
}
