import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useThemedStyles } from '@/styles/theme.context';

import { createAuthHeadingStyles } from './auth-heading.styles';

interface AuthHeadingProps {
  illustration: ReactNode;
  title: string;
  description: ReactNode;
}

export function AuthHeading({ illustration, title, description }: AuthHeadingProps) {
  const styles = useThemedStyles(createAuthHeadingStyles);

  return (
    <View style={styles.heading}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText variant="message" color="mutedText">
        {description}
      </AppText>
    </View>
  );
}
