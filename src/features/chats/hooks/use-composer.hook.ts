import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast/toast-provider';
import type { UploadType } from '@/domains/attachments/attachments.service';
import { messageQueued, type QueuedAttachment } from '@/domains/chats/outbox.slice';
import { MAX_FILE_SIZE_BYTES } from '@/infrastructure/api/file-transfers';
import type { Message } from '@/infrastructure/api/generated/schema';
import { useAppServices } from '@/infrastructure/app-services';
import { pickDocument, pickPhotos } from '@/infrastructure/device/files/file-pickers';
import { playImpactHaptic } from '@/infrastructure/device/haptics';
import { countCharacters } from '@/infrastructure/forms/field-schemas';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';

import { useEditMessageMutation } from '../services/conversation.service';
import { draftChanged, draftSent, selectDraft } from '../services/drafts.slice';
import { MAX_MESSAGE_LENGTH } from '../services/message-rules';

const MAX_PHOTO_COUNT = 10;

/** The message that the composer replies to or edits. */
export interface ComposerSubject {
  mode: 'reply' | 'edit';
  message: Message;
}

export interface ComposerOptions {
  chatId: string;
  subject?: ComposerSubject;
  onClearSubject: () => void;
  onQueued: () => void;
}

export function useComposer({ chatId, subject, onClearSubject, onQueued }: ComposerOptions) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { files } = useAppServices().device;
  const [editMessage] = useEditMessageMutation();
  const draft = useAppSelector((state) => selectDraft(state, chatId));
  const [attachments, setAttachments] = useState<QueuedAttachment[]>([]);
  const [edit, setEdit] = useState<{ subject?: ComposerSubject; text: string }>();

  const editedMessage = subject?.mode === 'edit' ? subject.message : undefined;
  const editedText = edit && edit.subject === subject ? edit.text : editedMessage?.text;
  const text = editedText ?? draft;
  const characterCount = countCharacters(text.trim());
  const hasFile = editedMessage ? editedMessage.attachment !== null : attachments.length > 0;

  function changeText(newText: string) {
    if (editedMessage) setEdit({ subject, text: newText });
    else dispatch(draftChanged({ chatId, text: newText }));
  }

  const picking = useAsyncAction(async (type: UploadType) => {
    const pickedFiles =
      type === 'photo' ? await pickPhotos(MAX_PHOTO_COUNT) : [await pickDocument()].filter((file) => file !== null);
    const acceptedFiles = pickedFiles.filter((file) => file.sizeBytes <= MAX_FILE_SIZE_BYTES);
    if (acceptedFiles.length < pickedFiles.length) toast.showError(t('errors.file_too_large'));
    setAttachments((current) => [...current, ...acceptedFiles.map((file) => ({ type, file }))]);
  }, toast.showError);

  function queueMessages([firstAttachment, ...otherAttachments]: QueuedAttachment[]) {
    const fields = { chatId, queuedAt: new Date().toISOString() };
    const replyTo = subject?.message ?? null;
    dispatch(
      messageQueued({
        ...fields,
        clientKey: randomUUID(),
        text: text.trim(),
        replyTo,
        attachment: firstAttachment ?? null,
      }),
    );
    for (const attachment of otherAttachments) {
      dispatch(messageQueued({ ...fields, clientKey: randomUUID(), text: '', replyTo: null, attachment }));
    }
    dispatch(draftSent({ chatId, text }));
    setAttachments([]);
    playImpactHaptic();
    onQueued();
  }

  const submission = useAsyncAction(async () => {
    if (editedMessage) await editMessage({ messageId: editedMessage.id, text: text.trim() }).unwrap();
    else
      queueMessages(
        await Promise.all(attachments.map(async ({ type, file }) => ({ type, file: await files.retain(file) }))),
      );
    onClearSubject();
  }, toast.showError);

  return {
    text,
    changeText,
    characterCount,
    attachments: editedMessage ? [] : attachments,
    pickAttachments: picking.run,
    removeAttachment: (index: number) =>
      setAttachments(attachments.filter((_attachment, otherIndex) => otherIndex !== index)),
    isEditing: editedMessage !== undefined,
    // The draft is stored, but picked files and an edit are lost with the screen.
    hasUnsavedChanges: attachments.length > 0 || editedText !== editedMessage?.text,
    canSubmit: (characterCount > 0 || hasFile) && characterCount <= MAX_MESSAGE_LENGTH,
    submit: submission.run,
  };
}
