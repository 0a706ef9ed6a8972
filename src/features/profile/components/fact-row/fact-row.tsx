import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import type { IconName } from '@/components/icon/icon';
import { IconTile } from '@/components/icon-tile/icon-tile';
import type { Tone } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createFactRowStyles } from './fact-row.styles';

interface FactRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
}

/** A read-only row. Unlike `ListRow`, it never truncates its text. */
export function FactRow({ icon, tone, title, description }: FactRowProps) {
  const styles = useThemedStyles(createFactRowStyles);

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={styles.text}>
        <AppText weight="medium">{title}</AppText>
        {description ? (
          <AppText variant="secondary" color="mutedText">
            {description}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
