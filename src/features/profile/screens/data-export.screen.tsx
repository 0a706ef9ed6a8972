import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { PageIntro } from '@/components/page-intro/page-intro';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import { useToast } from '@/components/toast/toast-provider';
import type { DataExport } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { formatDate, formatDayAndTime, formatFileSize } from '@/infrastructure/i18n/formatters';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import { FactRow } from '../components/fact-row/fact-row';
import { shareDataExport, useGetDataExportQuery, useRequestDataExportMutation } from '../services/data-export.service';

const STATUS_ICONS = {
  none: { icon: 'download', tone: 'primary' },
  pending: { icon: 'hourglass', tone: 'primary' },
  ready: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

const CONTENTS = [
  { name: 'profile', icon: 'person' },
  { name: 'messages', icon: 'chatbubbles' },
  { name: 'documents', icon: 'document-text' },
  { name: 'market', icon: 'storefront' },
  { name: 'crm', icon: 'briefcase' },
] as const;

function DataExportIntro({ dataExport }: { dataExport: DataExport | null }) {
  const { t } = useTranslation();
  const status = dataExport?.status ?? 'none';
  const details = dataExport && {
    size: formatFileSize(dataExport.sizeBytes),
    createdAt: formatDayAndTime(dataExport.createdAt),
    expiresAt: formatDate(dataExport.expiresAt),
  };

  return (
    <PageIntro
      {...STATUS_ICONS[status]}
      title={t(`privacy.export.statuses.${status}.title`)}
      description={t(`privacy.export.statuses.${status}.description`, { ...details })}
    />
  );
}

function DataExportFooter({ dataExport }: { dataExport: DataExport | null }) {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [requestDataExport] = useRequestDataExportMutation();
  const request = useAsyncAction(() => requestDataExport().unwrap(), toast.showError);
  const download = useAsyncAction((readyExport: DataExport) => dispatch(shareDataExport(readyExport)), toast.showError);

  if (dataExport?.status !== 'ready') {
    const isPreparing = request.isRunning || dataExport?.status === 'pending';
    const label = t(isPreparing ? 'privacy.export.preparing' : 'privacy.export.create');
    return <ScreenFooter primaryAction={<Button label={label} isLoading={isPreparing} onPress={request.run} />} />;
  }

  return (
    <ScreenFooter
      secondaryAction={
        <Button
          variant="secondary"
          label={t('privacy.export.createAgain')}
          isLoading={request.isRunning}
          onPress={request.run}
        />
      }
      primaryAction={
        <Button
          label={t('privacy.export.download')}
          isLoading={download.isRunning}
          onPress={() => download.run(dataExport)}
        />
      }
    />
  );
}

export function DataExportScreen() {
  const { t } = useTranslation();
  const query = useGetDataExportQuery();

  return (
    <Screen
      background="grouped"
      header={<StackHeader title={t('privacy.export.title')} />}
      footer={query.currentData !== undefined && <DataExportFooter dataExport={query.currentData} />}
    >
      <QueryState query={query} skeleton="cards">
        {(dataExport) => (
          <ScreenScrollView>
            <DataExportIntro dataExport={dataExport} />
            <Section title={t('privacy.export.contentsTitle')}>
              <RowGroup>
                {CONTENTS.map(({ name, icon }) => (
                  <FactRow
                    key={name}
                    icon={icon}
                    title={t(`privacy.export.contents.${name}.title`)}
                    description={t(`privacy.export.contents.${name}.description`)}
                  />
                ))}
              </RowGroup>
            </Section>
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
