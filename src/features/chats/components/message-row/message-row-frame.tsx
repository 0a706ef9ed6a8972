import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/touchable/touchable';
import { playImpactHaptic } from '@/infrastructure/device/haptics';
import { useThemedStyles } from '@/styles/theme.context';

import { createMessageRowFrameStyles } from './message-row-frame.styles';

const LONG_PRESS_DURATION_MS = 350;

interface MessageRowFrameProps {
  isOwn: boolean;
  startsRun: boolean;
  isMarked?: boolean;
  /** The sender's avatar, or the space for it, in a group. */
  leading?: ReactNode;
  onOpenMenu?: () => void;
  children: ReactNode;
}

/** Aligns a message to its side, and opens its menu on a long press. */
export function MessageRowFrame({ isOwn, startsRun, isMarked, leading, onOpenMenu, children }: MessageRowFrameProps) {
  const styles = useThemedStyles(createMessageRowFrameStyles);
  const { t } = useTranslation();

  const longPress = Gesture.LongPress()
    .enabled(onOpenMenu !== undefined)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => {
      playImpactHaptic();
      onOpenMenu?.();
    });

  return (
    <View
      testID={isMarked ? 'marked-message' : undefined}
      style={[styles.row, isOwn && styles.ownRow, startsRun && styles.runStart, isMarked && styles.marked]}
    >
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} style={styles.content}>
          {children}
        </View>
      </GestureDetector>
      {/* The free space beside a message opens its menu too, which is how a screen reader reaches it. */}
      {onOpenMenu && (
        <Touchable aria-label={t('chats.message.options')} onPress={onOpenMenu} style={styles.menuButton} />
      )}
    </View>
  );
}
