import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import type { IconName } from '@/components/icon/icon';
import { IconTile } from '@/components/icon-tile/icon-tile';
import type { Tone } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createEmptyStateStyles } from './empty-state.styles';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
  secondaryAction?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, description, action, secondaryAction }: EmptyStateProps) {
  const styles = useThemedStyles(createEmptyStateStyles);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={96} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center">
          {description}
        </AppText>
      </View>
      {action && (
        <View style={styles.actions}>
          <Button {...action} style={styles.button} />
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      )}
    </ScrollView>
  );
}
