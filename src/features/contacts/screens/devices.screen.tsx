import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { Card, RowGroup } from '@/components/card/card';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { StackHeader } from '@/components/header/header';
import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import { useToast } from '@/components/toast/toast-provider';
import type { DeviceSession } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';
import { formatDate } from '@/infrastructure/i18n/formatters';

import { DeviceRow } from '../components/device-row/device-row';
import {
  useListDeviceSessionsInfiniteQuery,
  useRevokeDeviceSessionMutation,
  useRevokeOtherDeviceSessionsMutation,
} from '../services/device-sessions.service';

export function DevicesScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'identifiers.devices' });
  const toast = useToast();
  const query = useListDeviceSessionsInfiniteQuery();
  const [revokeDeviceSession] = useRevokeDeviceSessionMutation();
  const [revokeOtherDeviceSessions] = useRevokeOtherDeviceSessionsMutation();
  // It outlives the open state, so that a closing sheet keeps its text.
  const [selectedSession, setSelectedSession] = useState<DeviceSession>();
  const [openSheet, setOpenSheet] = useState<'selectedSession' | 'otherSessions'>();

  function selectSession(session: DeviceSession) {
    setSelectedSession(session);
    setOpenSheet('selectedSession');
  }

  async function signOutSession({ id, deviceName }: DeviceSession) {
    await revokeDeviceSession(id).unwrap();
    toast.showSuccess(t('signedOut', { name: deviceName }));
  }

  async function signOutOtherSessions() {
    await revokeOtherDeviceSessions().unwrap();
    toast.showSuccess(t('signedOutOthers'));
  }

  function renderOtherSessions(sessions: DeviceSession[]) {
    if (sessions.length === 0) {
      return (
        <Card>
          <AppText color="mutedText">{t('noOthers')}</AppText>
        </Card>
      );
    }

    return (
      <>
        <RowGroup>
          {sessions.map((session) => (
            <DeviceRow key={session.id} session={session} onPress={() => selectSession(session)} />
          ))}
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t('showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </RowGroup>
        <RowGroup>
          <ListRow
            title={t('signOutOthers')}
            titleColor="danger"
            leading={<Icon name="log-out-outline" color="danger" />}
            trailing={null}
            onPress={() => setOpenSheet('otherSessions')}
          />
        </RowGroup>
      </>
    );
  }

  function renderSessions(sessions: DeviceSession[]) {
    const currentSession = sessions.find(({ isCurrent }) => isCurrent);

    return (
      <ScreenScrollView>
        <AppText variant="secondary" color="mutedText">
          {t('introduction')}
        </AppText>
        <Section title={t('current')}>
          <RowGroup>{currentSession && <DeviceRow session={currentSession} />}</RowGroup>
        </Section>
        <Section title={t('others')}>{renderOtherSessions(sessions.filter(({ isCurrent }) => !isCurrent))}</Section>
        <AppText variant="secondary" color="mutedText">
          {t('note')}
        </AppText>
      </ScreenScrollView>
    );
  }

  return (
    <Screen background="grouped" header={<StackHeader title={t('title')} />}>
      <QueryState query={query} skeleton="cards">
        {(data) => renderSessions(flattenPages(data))}
      </QueryState>
      {selectedSession && (
        <ConfirmSheet
          isOpen={openSheet === 'selectedSession'}
          title={t('signOutTitle', { name: selectedSession.deviceName })}
          description={t('signOutDescription', { date: formatDate(selectedSession.createdAt) })}
          confirmLabel={t('signOut')}
          onConfirm={() => signOutSession(selectedSession)}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'otherSessions'}
        title={t('signOutOthersTitle')}
        description={t('signOutOthersDescription')}
        confirmLabel={t('signOut')}
        onConfirm={signOutOtherSessions}
        onClose={() => setOpenSheet(undefined)}
      />
    </Screen>
  );
}
