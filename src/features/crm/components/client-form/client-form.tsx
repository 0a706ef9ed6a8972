import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/text-field/text-field';
import type { Client } from '@/infrastructure/api/generated/schema';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { useLatestDefaultValues } from '@/infrastructure/forms/use-latest-default-values.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { clientSchema } from '../../form-schemas';
import { useCreateClientMutation, useUpdateClientMutation } from '../../services/clients.service';
import { DuplicateNotice } from '../duplicate-notice/duplicate-notice';
import { EditorScreen } from '../editor-screen/editor-screen';

const EMPTY_FIELDS = { name: '', company: '', email: '', phone: '', notes: '' };

export function ClientForm({ title, client }: { title: string; client?: Client }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const [clientKey] = useState(randomUUID);
  const { name, company, email, phone, notes } = client ?? EMPTY_FIELDS;

  const defaultValues = { name, company, email, phone, notes };
  const form = useApiForm({
    schema: clientSchema,
    defaultValues,
    async onSubmit(values) {
      if (client) {
        await updateClient({ clientId: client.id, ...values }).unwrap();
        navigation.goBack();
      } else {
        const { id } = await createClient({ clientKey, ...values }).unwrap();
        navigation.replace('ClientDetail', { clientId: id });
      }
    },
  });
  useLatestDefaultValues(form, defaultValues);
  const { control } = form;
  const [typedEmail, typedPhone] = useWatch({ control, name: ['email', 'phone'] });

  return (
    <EditorScreen title={title} form={form}>
      <FormTextField
        control={control}
        name="name"
        label={t('crm.fields.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!client}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('company')}
      />
      <FormTextField
        control={control}
        name="company"
        label={t('crm.fields.company')}
        icon="business-outline"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('crm.fields.email')}
        icon="mail-outline"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <DuplicateNotice field="email" value={typedEmail} excludedClientId={client?.id} />
      <FormTextField
        control={control}
        name="phone"
        label={t('crm.fields.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="off"
      />
      <DuplicateNotice field="phone" value={typedPhone} excludedClientId={client?.id} />
      <FormTextField
        control={control}
        name="notes"
        label={t('crm.fields.notes')}
        hint={t('crm.privateHint')}
        multiline
      />
    </EditorScreen>
  );
}
