import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/chip/chip';
import type { StageSummary } from '@/infrastructure/api/generated/schema';
import { formatNumber } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createDealBoardStyles } from './deal-board.styles';

// Keeps the start of the next chip in view.
const SCROLL_MARGIN = 40;

interface StageChipsProps {
  summaries: StageSummary[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function StageChips({ summaries, selectedIndex, onSelect }: StageChipsProps) {
  const styles = useThemedStyles(createDealBoardStyles);
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [chipEnds, setChipEnds] = useState<Record<number, number>>({});
  const scrollOffset = Math.max(0, (chipEnds[selectedIndex] ?? 0) + SCROLL_MARGIN - windowWidth);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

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
          <View
            key={stage}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipEnds((ends) => ({ ...ends, [index]: layout.x + layout.width }))
            }
          >
            <Chip
              role="tab"
              label={`${t(`crm.stages.${stage}`)} ${formatNumber(dealCount)}`}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
