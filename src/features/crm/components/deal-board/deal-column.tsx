import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { PagedList } from '@/components/paged-list/paged-list';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import type { Deal, StageSummary } from '@/infrastructure/api/generated/schema';
import { formatNumber } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createDealBoardStyles } from './deal-board.styles';
import { DraggableDealCard } from './draggable-deal-card';
import { describeStage } from '../../deal-stages';
import type { DealDrag } from '../../hooks/use-deal-drag.hook';
import { useListDealsInfiniteQuery } from '../../services/deals.service';

interface DealColumnProps {
  summary: StageSummary;
  width: number;
  drag: DealDrag;
  onOpenMenu: (deal: Deal) => void;
  /** Pulling a column also refreshes the counts and totals. */
  onRefresh: () => void;
}

export function DealColumn({ summary, width, drag, onOpenMenu, onRefresh }: DealColumnProps) {
  const styles = useThemedStyles(createDealBoardStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const { stage, dealCount, totals } = summary;
  const { label, icon } = describeStage(stage);
  const query = useListDealsInfiniteQuery({ stage });
  const isDropTarget = drag.targetStage === stage && drag.lift?.deal.stage !== stage;
  const totalsText = totals
    .filter((total) => total.amountMinor !== '0')
    .map((total) => formatMoney(total.amountMinor, total.currency))
    .join(' · ');

  function refreshColumn() {
    onRefresh();
    return query.refetch();
  }

  return (
    <View role="group" aria-label={label} style={{ width }}>
      {isDropTarget && <View style={styles.dropTarget} />}
      <View style={styles.columnHeader}>
        <AppText role="heading" variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {label}{' '}
          <AppText variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALES.compact} color="mutedText">
            {formatNumber(dealCount)}
          </AppText>
        </AppText>
        <AppText
          variant="secondary"
          color="mutedText"
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          style={styles.totals}
        >
          {totalsText}
        </AppText>
      </View>
      <PagedList
        query={{ ...query, refetch: refreshColumn }}
        skeleton="cards"
        emptyState={{ icon, title: label, description: t('crm.deals.emptyColumn') }}
        showsVerticalScrollIndicator={false}
        renderItem={({ item }) => (
          <DraggableDealCard
            deal={item}
            isLifted={drag.lift?.deal.id === item.id}
            dragControls={drag.controls}
            onOpenMenu={onOpenMenu}
          />
        )}
        ListHeaderComponent={<View />}
        ListEmptyComponent={
          <View style={styles.emptyColumn}>
            <AppText variant="secondary" color="mutedText" align="center">
              {t('crm.deals.emptyColumn')}
            </AppText>
          </View>
        }
        ListFooterComponent={
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label={t('crm.deals.add')}
            isLoading={query.isFetchingNextPage}
            onPress={() => navigation.navigate('DealEditor', { stage })}
            style={styles.addButton}
          />
        }
      />
    </View>
  );
}
