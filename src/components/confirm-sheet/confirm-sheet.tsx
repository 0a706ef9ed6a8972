import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Names what will be lost. */
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();

  const confirmation = useAsyncAction(
    async () => {
      await onConfirm();
      onClose();
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      description={description}
      onClose={onClose}
      onHidden={() => setErrorMessage(undefined)}
    >
      {children}
      <InlineError message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
