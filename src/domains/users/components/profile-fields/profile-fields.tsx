import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormTextField } from '@/components/text-field/text-field';

import type { profileSchema } from '../../profile-schema';

interface ProfileFieldsProps {
  form: Pick<UseFormReturn<z.infer<typeof profileSchema>>, 'control' | 'setFocus'> & { submitForm: () => void };
  nameHint?: string;
  autoFocus?: boolean;
}

export function ProfileFields({ form, nameHint, autoFocus }: ProfileFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        hint={nameHint}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('company')}
      />
      <FormTextField
        control={form.control}
        name="company"
        label={t('auth.company')}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
