import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Screen, ScreenToolbar } from '@/components/screen/screen';
import { SegmentedControl } from '@/components/segmented-control/segmented-control';
import type { CrmOverview } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { ClientList } from '../components/client-list/client-list';
import { ClientListMenu } from '../components/client-list/client-list-menu';
import { DealBoard } from '../components/deal-board/deal-board';
import { TaskList } from '../components/task-list/task-list';
import { useCurrentTime } from '../hooks/use-current-time.hook';
import { useGetCrmOverviewQuery } from '../services/clients.service';

const SECTIONS = {
  clients: { Content: ClientList, editorRoute: 'ClientEditor', background: 'plain' },
  deals: { Content: DealBoard, editorRoute: 'DealEditor', background: 'grouped' },
  tasks: { Content: TaskList, editorRoute: 'TaskEditor', background: 'plain' },
} as const;

type SectionName = keyof typeof SECTIONS;

export function CrmScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sectionName, setSectionName] = useState<SectionName>('clients');
  const { data: overview } = useGetCrmOverviewQuery({ dueBefore: useCurrentTime().endOf('day').toISOString() });
  const { Content, editorRoute, background } = SECTIONS[sectionName];

  function describeOverview({ clientCount, openDealCount, dueTaskCount }: CrmOverview): string {
    const showsClientCount = sectionName === 'clients' || openDealCount === 0;
    const parts = [
      showsClientCount && clientCount > 0 && t('crm.overview.clients', { count: clientCount }),
      !showsClientCount && t('crm.overview.openDeals', { count: openDealCount }),
      dueTaskCount > 0 && t('crm.overview.dueTasks', { count: dueTaskCount }),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  return (
    <Screen
      background={background}
      header={
        <TabHeader
          title={t('crm.title')}
          subtitle={(overview && describeOverview(overview)) || t('crm.subtitle')}
          actions={
            <>
              {sectionName === 'clients' && <ClientListMenu canExport={overview?.clientCount !== 0} />}
              <IconButton
                icon="add"
                variant="filled"
                label={t(`crm.${sectionName}.new`)}
                onPress={() => navigation.navigate(editorRoute)}
              />
            </>
          }
        />
      }
    >
      <ScreenToolbar>
        <SegmentedControl
          options={(Object.keys(SECTIONS) as SectionName[]).map((name) => ({
            value: name,
            label: t(`crm.${name}.title`),
          }))}
          value={sectionName}
          onChange={setSectionName}
        />
      </ScreenToolbar>
      <Content />
    </Screen>
  );
}
