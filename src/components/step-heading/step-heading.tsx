import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useThemedStyles } from '@/styles/theme.context';

import { createStepHeadingStyles } from './step-heading.styles';

interface StepHeadingProps {
  illustration: ReactNode;
  title: string;
  description: ReactNode;
}

export function StepHeading({ illustration, title, description }: StepHeadingProps) {
  const styles = useThemedStyles(createStepHeadingStyles);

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
