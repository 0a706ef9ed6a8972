import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useThemedStyles } from '@/styles/theme.context';

import { createZoomableImageStyles } from './zoomable-image.styles';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Zooms its content by pinch or double tap, and pans it while zoomed. */
export function ZoomableImage({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createZoomableImageStyles);
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return { x: clamp(x, -width * overflow, width * overflow), y: clamp(y, -height * overflow, height * overflow) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange((event) =>
      offset.set(clampOffset(offset.get().x + event.changeX, offset.get().y + event.changeY)),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
