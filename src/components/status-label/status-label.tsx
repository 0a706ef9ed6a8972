import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon, type IconName } from '@/components/icon/icon';
import { MAX_FONT_SCALES, type Tone, TONES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createStatusLabelStyles } from './status-label.styles';

export interface StatusLabelProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusLabel({ label, icon, tone }: StatusLabelProps) {
  const styles = useThemedStyles(createStatusLabelStyles);
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.label, { backgroundColor: colors[tint] }]}>
        <Icon name={icon} size={14} color={color} />
        <AppText
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          style={styles.text}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}
