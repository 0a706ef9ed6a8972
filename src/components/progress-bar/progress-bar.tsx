import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import type { ColorName } from '@/styles/theme';
import { useTheme } from '@/styles/theme.context';

interface ProgressBarProps {
  label: string;
  /** A fraction from 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({ label, progress, color = 'primary', trackColor = 'border' }: ProgressBarProps) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={4}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
      />
    </View>
  );
}
