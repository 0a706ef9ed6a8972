import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { uploadAttachment } from '@/domains/attachments/attachments.service';
import type { SignerEntryRequest } from '@/infrastructure/api/generated/schema';
import type { LocalFile } from '@/infrastructure/device/files/files.types';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import { useCreateDraftMutation } from '../services/signing.service';

export type DraftSource = LocalFile | { attachmentId: string };

export interface DraftOptions {
  chatId?: string;
  signerUserId?: string;
  signerEmail?: string;
}

function getInitialSigners({ signerUserId, signerEmail }: DraftOptions): SignerEntryRequest[] {
  if (signerUserId) return [{ userId: signerUserId, order: 1 }];
  return signerEmail ? [{ email: signerEmail, order: 1 }] : [];
}

/** Uploads the source if it is a local file, makes the draft and opens it. Unmounting aborts the upload. */
export function useDraftCreation(source: DraftSource, options: DraftOptions) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [createDraft] = useCreateDraftMutation();
  const [clientKey] = useState(randomUUID);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>();
  const uploadedAttachmentIdRef = useRef<string>(undefined);

  async function getAttachmentId(signal: AbortSignal): Promise<string> {
    if ('attachmentId' in source) return source.attachmentId;
    uploadedAttachmentIdRef.current ??= (
      await dispatch(uploadAttachment({ type: 'file', file: source, clientKey, signal, onProgress: setProgress }))
    ).id;
    return uploadedAttachmentIdRef.current;
  }

  const createAndOpenDraft = useEffectEvent(async (signal: AbortSignal) => {
    const attachmentId = await getAttachmentId(signal);
    const signers = getInitialSigners(options);
    const draft = await createDraft({ clientKey, attachmentId, chatId: options.chatId, signers }).unwrap();
    if (!signal.aborted) navigation.replace('DocumentDetail', { documentId: draft.id });
  });

  useEffect(() => {
    const controller = new AbortController();
    createAndOpenDraft(controller.signal).catch(setError);
    return () => controller.abort();
  }, [attemptNumber]);

  function retry() {
    setError(undefined);
    setAttemptNumber(attemptNumber + 1);
  }

  return { progress, error, retry };
}
