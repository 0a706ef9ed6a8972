import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon, type IconName } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useThemedStyles } from '@/styles/theme.context';

import { createChipStyles } from './chip.styles';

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

export function ChipRow({ children, role }: { children: ReactNode; role?: 'tablist' }) {
  const styles = useThemedStyles(createChipStyles);

  return (
    <View>
      <ScrollView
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

/** A row of chips of which exactly one is selected. */
export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>) {
  return (
    <ChipRow role="tablist">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
