import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { StackHeader } from '@/components/header/header';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/text-field/text-field';
import { emailSchema } from '@/infrastructure/forms/field-schemas';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { DiscoverabilityField } from '../components/discoverability-field/discoverability-field';
import { useListIdentifiersQuery } from '../services/identifiers.service';

export function AddEmailScreen({ navigation }: ScreenProps<'AddEmail'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const identifiers = useListIdentifiersQuery().data?.identifiers ?? [];
  const [isDiscoverable, setIsDiscoverable] = useState(true);

  const form = useApiForm({
    schema: z.object({
      email: emailSchema.refine((email) => identifiers.every(({ value }) => value !== email), {
        error: t('errors.identifier_already_added'),
      }),
    }),
    defaultValues: { email: '' },
    onSubmit: async ({ email }) =>
      navigation.navigate('AuthorizeEmailChange', { action: 'add', email, isDiscoverable }),
  });

  return (
    <Screen
      header={<StackHeader title={t('identifiers.addEmail')} />}
      footer={<ScreenFooter primaryAction={<Button label={t('common.continue')} onPress={form.submitForm} />} />}
    >
      <ScreenScrollView>
        <AppText color="mutedText">{t('identifiers.addEmailDescription')}</AppText>
        <FormTextField
          control={form.control}
          name="email"
          label={t('identifiers.newEmail')}
          placeholder={t('auth.emailPlaceholder')}
          icon="mail-outline"
          autoFocus
          enterKeyHint="next"
          onSubmitEditing={form.submitForm}
          {...EMAIL_INPUT_PROPS}
        />
        <DiscoverabilityField value={isDiscoverable} onChange={setIsDiscoverable} />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={form.isDirty && isFocused} />
    </Screen>
  );
}
