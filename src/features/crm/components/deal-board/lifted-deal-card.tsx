import { useEffect } from 'react';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Deal } from '@/infrastructure/api/generated/schema';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createDealBoardStyles } from './deal-board.styles';
import { DealCard } from '../deal-card/deal-card';

const TILT_DEGREES = 2;
const SCALE_INCREASE = 0.03;

interface LiftedDealCardProps {
  deal: Deal;
  origin: { x: number; y: number };
  width: number;
  translation: SharedValue<{ x: number; y: number }>;
}

/** The copy of a card that follows the finger, above all columns. */
export function LiftedDealCard({ deal, origin, width, translation }: LiftedDealCardProps) {
  const styles = useThemedStyles(createDealBoardStyles);
  const { motionDurationMs } = useTheme();
  const liftProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { rotate: `${liftProgress.get() * TILT_DEGREES}deg` },
      { scale: 1 + liftProgress.get() * SCALE_INCREASE },
    ],
  }));

  useEffect(() => liftProgress.set(withTiming(1, { duration: motionDurationMs })), [liftProgress, motionDurationMs]);

  return (
    <Animated.View style={[styles.liftedCard, { left: origin.x, top: origin.y, width }, animatedStyle]}>
      <DealCard deal={deal} isLifted />
    </Animated.View>
  );
}
