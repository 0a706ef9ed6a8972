import { type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon, type IconName } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useThemedStyles } from '@/styles/theme.context';

import { createChipStyles } from './chip.styles';

const NEXT_CHIP_VISIBLE_WIDTH = 40;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'tab';
}

export function Chip({ label, onPress, isSelected = false, icon, trailingIcon, role = 'button' }: ChipProps) {
  const styles = useThemedStyles(createChipStyles);
  const color = isSelected ? 'onFill' : 'text';

  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children, role, ref }: { children: ReactNode; role?: 'tablist'; ref?: Ref<ScrollView> }) {
  const styles = useThemedStyles(createChipStyles);

  return (
    <View>
      <ScrollView
        ref={ref}
        horizontal
        role={role}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface FilterChipsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips of which exactly one is selected. It scrolls that chip into view. */
export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [rightEdges, setRightEdges] = useState<Record<number, number>>({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  const scrollOffset = Math.max(0, (rightEdges[selectedIndex] ?? 0) + NEXT_CHIP_VISIBLE_WIDTH - windowWidth);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ChipRow ref={scrollViewRef} role="tablist">
      {options.map((option, index) => (
        <View
          key={String(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setRightEdges((edges) => ({ ...edges, [index]: layout.x + layout.width }))
          }
        >
          <Chip
            role="tab"
            label={option.label}
            isSelected={index === selectedIndex}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
