import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Touchable } from '@/components/touchable/touchable';
import { useThemedStyles } from '@/styles/theme.context';

import { createSectionStyles } from './section.styles';

interface SectionProps {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  const styles = useThemedStyles(createSectionStyles);

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="secondary" weight="semibold" color="mutedText" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Touchable aria-label={action.accessibilityLabel} onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="secondary" weight="semibold" color="primary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

/** The title of a section in a full-width list. */
export function ListSectionHeader({ title }: { title: string }) {
  const styles = useThemedStyles(createSectionStyles);

  return (
    <AppText role="heading" variant="secondary" weight="semibold" color="mutedText" style={styles.listHeader}>
      {title}
    </AppText>
  );
}
