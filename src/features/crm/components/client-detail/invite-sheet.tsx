import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { useInvite } from '@/domains/contacts/use-invite.hook';
import type { Client } from '@/infrastructure/api/generated/schema';

export function InviteSheet({ client, isOpen, onClose }: { client: Client; isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const invite = useInvite();
  const isConfirmedRef = useRef(false);

  function closeSheet(isConfirmed: boolean) {
    isConfirmedRef.current = isConfirmed;
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('crm.clients.notFoundTitle')}
      description={t('crm.clients.notFoundDescription', { name: client.name, email: client.email })}
      onClose={() => closeSheet(false)}
      onHidden={() => isConfirmedRef.current && invite()}
    >
      <Button icon="paper-plane-outline" label={t('contacts.invite')} onPress={() => closeSheet(true)} />
    </BottomSheet>
  );
}
