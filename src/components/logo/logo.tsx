import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/styles/theme.context';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();

  return (
    <Svg role="img" aria-label="Handsel" width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.ink} />
      <Path
        d="M32 22h32a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14H44L29 77V66a14 14 0 0 1-11-14V36a14 14 0 0 1 14-14z"
        fill={colors.onFill}
      />
      <Path
        d="M29 52c7-3 14-19 10-19s-4 21 1 21c4 0 5-10 9-10 3 0 2 8 6 8 3 0 7-3 12-7"
        fill="none"
        stroke={colors.logoStroke}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
