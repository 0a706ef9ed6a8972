import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { StackHeader } from '@/components/header/header';
import { InlineError } from '@/components/inline-error/inline-error';
import { Notice } from '@/components/notice/notice';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import { FormTextField } from '@/components/text-field/text-field';
import { createTextSchema } from '@/infrastructure/forms/field-schemas';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { i18n } from '@/infrastructure/i18n/i18n';
import type { ScreenProps } from '@/navigation/route-params';

import { RadioRow } from '../components/radio-row/radio-row';
import { ReportConfirmation } from '../components/report-confirmation/report-confirmation';
import { useCreateReportMutation } from '../services/reports.service';

const REASONS = ['spam', 'fraud', 'harassment', 'prohibited', 'other'] as const;

const reportSchema = z.object({
  reason: z.enum(REASONS, { error: () => i18n.t('moderation.report.reasonRequired') }),
  details: createTextSchema({ maxLength: 1000 }),
});

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { targetType, targetId } = route.params;
  const { t } = useTranslation();
  const [createReport, { data: report }] = useCreateReportMutation();
  const [clientKey] = useState(randomUUID);

  const form = useApiForm({
    schema: reportSchema,
    defaultValues: { details: '' },
    onSubmit: (values) => createReport({ clientKey, targetType, targetId, ...values }).unwrap(),
  });
  const reason = useController({ control: form.control, name: 'reason' });

  if (report) return <ReportConfirmation reportedUser={report.reportedUser} />;
  return (
    <Screen
      header={<StackHeader title={t(`moderation.report.titles.${targetType}`)} />}
      footer={
        <ScreenFooter
          primaryAction={
            <Button label={t('moderation.report.send')} isLoading={form.isSubmitting} onPress={form.submitForm} />
          }
        >
          <InlineError message={form.errorMessage} />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <Notice icon="lock-closed-outline" message={t(`moderation.report.disclosures.${targetType}`)} />
        <Section title={t('moderation.report.question')}>
          <InlineError message={reason.fieldState.error?.message} />
          <RowGroup>
            {REASONS.map((value) => (
              <RadioRow
                key={value}
                title={t(`moderation.report.reasons.${value}`)}
                isChecked={value === reason.field.value}
                onPress={() => reason.field.onChange(value)}
              />
            ))}
          </RowGroup>
        </Section>
        <FormTextField
          control={form.control}
          name="details"
          label={t('moderation.report.details')}
          placeholder={t('moderation.report.detailsPlaceholder')}
          multiline
        />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={Boolean(form.formState.dirtyFields.details) && !form.isSubmitting} />
    </Screen>
  );
}
