import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/date-time-field/date-time-field';
import { SelectField } from '@/components/select-field/select-field';
import { FormTextField } from '@/components/text-field/text-field';
import { FormMoneyField } from '@/domains/money/components/money-field/money-field';
import { createMoneyInput } from '@/domains/money/money-schema';
import type { Currency, Deal } from '@/infrastructure/api/generated/schema';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { useLatestDefaultValues } from '@/infrastructure/forms/use-latest-default-values.hook';

import { DEAL_STAGES } from '../../deal-stages';
import { parseCalendarDate } from '../../due-dates';
import { createDealSchema } from '../../form-schemas';
import { useCreateDealMutation, useUpdateDealMutation } from '../../services/deals.service';
import { ClientField } from '../client-picker/client-field';
import { EditorScreen } from '../editor-screen/editor-screen';

interface DealFormProps {
  screenTitle: string;
  /** Without an `id`, the initial values of a new deal. */
  deal: Partial<Deal>;
  currencies: Currency[];
  onSaved: (deal: Deal) => void;
}

export function DealForm({ screenTitle, deal, currencies, onSaved }: DealFormProps) {
  const { t } = useTranslation();
  const [createDeal] = useCreateDealMutation();
  const [updateDeal] = useUpdateDealMutation();
  const [clientKey] = useState(randomUUID);
  const { id: dealId, client, amountMinor, currency } = deal;

  const defaultValues = {
    title: deal.title ?? '',
    client: client ? { id: client.id, name: client.name } : null,
    amount: createMoneyInput(currencies, currency ? { amountMinor: amountMinor ?? 0, currency } : undefined),
    stage: deal.stage ?? 'new',
    dueDate: deal.dueDate ? parseCalendarDate(deal.dueDate) : null,
    notes: deal.notes ?? '',
  };
  const form = useApiForm({
    schema: createDealSchema(currencies),
    defaultValues,
    async onSubmit(values) {
      onSaved(await (dealId ? updateDeal({ dealId, ...values }) : createDeal({ clientKey, ...values })).unwrap());
    },
  });
  useLatestDefaultValues(form, defaultValues);
  const { control } = form;

  return (
    <EditorScreen title={screenTitle} form={form}>
      <FormTextField
        control={control}
        name="title"
        label={t('crm.fields.title')}
        placeholder={t('crm.deals.titlePlaceholder')}
        autoFocus={!deal.title}
      />
      <Controller
        control={control}
        name="client"
        render={({ field, fieldState }) => (
          <ClientField value={field.value} onChange={field.onChange} errorMessage={fieldState.error?.message} />
        )}
      />
      <FormMoneyField control={control} name="amount" label={t('crm.fields.amount')} currencies={currencies} />
      <Controller
        control={control}
        name="stage"
        render={({ field }) => (
          <SelectField
            label={t('crm.fields.stage')}
            options={DEAL_STAGES.map((stage) => ({ value: stage, label: t(`crm.stages.${stage}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => (
          <DateTimeField
            mode="date"
            label={t('crm.fields.dueDate')}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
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
