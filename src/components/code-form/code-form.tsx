import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { isTransientError } from '@/infrastructure/api/api-error';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useRemainingSeconds } from '@/infrastructure/hooks/use-remaining-seconds.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useThemedStyles } from '@/styles/theme.context';

import { createCodeFormStyles } from './code-form.styles';
import { CODE_LENGTH, CodeInput, type CodeInputHandle } from './code-input';

const RESEND_INTERVAL_MS = 60_000;

interface CodeFormProps {
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  /** Submits on the last digit. Leave it off where the button is the user's explicit consent. */
  submitsAutomatically?: boolean;
  isSubmitDisabled?: boolean;
  /** When the current code was sent, in milliseconds since the epoch. The default is the time of mounting. */
  sentAt?: number;
  /** A rejection of either callback is shown under the code. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The entry of every 6-digit code. */
export function CodeForm({
  submitLabel,
  submitVariant,
  submitsAutomatically,
  isSubmitDisabled,
  sentAt,
  onSubmit,
  onResend,
}: CodeFormProps) {
  const styles = useThemedStyles(createCodeFormStyles);
  const { t } = useTranslation();
  const inputRef = useRef<CodeInputHandle>(null);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [lastSentAt, setLastSentAt] = useState(() => sentAt ?? Date.now());
  const secondsUntilResend = useRemainingSeconds(lastSentAt + RESEND_INTERVAL_MS);

  function showError(error: unknown) {
    if (!isTransientError(error)) inputRef.current?.clear();
    setErrorMessage(getErrorMessage(error));
  }

  const submission = useAsyncAction(onSubmit, showError);
  const resend = useAsyncAction(async () => {
    await onResend();
    inputRef.current?.clear();
    setErrorMessage(undefined);
    setLastSentAt(Date.now());
  }, showError);

  function handleCodeChange(newCode: string) {
    setCode(newCode);
    if (newCode.length !== CODE_LENGTH) return;
    setErrorMessage(undefined);
    if (submitsAutomatically) submission.run(newCode);
  }

  return (
    <View style={styles.form}>
      <CodeInput ref={inputRef} onChange={handleCodeChange} />
      <InlineError message={errorMessage} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isDisabled={isSubmitDisabled || code.length !== CODE_LENGTH}
        isLoading={submission.isRunning}
        onPress={() => submission.run(code)}
      />
      <Button
        variant="text"
        isCompact
        label={
          secondsUntilResend > 0
            ? t('codeForm.resendIn', { time: formatCountdown(secondsUntilResend) })
            : t('codeForm.resend')
        }
        isDisabled={secondsUntilResend > 0}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </View>
  );
}
