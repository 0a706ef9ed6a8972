import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { Card, RowGroup } from '@/components/card/card';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { Section } from '@/components/section/section';
import { useToast } from '@/components/toast/toast-provider';
import type { DeviceSession } from '@/infrastructure/api/generated/schema';
import { formatDate } from '@/infrastructure/i18n/formatters';

import {
  useRevokeDeviceSessionMutation,
  useRevokeOtherDeviceSessionsMutation,
} from '../../services/device-sessions.service';
import { DeviceRow } from '../device-row/device-row';

interface OtherDevicesProps {
  sessions: DeviceSession[];
  /** The row after the last session. */
  footer: ReactNode;
}

/** The account's other sessions, to sign out one at a time or all at once. */
export function OtherDevices({ sessions, footer }: OtherDevicesProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'identifiers.devices' });
  const toast = useToast();
  const [revokeDeviceSession] = useRevokeDeviceSessionMutation();
  const [revokeOtherDeviceSessions] = useRevokeOtherDeviceSessionsMutation();
  const { item: selectedSession, ...sessionSheet } = useSheet<DeviceSession>();
  const [isSignOutAllOpen, setIsSignOutAllOpen] = useState(false);

  async function signOutSession({ id, deviceName }: DeviceSession) {
    await revokeDeviceSession(id).unwrap();
    toast.showSuccess(t('signedOut', { name: deviceName }));
  }

  async function signOutAllSessions() {
    await revokeOtherDeviceSessions().unwrap();
    toast.showSuccess(t('signedOutOthers'));
  }

  return (
    <Section title={t('others')}>
      {sessions.length === 0 ? (
        <Card>
          <AppText color="mutedText">{t('noOthers')}</AppText>
        </Card>
      ) : (
        <>
          <RowGroup>
            {sessions.map((session) => (
              <DeviceRow key={session.id} session={session} onPress={() => sessionSheet.open(session)} />
            ))}
            {footer}
          </RowGroup>
          <RowGroup>
            <ListRow
              title={t('signOutOthers')}
              titleColor="danger"
              leading={<Icon name="log-out-outline" color="danger" />}
              trailing={null}
              onPress={() => setIsSignOutAllOpen(true)}
            />
          </RowGroup>
        </>
      )}
      {selectedSession && (
        <ConfirmSheet
          isOpen={sessionSheet.isOpen}
          title={t('signOutTitle', { name: selectedSession.deviceName })}
          description={t('signOutDescription', { date: formatDate(selectedSession.createdAt) })}
          confirmLabel={t('signOut')}
          onConfirm={() => signOutSession(selectedSession)}
          onClose={sessionSheet.close}
        />
      )}
      <ConfirmSheet
        isOpen={isSignOutAllOpen}
        title={t('signOutOthersTitle')}
        description={t('signOutOthersDescription')}
        confirmLabel={t('signOut')}
        onConfirm={signOutAllSessions}
        onClose={() => setIsSignOutAllOpen(false)}
      />
    </Section>
  );
}
