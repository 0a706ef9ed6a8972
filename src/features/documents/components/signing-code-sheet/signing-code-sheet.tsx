import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { CodeForm } from '@/components/code-form/code-form';
import { Notice } from '@/components/notice/notice';
import { CodeDescription } from '@/domains/contacts/components/code-description/code-description';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { SigningTurn } from '@/infrastructure/api/generated/schema';
import { playSuccessHaptic } from '@/infrastructure/device/haptics';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

import { selectSavedSignature } from '../../services/saved-signature.slice';
import { useSendSigningCodeMutation, useSignDocumentMutation } from '../../services/signing.service';
import { CONSENT_VERSION } from '../consent-sheet/consent-sheet';

interface SigningCodeSheetProps {
  documentId: string;
  /** The turn when the sheet opened. The document's own is null once the user has signed. */
  turn: SigningTurn;
  isOpen: boolean;
  onClose: () => void;
  /** Runs once the sheet has closed. */
  onSigned: () => void;
}

export function SigningCodeSheet({ documentId, turn, isOpen, onClose, onSigned }: SigningCodeSheetProps) {
  const { t } = useTranslation();
  const [sendSigningCode] = useSendSigningCodeMutation();
  const [signDocument, { isLoading: isSigning }] = useSignDocumentMutation();
  const signature = useAppSelector(selectSavedSignature);
  const isOffline = useAppSelector(selectIsOffline);
  const hasSignedRef = useRef(false);
  const request = { documentId, requestId: turn.requestId };

  async function submitCode(code: string) {
    const { error } = await signDocument({ ...request, ...signature, code, consentVersion: CONSENT_VERSION });
    // No code works during a lockout, and the screen behind the sheet says when it ends.
    if (hasErrorCode(error, 'code_locked')) return onClose();
    if (error) throw error;
    playSuccessHaptic();
    hasSignedRef.current = true;
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('codeForm.title')}
      description={<CodeDescription destination={turn.email} />}
      // The confirmation opens from `onHidden`, so the sheet stays until the server has answered.
      onClose={() => !isSigning && onClose()}
      onHidden={() => hasSignedRef.current && onSigned()}
    >
      {isOffline && <Notice tone="warning" icon="cloud-offline" message={t('documents.restrictions.offline')} />}
      <CodeForm
        submitLabel={t('documents.sign')}
        sentAt={turn.codeSentAt ? Date.parse(turn.codeSentAt) : undefined}
        isSubmitDisabled={isOffline}
        onSubmit={submitCode}
        onResend={() => sendSigningCode(request).unwrap()}
      />
    </BottomSheet>
  );
}
