import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { StackHeader } from '@/components/header/header';
import { InlineError } from '@/components/inline-error/inline-error';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';

interface EditorScreenProps {
  title: string;
  form: { submitForm: () => void; isSubmitting: boolean; isDirty: boolean; errorMessage?: string };
  headerActions?: ReactNode;
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** The frame of the client, deal and task forms. */
export function EditorScreen({ title, form, headerActions, secondaryAction, children }: EditorScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen
      background="grouped"
      header={<StackHeader title={title} actions={headerActions} />}
      offlineMessage={t('crm.connectToSave')}
      footer={
        <ScreenFooter
          primaryAction={<Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
          secondaryAction={secondaryAction}
        >
          <InlineError message={form.errorMessage} />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
