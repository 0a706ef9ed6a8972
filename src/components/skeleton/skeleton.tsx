import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useThemedStyles } from '@/styles/theme.context';

import { createSkeletonStyles } from './skeleton.styles';

const ITEM_COUNT = 6;
const PULSE_DURATION_MS = 800;

export type SkeletonLayout = 'rows' | 'cards' | 'grid' | 'bubbles';

function SkeletonItem({ layout, index }: { layout: SkeletonLayout; index: number }) {
  const styles = useThemedStyles(createSkeletonStyles);

  if (layout === 'cards') return <View style={styles.card} />;
  if (layout === 'grid') return <View style={styles.tile} />;
  if (layout === 'bubbles') return <View style={[styles.bubble, index % 3 === 1 && styles.ownBubble]} />;
  return (
    <View style={styles.row}>
      <View style={styles.circle} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.shortLine]} />
        <View style={styles.line} />
      </View>
    </View>
  );
}

export function Skeleton({ layout }: { layout: SkeletonLayout }) {
  const styles = useThemedStyles(createSkeletonStyles);
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.container, layout === 'grid' && styles.grid, pulseStyle]}
    >
      {Array.from({ length: ITEM_COUNT }, (_value, index) => (
        <SkeletonItem key={index} layout={layout} index={index} />
      ))}
    </Animated.View>
  );
}
