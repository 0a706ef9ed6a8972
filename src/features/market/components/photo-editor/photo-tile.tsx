import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { ProgressBar } from '@/components/progress-bar/progress-bar';
import { StatusLabel } from '@/components/status-label/status-label';
import { Touchable } from '@/components/touchable/touchable';
import { getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createPhotoEditorStyles } from './photo-editor.styles';
import type { ListingPhoto } from '../../hooks/use-listing-photos.hook';

interface PhotoTileProps {
  photo: ListingPhoto;
  label: string;
  isCover: boolean;
  size: number;
  onPress: () => void;
}

export function PhotoTile({ photo, label, isCover, size, onPress }: PhotoTileProps) {
  const styles = useThemedStyles(createPhotoEditorStyles);
  const { motionDurationMs } = useTheme();
  const { t } = useTranslation();
  const imageStyle = [StyleSheet.absoluteFill, photo.status !== 'uploaded' && styles.dimmed];

  return (
    <Animated.View
      layout={LinearTransition.duration(motionDurationMs)}
      style={[styles.tile, { width: size, height: size }]}
    >
      <Touchable aria-label={label} onPress={() => onPress()} style={StyleSheet.absoluteFill}>
        {photo.file && <Image source={{ uri: photo.file.uri }} accessibilityLabel="" style={imageStyle} />}
        {!photo.file && photo.status === 'uploaded' && (
          <AuthorizedImage path={getAttachmentThumbnailPath(photo.imageKey)} style={imageStyle} />
        )}
      </Touchable>
      <View style={styles.overlay}>
        {photo.status === 'uploading' && (
          <ProgressBar label={t('common.uploading')} progress={photo.progress} trackColor="switchTrack" />
        )}
        {photo.status === 'failed' && (
          <StatusLabel icon="alert-circle" tone="danger" label={t('market.editor.uploadFailed')} />
        )}
        {photo.status === 'uploaded' && isCover && (
          <StatusLabel icon="star" tone="primary" label={t('market.editor.cover')} />
        )}
      </View>
    </Animated.View>
  );
}
