import { useEffect } from 'react';

import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

import { useRecordDocumentViewMutation } from '../services/signing.service';

/** Records that a waiting signer opened the pages, which makes the server check the file's hash. */
export function useViewRecording({ id: documentId, status, signers }: DocumentDetail): { isFileChanged: boolean } {
  const [recordView, { error }] = useRecordDocumentViewMutation();
  const isOffline = useAppSelector(selectIsOffline);
  const requestId = signers.find((signer) => signer.isViewer && signer.status === 'waiting')?.id;
  const canRecord = status === 'pending' && !isOffline;

  useEffect(() => {
    if (canRecord && requestId) void recordView({ documentId, requestId });
  }, [canRecord, documentId, recordView, requestId]);

  return { isFileChanged: hasErrorCode(error, 'document_changed') };
}
