import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from '@/components/list-row/list-row';
import { useTheme } from '@/styles/theme.context';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ title, subtitle, leading, value, onChange, isDisabled }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.switchTrack, true: colors.primaryFill }}
          ios_backgroundColor={colors.switchTrack}
        />
      }
    />
  );
}
