import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast/toast-provider';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useCopyDocumentMutation, useRemindSignersMutation } from '../services/signing.service';

export type OwnerActions = ReturnType<typeof useOwnerActions>;

export function useOwnerActions(documentId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess, showError } = useToast();
  const [remindSigners] = useRemindSignersMutation();
  const [copyDocument] = useCopyDocumentMutation();
  const [clientKey, setClientKey] = useState(randomUUID);

  const reminder = useAsyncAction(async () => {
    await remindSigners({ documentId }).unwrap();
    showSuccess(t('documents.detail.reminded'));
  }, showError);

  const copying = useAsyncAction(async () => {
    const draft = await copyDocument({ documentId, clientKey }).unwrap();
    setClientKey(randomUUID());
    navigation.push('DocumentDetail', { documentId: draft.id });
  }, showError);

  return { reminder, copying };
}
