import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { ScreenFooter } from '@/components/screen/screen';
import { formatCurrentSigners } from '@/domains/documents/document-status';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';

import type { OwnerActions } from '../../hooks/use-owner-actions.hook';

export function OwnerFooter({ document, actions }: { document: DocumentDetail; actions: OwnerActions }) {
  const { t } = useTranslation();
  const { nextReminderAt } = document;

  if (document.status !== 'pending') {
    return (
      <ScreenFooter
        primaryAction={
          <Button
            icon="duplicate-outline"
            label={t('documents.detail.sendAgain')}
            isLoading={actions.copying.isRunning}
            onPress={actions.copying.run}
          />
        }
      />
    );
  }

  return (
    <ScreenFooter
      primaryAction={
        <Button
          variant="secondary"
          icon="notifications-outline"
          label={t('documents.detail.remind', { names: formatCurrentSigners(document.signers) })}
          isDisabled={nextReminderAt !== null}
          isLoading={actions.reminder.isRunning}
          onPress={actions.reminder.run}
        />
      }
    >
      {nextReminderAt && (
        <AppText variant="secondary" color="mutedText" align="center">
          {t('documents.detail.nextReminder', { time: formatDayAndTime(nextReminderAt) })}
        </AppText>
      )}
    </ScreenFooter>
  );
}
