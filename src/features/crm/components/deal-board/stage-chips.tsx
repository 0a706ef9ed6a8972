import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/chip/chip';
import type { StageSummary } from '@/infrastructure/api/generated/schema';
import { formatNumber } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createDealBoardStyles } from './deal-board.styles';

// From this column on, the row shows its end, so that the selected chip stays in view.
const FIRST_TRAILING_INDEX = 3;

interface StageChipsProps {
  summaries: StageSummary[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function StageChips({ summaries, selectedIndex, onSelect }: StageChipsProps) {
  const styles = useThemedStyles(createDealBoardStyles);
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const showsEnd = selectedIndex >= FIRST_TRAILING_INDEX;

  useEffect(() => {
    if (showsEnd) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [showsEnd]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {summaries.map(({ stage, dealCount }, index) => (
          <Chip
            key={stage}
            role="tab"
            label={`${t(`crm.stages.${stage}`)} ${formatNumber(dealCount)}`}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
