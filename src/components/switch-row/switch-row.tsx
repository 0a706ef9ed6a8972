import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { ListRow } from '@/components/list-row/list-row';
import { Touchable } from '@/components/touchable/touchable';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createSwitchRowStyles } from './switch-row.styles';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ title, subtitle, leading, value, onChange, isDisabled }: SwitchRowProps) {
  const styles = useThemedStyles(createSwitchRowStyles);
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {/* The platform's switch is under 44 points tall, so its label toggles it too. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow title={title} subtitle={subtitle} leading={leading} />
      </Touchable>
      <View>
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.switchTrack, true: colors.primaryFill }}
          ios_backgroundColor={colors.switchTrack}
        />
      </View>
    </View>
  );
}
