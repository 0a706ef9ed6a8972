import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Card, RowGroup } from '@/components/card/card';
import { Icon, type IconName } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { Section } from '@/components/section/section';
import type { ImportPlan, SkippedRow } from '@/infrastructure/api/generated/schema';
import { formatNumber } from '@/infrastructure/i18n/formatters';
import { type ColorName, MAX_FONT_SCALES } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createImportReviewStyles } from './import-review.styles';
import { ClientRow } from '../client-row/client-row';

const MAX_DUPLICATE_ROW_COUNT = 5;

function CountTile({ label, count, icon, color }: { label: string; count: number; icon: IconName; color: ColorName }) {
  const styles = useThemedStyles(createImportReviewStyles);

  return (
    <View accessible role="group" aria-label={`${label}: ${formatNumber(count)}`} style={styles.tileSlot}>
      <Card style={styles.tile}>
        <Icon name={icon} color={count > 0 ? color : 'mutedText'} />
        <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {formatNumber(count)}
        </AppText>
        <AppText variant="secondary" color="mutedText" align="center" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {label}
        </AppText>
      </Card>
    </View>
  );
}

function RemainingCountRow({ count }: { count: number }) {
  const { t } = useTranslation();
  return <ListRow title={t('crm.import.remaining', { count })} titleColor="mutedText" />;
}

function SkippedRowSection({ title, rows, totalCount }: { title: string; rows: SkippedRow[]; totalCount: number }) {
  const { t } = useTranslation();
  if (totalCount === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {rows.map(({ rowNumber, name, reason, value }) => (
          <ListRow
            key={rowNumber}
            title={[t('crm.import.row', { number: rowNumber }), name].filter(Boolean).join(' · ')}
            subtitle={t(`crm.import.reasons.${reason}`, { value })}
          />
        ))}
        {totalCount > rows.length && <RemainingCountRow count={totalCount - rows.length} />}
      </RowGroup>
    </Section>
  );
}

export function ImportReview({ plan }: { plan: ImportPlan }) {
  const styles = useThemedStyles(createImportReviewStyles);
  const { t } = useTranslation();
  const { newCount, duplicateCount, invalidCount, newClients } = plan;

  return (
    <>
      <View style={styles.tiles}>
        <CountTile label={t('crm.import.new')} count={newCount} icon="person-add" color="success" />
        <CountTile label={t('crm.import.duplicates')} count={duplicateCount} icon="copy" color="warning" />
        <CountTile label={t('crm.import.invalid')} count={invalidCount} icon="alert-circle" color="danger" />
      </View>
      {newCount > 0 && (
        <Section title={t('crm.import.newSection')}>
          <RowGroup>
            {newClients.map((client) => (
              <ClientRow key={client.id} client={client} />
            ))}
            {newCount > newClients.length && <RemainingCountRow count={newCount - newClients.length} />}
          </RowGroup>
        </Section>
      )}
      <SkippedRowSection title={t('crm.import.invalidSection')} rows={plan.invalidRows} totalCount={invalidCount} />
      <SkippedRowSection
        title={t('crm.import.duplicateSection')}
        rows={plan.duplicateRows.slice(0, MAX_DUPLICATE_ROW_COUNT)}
        totalCount={duplicateCount}
      />
    </>
  );
}
