import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { StepHeading } from '@/components/step-heading/step-heading';

interface SecondaryEmailChoiceProps {
  email: string;
  onUsePrimaryEmail: () => void;
  onStartNewAccount: () => Promise<unknown>;
}

/** Follows a valid code for an address that belongs to an account but is not its primary one. */
export function SecondaryEmailChoice({ email, onUsePrimaryEmail, onStartNewAccount }: SecondaryEmailChoiceProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <StepHeading
        illustration={<IconTile icon="key" tone="warning" size={64} />}
        title={t('auth.secondaryEmailTitle')}
        description={t('auth.secondaryEmailDescription', { email })}
      />
      <Button label={t('auth.usePrimaryEmail')} onPress={onUsePrimaryEmail} />
      <Button variant="secondary" label={t('auth.startNewAccount')} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('auth.newAccountTitle')}
        description={t('auth.newAccountDescription', { email })}
        confirmLabel={t('auth.startNewAccount')}
        onConfirm={onStartNewAccount}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
