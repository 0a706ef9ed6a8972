import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { Button } from '@/components/button/button';
import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import type { IdentifierList } from '@/infrastructure/api/generated/schema';
import type { ScreenProps } from '@/navigation/route-params';

import { CodeStep } from '../components/code-step/code-step';
import { useEmailChange } from '../hooks/use-email-change.hook';
import { isVerifiedEmail } from '../services/identifier-values';
import { useListIdentifiersQuery, useRequestAuthorizationCodeMutation } from '../services/identifiers.service';

export function AuthorizeEmailChangeScreen({ route }: ScreenProps<'AuthorizeEmailChange'>) {
  const { action, email } = route.params;
  const { t } = useTranslation();
  const query = useListIdentifiersQuery();
  const [requestAuthorizationCode] = useRequestAuthorizationCodeMutation();
  const applyChange = useEmailChange(route.params);
  // Chosen once, because a new recipient sends a new code, and this screen's own change can reorder the list.
  const [recipient, setRecipient] = useState(() => query.data?.identifiers.find(({ isPrimary }) => isPrimary));
  const [isRecipientSheetOpen, setIsRecipientSheetOpen] = useState(false);

  function renderStep({ identifiers }: IdentifierList) {
    if (!recipient) return null;
    const recipientId = recipient.id;
    const otherRecipients = identifiers.filter(isVerifiedEmail).filter(({ id }) => id !== recipientId);

    return (
      <ScreenScrollView>
        <CodeStep
          key={recipientId}
          icon="shield-checkmark"
          title={t('identifiers.authorization.title')}
          destination={recipient.value}
          submitLabel={t(`identifiers.authorization.submit.${action}`)}
          isDestructive={action === 'remove'}
          onSend={() => requestAuthorizationCode({ action, email, recipientId }).unwrap()}
          onSubmit={(code) => applyChange({ recipientId, code })}
        />
        {otherRecipients.length > 0 && (
          <Button
            variant="secondary"
            isCompact
            label={t('identifiers.authorization.otherRecipient')}
            onPress={() => setIsRecipientSheetOpen(true)}
          />
        )}
        <ActionSheet
          isOpen={isRecipientSheetOpen}
          title={t('identifiers.authorization.otherRecipientTitle')}
          onClose={() => setIsRecipientSheetOpen(false)}
          actions={otherRecipients.map((identifier) => ({
            label: identifier.value,
            icon: 'mail-outline',
            onPress: () => setRecipient(identifier),
          }))}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen header={<StackHeader title={t(`identifiers.authorization.header.${action}`)} subtitle={email} />}>
      <QueryState query={query} skeleton="cards">
        {renderStep}
      </QueryState>
    </Screen>
  );
}
