import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icon/icon';
import { type Tone, TONES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createIconTileStyles } from './icon-tile.styles';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const styles = useThemedStyles(createIconTileStyles);
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
