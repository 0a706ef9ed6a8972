import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/code-form/code-form';
import { StackHeader } from '@/components/header/header';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { Notice } from '@/components/notice/notice';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { StepHeading } from '@/components/step-heading/step-heading';
import { useToast } from '@/components/toast/toast-provider';
import { CodeDescription } from '@/domains/contacts/components/code-description/code-description';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';
import type { ScreenProps } from '@/navigation/route-params';

import {
  matchAccountDeletion,
  useDeleteAccountMutation,
  useRequestDeletionCodeMutation,
} from '../services/account-deletion.service';

export function DeleteAccountCodeScreen({ route }: ScreenProps<'DeleteAccountCode'>) {
  const { erasesMessages } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();
  const [requestDeletionCode] = useRequestDeletionCodeMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  // The sign-out that follows the server's event aborts the request, so its response cannot show the toast.
  useEffect(() => {
    const listener = { matcher: matchAccountDeletion, effect: () => toast.showSuccess(t('privacy.deletion.deleted')) };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, t, toast]);

  return (
    <Screen header={<StackHeader title={t('privacy.deletion.title')} />}>
      <ScreenScrollView>
        <StepHeading
          illustration={<IconTile icon="mail-unread" tone="danger" size={64} />}
          title={t('codeForm.title')}
          description={<CodeDescription destination={email} />}
        />
        <CodeForm
          submitLabel={t('privacy.deletion.confirm')}
          submitVariant="danger"
          onSubmit={(code) => deleteAccount({ code, erasesMessages }).unwrap()}
          onResend={() => requestDeletionCode().unwrap()}
        />
        <Notice
          tone="neutral"
          icon="chatbubble-outline"
          message={t(erasesMessages ? 'privacy.deletion.messagesErased' : 'privacy.deletion.messagesKept')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
