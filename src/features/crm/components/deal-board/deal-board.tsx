import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { FilterChips } from '@/components/chip/chip';
import { EmptyState } from '@/components/empty-state/empty-state';
import { QueryState } from '@/components/query-state/query-state';
import type { Deal, StageSummary } from '@/infrastructure/api/generated/schema';
import { formatNumber } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createDealBoardStyles } from './deal-board.styles';
import { DealColumn } from './deal-column';
import { LiftedDealCard } from './lifted-deal-card';
import { BOARD_MARGIN, computeBoardLayout } from '../../board-layout';
import { DEAL_STAGES, type DealStage, describeStage } from '../../deal-stages';
import { useDealDrag } from '../../hooks/use-deal-drag.hook';
import { useMoveDeal } from '../../hooks/use-move-deal.hook';
import { useGetStageSummariesQuery } from '../../services/deals.service';
import { MoveDealSheet } from '../move-deal-sheet/move-deal-sheet';

function clampColumnIndex(index: number): number {
  return Math.max(0, Math.min(index, DEAL_STAGES.length - 1));
}

function BoardColumns({ summaries, onRefresh }: { summaries: StageSummary[]; onRefresh: () => void }) {
  const styles = useThemedStyles(createDealBoardStyles);
  const layout = computeBoardLayout(useWindowDimensions().width);
  const isMotionReduced = useReducedMotion();
  const boardRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const [columnIndex, setColumnIndex] = useState(0);
  const moveSheet = useSheet<Deal>();
  const moveDeal = useMoveDeal();

  function scrollToColumn(index: number) {
    scrollViewRef.current?.scrollTo({ x: clampColumnIndex(index) * layout.columnStride, animated: !isMotionReduced });
  }

  function moveAndShowDeal(deal: Deal, stage: DealStage) {
    moveDeal(deal, stage);
    scrollToColumn(DEAL_STAGES.indexOf(stage));
  }

  const drag = useDealDrag({
    boardRef,
    layout,
    columnIndex,
    onScrollToColumn: scrollToColumn,
    onDrop: moveAndShowDeal,
  });

  return (
    <>
      <FilterChips
        options={summaries.map(({ stage, dealCount }, index) => ({
          value: index,
          label: `${describeStage(stage).label} ${formatNumber(dealCount)}`,
        }))}
        value={columnIndex}
        onChange={scrollToColumn}
      />
      <View ref={boardRef} collapsable={false} style={styles.board}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={layout.columnStride}
          decelerationRate="fast"
          disableIntervalMomentum
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setColumnIndex(clampColumnIndex(Math.round(nativeEvent.contentOffset.x / layout.columnStride)))
          }
          // The padding lets the last column reach the left of the screen.
          contentContainerStyle={[
            styles.columns,
            { paddingRight: layout.boardWidth - layout.columnWidth - BOARD_MARGIN },
          ]}
        >
          {summaries.map((summary) => (
            <DealColumn
              key={summary.stage}
              summary={summary}
              width={layout.columnWidth}
              drag={drag}
              onOpenMenu={moveSheet.open}
              onRefresh={onRefresh}
            />
          ))}
        </ScrollView>
        {drag.lift && (
          <LiftedDealCard {...drag.lift} width={layout.columnWidth} translation={drag.controls.translation} />
        )}
      </View>
      <MoveDealSheet sheet={moveSheet} onMove={moveAndShowDeal} />
    </>
  );
}

export function DealBoard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useGetStageSummariesQuery();

  return (
    <QueryState query={query} skeleton="cards">
      {(summaries) =>
        summaries.some((summary) => summary.dealCount > 0) ? (
          <BoardColumns summaries={summaries} onRefresh={query.refetch} />
        ) : (
          <EmptyState
            icon="briefcase"
            title={t('crm.deals.emptyTitle')}
            description={t('crm.deals.emptyDescription')}
            action={{ label: t('crm.deals.add'), onPress: () => navigation.navigate('DealEditor') }}
          />
        )
      }
    </QueryState>
  );
}
