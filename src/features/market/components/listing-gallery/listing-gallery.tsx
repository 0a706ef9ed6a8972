import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { Touchable } from '@/components/touchable/touchable';
import { getAttachmentContentPath, getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import { ListingCover } from '@/domains/listings/components/listing-cover/listing-cover';
import type { Listing } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createListingGalleryStyles } from './listing-gallery.styles';

const BACKDROP_BLUR_RADIUS = 40;

export function ListingGallery({ listing }: { listing: Listing }) {
  const styles = useThemedStyles(createListingGalleryStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { spacing } = useTheme();
  const pageWidth = useWindowDimensions().width - 2 * spacing.lg;
  const [currentIndex, setCurrentIndex] = useState(0);
  const { imageKeys, category, title } = listing;

  function openPhoto(imageKey: string) {
    navigation.navigate('PhotoViewer', {
      attachment: { id: imageKey, fileName: `${title.replaceAll('/', '-')}.jpg`, mimeType: 'image/jpeg' },
    });
  }

  if (imageKeys.length === 0) {
    return <ListingCover imageKey={null} category={category} title={title} iconSize={104} style={styles.frame} />;
  }

  return (
    <View style={styles.gallery}>
      <View style={styles.frame}>
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))}
        >
          {imageKeys.map((imageKey, index) => (
            <Touchable
              key={imageKey}
              onPress={() => openPhoto(imageKey)}
              aria-label={t('market.photoPosition', { position: index + 1, photoCount: imageKeys.length })}
              style={[styles.page, { width: pageWidth }]}
            >
              {/* A photo is never cropped, so a blurred copy fills the rest of the frame. */}
              <AuthorizedImage
                path={getAttachmentThumbnailPath(imageKey)}
                blurRadius={BACKDROP_BLUR_RADIUS}
                style={StyleSheet.absoluteFill}
              />
              <AuthorizedImage
                path={getAttachmentContentPath(imageKey)}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </Touchable>
          ))}
        </ScrollView>
      </View>
      {imageKeys.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {imageKeys.map((imageKey, index) => (
            <View key={imageKey} style={[styles.dot, index === currentIndex && styles.currentDot]} />
          ))}
        </View>
      )}
    </View>
  );
}
