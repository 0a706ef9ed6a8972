import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/button/button';
import { CodeForm } from '@/components/code-form/code-form';
import type { IconName } from '@/components/icon/icon';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { InlineError } from '@/components/inline-error/inline-error';
import { StepHeading } from '@/components/step-heading/step-heading';
import { CodeDescription } from '@/domains/contacts/components/code-description/code-description';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useTheme } from '@/styles/theme.context';

interface CodeStepProps {
  icon: IconName;
  title: string;
  destination: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSend: () => Promise<unknown>;
  onSubmit: (code: string) => Promise<unknown>;
}

/** Sends a code when it mounts, then takes that code. */
export function CodeStep({ icon, title, destination, submitLabel, isDestructive, onSend, onSubmit }: CodeStepProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSent, setIsSent] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const sending = useAsyncAction(
    () => onSend().then(() => setIsSent(true)),
    // The code that was sent less than a minute ago still works.
    (error) => (hasErrorCode(error, 'resend_too_early') ? setIsSent(true) : setErrorMessage(getErrorMessage(error))),
  );
  const sendFirstCode = useEffectEvent(sending.run);
  useEffect(() => sendFirstCode(), []);

  const hasFailed = !isSent && errorMessage !== undefined;

  function renderBody() {
    if (isSent) {
      return (
        <CodeForm
          submitLabel={submitLabel}
          submitVariant={isDestructive ? 'danger' : 'primary'}
          submitsAutomatically={!isDestructive}
          onSubmit={onSubmit}
          onResend={onSend}
        />
      );
    }
    if (!hasFailed) return <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} />;
    return (
      <>
        <InlineError message={errorMessage} />
        <Button label={t('common.retry')} isLoading={sending.isRunning} onPress={sending.run} />
      </>
    );
  }

  return (
    <>
      <StepHeading
        illustration={<IconTile icon={icon} tone={hasFailed ? 'warning' : 'primary'} size={64} />}
        title={hasFailed ? t('identifiers.codeNotSent') : title}
        description={
          isSent ? <CodeDescription destination={destination} /> : t('identifiers.codeDestination', { destination })
        }
      />
      {renderBody()}
    </>
  );
}
