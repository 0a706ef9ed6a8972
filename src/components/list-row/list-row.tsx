import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import type { ColorName } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createListRowStyles } from './list-row.styles';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for neither. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Announces the row as a checkbox or a radio button. */
  selection?: { role: 'checkbox' | 'radio'; isChecked: boolean };
}

export function ListRow({ title, subtitle, titleColor, leading, trailing, onPress, selection }: ListRowProps) {
  const styles = useThemedStyles(createListRowStyles);
  const showsChevron = onPress && trailing === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText weight="semibold" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="mutedText" numberOfLines={4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {showsChevron ? <Icon name="chevron-forward" size={18} color="mutedText" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}
