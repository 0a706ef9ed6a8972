import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { StackHeader } from '@/components/header/header';
import { InlineError } from '@/components/inline-error/inline-error';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { FormTextField } from '@/components/text-field/text-field';
import { formatPhoneNumber, getDeviceRegion, normalizePhoneNumber } from '@/domains/contacts/phone-numbers';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { i18n } from '@/infrastructure/i18n/i18n';
import type { ScreenProps } from '@/navigation/route-params';

import { DiscoverabilityField } from '../components/discoverability-field/discoverability-field';
import { useAddPhoneNumberMutation } from '../services/identifiers.service';

const phoneSchema = z.object({
  phoneNumber: z.string().refine((text) => normalizePhoneNumber(text, getDeviceRegion()) !== null, {
    error: () => i18n.t('identifiers.invalidPhoneNumber'),
  }),
});

export function AddPhoneScreen({ navigation }: ScreenProps<'AddPhone'>) {
  const { t } = useTranslation();
  const [addPhoneNumber] = useAddPhoneNumberMutation();
  const [isDiscoverable, setIsDiscoverable] = useState(true);
  const region = getDeviceRegion();

  const form = useApiForm({
    schema: phoneSchema,
    defaultValues: { phoneNumber: '' },
    async onSubmit({ phoneNumber }) {
      const identifier = await addPhoneNumber({ phoneNumber, region, isDiscoverable }).unwrap();
      navigation.replace('VerifyIdentifier', { identifier });
    },
  });
  const e164 = normalizePhoneNumber(useWatch({ control: form.control, name: 'phoneNumber' }), region);

  return (
    <Screen
      header={<StackHeader title={t('identifiers.addPhone')} />}
      footer={
        <ScreenFooter
          primaryAction={<Button label={t('auth.sendCode')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
        >
          <InlineError message={form.errorMessage} />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <AppText color="mutedText">{t('identifiers.addPhoneDescription')}</AppText>
        <FormTextField
          control={form.control}
          name="phoneNumber"
          label={t('identifiers.phoneNumber')}
          hint={e164 ? t('identifiers.phonePreview', { value: formatPhoneNumber(e164) }) : t('identifiers.phoneHint')}
          icon="call-outline"
          inputMode="tel"
          autoComplete="tel"
          autoFocus
          onSubmitEditing={form.submitForm}
        />
        <DiscoverabilityField value={isDiscoverable} onChange={setIsDiscoverable} />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
