import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/styles/theme';
import { useTheme } from '@/styles/theme.context';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so its parent carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
