import { type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useThemedStyles } from '@/styles/theme.context';

import { createValueRowStyles } from './value-row.styles';

/** A label and its value, as a row of a `RowGroup`. */
export function ValueRow({ label, children }: { label: string; children: ReactNode }) {
  const styles = useThemedStyles(createValueRowStyles);

  return (
    <View style={styles.row}>
      <AppText color="mutedText">{label}</AppText>
      {typeof children === 'string' ? (
        <AppText selectable style={styles.value}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}
