import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useThemedStyles } from '@/styles/theme.context';

import { createFileSummaryStyles } from './file-summary.styles';

interface FileSummaryProps {
  leading: ReactNode;
  name: string;
  details: string;
  isOnFill: boolean;
}

export function FileSummary({ leading, name, details, isOnFill }: FileSummaryProps) {
  const styles = useThemedStyles(createFileSummaryStyles);

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText weight="semibold" color={isOnFill ? 'onFill' : 'text'} numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary" color={isOnFill ? 'onFillMuted' : 'mutedText'}>
          {details}
        </AppText>
      </View>
    </View>
  );
}
