import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { useToast } from '@/components/toast/toast-provider';
import { formatIdentifier, isVerifiedEmail } from '@/features/contacts/services/identifier-values';
import { useRemoveIdentifierMutation } from '@/features/contacts/services/identifiers.service';
import type { Identifier } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

interface IdentifierOptionsProps {
  identifier: Identifier;
  isOpen: boolean;
  onClose: () => void;
}

/** The actions on an identifier other than the primary address, each with its confirmation. */
export function IdentifierOptions({ identifier, isOpen, onClose }: IdentifierOptionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [removeIdentifier] = useRemoveIdentifierMutation();
  const [pendingAction, setPendingAction] = useState<'remove' | 'make_primary'>();
  const value = formatIdentifier(identifier);
  const needsAuthorization = isVerifiedEmail(identifier);

  function authorizeAction(action: 'remove' | 'make_primary') {
    navigation.navigate('AuthorizeEmailChange', { action, email: identifier.value, identifierId: identifier.id });
  }

  async function confirmRemoval() {
    if (needsAuthorization) return authorizeAction('remove');
    await removeIdentifier({ identifierId: identifier.id }).unwrap();
    toast.showSuccess(t('identifiers.removed', { value }));
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={value}
        onClose={onClose}
        actions={[
          needsAuthorization && {
            label: t('identifiers.makePrimary'),
            description: t('identifiers.makePrimaryHint'),
            icon: 'key-outline',
            onPress: () => setPendingAction('make_primary'),
          },
          {
            label: t('common.remove'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setPendingAction('remove'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={pendingAction === 'make_primary'}
        title={t('identifiers.makePrimaryTitle')}
        description={t('identifiers.makePrimaryDescription', { value })}
        confirmLabel={t('common.continue')}
        isDestructive={false}
        onConfirm={() => authorizeAction('make_primary')}
        onClose={() => setPendingAction(undefined)}
      />
      <ConfirmSheet
        isOpen={pendingAction === 'remove'}
        title={t(`identifiers.removalTitle.${identifier.type}`)}
        description={t(`identifiers.removalDescription.${identifier.verifiedAt ? identifier.type : 'unverified'}`, {
          value,
        })}
        confirmLabel={t(needsAuthorization ? 'common.continue' : 'common.remove')}
        onConfirm={confirmRemoval}
        onClose={() => setPendingAction(undefined)}
      />
    </>
  );
}
