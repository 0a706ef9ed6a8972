import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { AppText } from '@/components/app-text/app-text';
import { useInvite } from '@/domains/contacts/use-invite.hook';
import type { Client } from '@/infrastructure/api/generated/schema';

export function InviteSheet({ client, isOpen, onClose }: { client: Client; isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const invite = useInvite();

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('crm.clients.notFoundTitle')}
      actions={[{ icon: 'paper-plane-outline', label: t('contacts.invite'), onPress: invite }]}
    >
      <AppText color="mutedText">
        {t('crm.clients.notFoundDescription', { name: client.name, email: client.email })}
      </AppText>
    </ActionSheet>
  );
}
