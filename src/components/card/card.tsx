import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useThemedStyles } from '@/styles/theme.context';

import { createCardStyles } from './card.styles';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  const styles = useThemedStyles(createCardStyles);
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of rows, with a line between each two. */
export function RowGroup({ children, style }: CardProps) {
  const styles = useThemedStyles(createCardStyles);

  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
