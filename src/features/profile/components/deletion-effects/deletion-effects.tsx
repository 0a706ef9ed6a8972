import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import type { IconName } from '@/components/icon/icon';
import { Section } from '@/components/section/section';
import type { DeletionSummary } from '@/infrastructure/api/generated/schema';
import type { Tone } from '@/styles/theme';

import { FactRow } from '../fact-row/fact-row';

type CountName = keyof DeletionSummary;

const ICONS: Record<CountName, IconName> = {
  listingCount: 'storefront',
  clientCount: 'people',
  dealCount: 'briefcase',
  taskCount: 'checkmark-circle',
  draftCount: 'document',
  openOrderCount: 'receipt',
  pendingDocumentCount: 'create',
  directChatCount: 'chatbubble',
  groupCount: 'chatbubbles',
  messageCount: 'chatbubble-ellipses',
  keptDocumentCount: 'ribbon',
  keptOrderCount: 'receipt',
};

/** What a deletion does to each kind of record that the account has. */
export function DeletionEffects({ summary, erasesMessages }: { summary: DeletionSummary; erasesMessages: boolean }) {
  const { t } = useTranslation();

  function renderRows(tone: Tone, countNames: (CountName | false)[]) {
    return countNames
      .filter((countName) => countName !== false)
      .filter((countName) => summary[countName] > 0)
      .map((countName) => (
        <FactRow
          key={countName}
          icon={ICONS[countName]}
          tone={tone}
          title={t(`privacy.deletion.counts.${countName}`, { count: summary[countName] })}
          description={t(`privacy.deletion.notes.${countName}`, { defaultValue: '' })}
        />
      ));
  }

  const erasedRows = renderRows('danger', [
    erasesMessages && 'messageCount',
    'listingCount',
    'clientCount',
    'dealCount',
    'taskCount',
    'draftCount',
  ]);
  const closedRows = renderRows('warning', ['openOrderCount', 'pendingDocumentCount', 'directChatCount', 'groupCount']);
  const keptRows = renderRows('neutral', [!erasesMessages && 'messageCount', 'keptDocumentCount', 'keptOrderCount']);

  return (
    <>
      <Section title={t('privacy.deletion.erased')}>
        <RowGroup>
          <FactRow
            icon="person"
            tone="danger"
            title={t('privacy.deletion.profile')}
            description={t('privacy.deletion.profileNote')}
          />
          {erasedRows}
        </RowGroup>
      </Section>
      {closedRows.length > 0 && (
        <Section title={t('privacy.deletion.closed')}>
          <RowGroup>{closedRows}</RowGroup>
        </Section>
      )}
      {keptRows.length > 0 && (
        <Section title={t('privacy.deletion.kept')}>
          <RowGroup>{keptRows}</RowGroup>
        </Section>
      )}
    </>
  );
}
