import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon, type IconName } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { type Tone, TONES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createNoticeStyles } from './notice.styles';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Spans the screen's width, without rounded corners. */
  isBanner?: boolean;
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'primary',
  action,
  isBanner,
}: NoticeProps) {
  const styles = useThemedStyles(createNoticeStyles);
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];

  return (
    <View aria-live="polite" style={[styles.notice, isBanner && styles.banner, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="secondary" weight="medium" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondary" weight="bold" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
