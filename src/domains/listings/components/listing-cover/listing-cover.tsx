import Ionicons from '@expo/vector-icons/Ionicons';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { getAvatarColor } from '@/components/avatar/avatar';
import { getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import { CATEGORY_ICONS, type ListingCategory } from '@/domains/listings/listing-categories';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createListingCoverStyles } from './listing-cover.styles';

export interface Cover {
  imageKey: string | null | undefined;
  category: ListingCategory;
  /** Chooses the placeholder's colour. */
  title: string;
}

interface ListingCoverProps extends Cover {
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail over the category's icon, which shows while there is no photo or it has not loaded. */
export function ListingCover({ imageKey, category, title, iconSize, style }: ListingCoverProps) {
  const styles = useThemedStyles(createListingCoverStyles);
  const { colors, colorScheme } = useTheme();
  const accentColor = getAvatarColor(title);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: accentColor }]} />
      <Ionicons
        name={CATEGORY_ICONS[category]}
        size={iconSize}
        color={colorScheme === 'dark' ? colors.onFillMuted : accentColor}
      />
      {imageKey ? (
        <AuthorizedImage path={getAttachmentThumbnailPath(imageKey)} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
