import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { CountBadge } from '@/components/count-badge/count-badge';
import { Touchable } from '@/components/touchable/touchable';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createSegmentedControlStyles } from './segmented-control.styles';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createSegmentedControlStyles);

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'mutedText'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
              >
                {option.label}
              </AppText>
              <CountBadge count={option.badgeCount ?? 0} color="badge" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
