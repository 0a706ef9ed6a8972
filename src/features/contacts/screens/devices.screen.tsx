import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import type { DeviceSession } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';

import { DeviceRow } from '../components/device-row/device-row';
import { OtherDevices } from '../components/other-devices/other-devices';
import { useListDeviceSessionsInfiniteQuery } from '../services/device-sessions.service';

export function DevicesScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'identifiers.devices' });
  const query = useListDeviceSessionsInfiniteQuery();

  const showMoreButton = query.hasNextPage && (
    <Button variant="text" label={t('showMore')} isLoading={query.isFetchingNextPage} onPress={query.fetchNextPage} />
  );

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
        <OtherDevices sessions={sessions.filter(({ isCurrent }) => !isCurrent)} footer={showMoreButton} />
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
    </Screen>
  );
}
