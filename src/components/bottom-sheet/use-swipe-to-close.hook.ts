import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/styles/theme.context';

// The handle and the title. Lower swipes belong to the sheet's lists and pickers.
const SWIPE_AREA_HEIGHT = 60;
const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export function useSwipeToClose(onClose: () => void) {
  const { motionDurationMs } = useTheme();
  const offsetY = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const gesture = Gesture.Pan()
    .hitSlop({ top: 0, height: SWIPE_AREA_HEIGHT })
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      if (isReleased && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) scheduleOnRN(onClose);
      // `onClose` may keep the sheet open, so the offset always returns to 0.
      offsetY.set(withTiming(0, { duration: motionDurationMs }));
    });

  return { gesture, style };
}
