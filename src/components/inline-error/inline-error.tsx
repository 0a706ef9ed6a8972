import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { useThemedStyles } from '@/styles/theme.context';

import { createInlineErrorStyles } from './inline-error.styles';

export function InlineError({ message }: { message?: string }) {
  const styles = useThemedStyles(createInlineErrorStyles);

  useEffect(() => {
    // iOS ignores `aria-live`.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;

  return (
    <View accessible role="alert" aria-live="assertive" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}
