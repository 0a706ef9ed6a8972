import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useThemedStyles } from '@/styles/theme.context';

import { createTouchableStyles } from './touchable.styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const styles = useThemedStyles(createTouchableStyles);
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />;
}
