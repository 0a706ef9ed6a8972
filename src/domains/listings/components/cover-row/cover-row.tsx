import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useThemedStyles } from '@/styles/theme.context';

import { createCoverRowStyles } from './cover-row.styles';
import { type Cover, ListingCover } from '../listing-cover/listing-cover';

interface CoverRowProps extends Cover {
  subtitle: string;
  children?: ReactNode;
}

/** A small cover beside the title of a listing or an order. */
export function CoverRow({ subtitle, children, ...cover }: CoverRowProps) {
  const styles = useThemedStyles(createCoverRowStyles);

  return (
    <View style={styles.row}>
      <ListingCover {...cover} iconSize={24} style={styles.cover} />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {cover.title}
        </AppText>
        <AppText variant="secondary" color="mutedText">
          {subtitle}
        </AppText>
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
    </View>
  );
}
