import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/action-sheet/action-sheet';
import { AppText } from '@/components/app-text/app-text';
import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { Icon } from '@/components/icon/icon';
import { InlineError } from '@/components/inline-error/inline-error';
import { useToast } from '@/components/toast/toast-provider';
import { Touchable } from '@/components/touchable/touchable';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createPhotoEditorStyles } from './photo-editor.styles';
import { PhotoTile } from './photo-tile';
import type { ListingPhoto, ListingPhotos } from '../../hooks/use-listing-photos.hook';
import { MAX_PHOTO_COUNT } from '../../services/listing-schema';

const COLUMN_COUNT = 3;

export function PhotoEditor({ listingPhotos }: { listingPhotos: ListingPhotos }) {
  const { photos, refusalMessages, addPhotos, uploadPhoto, movePhoto, removePhoto } = listingPhotos;
  const styles = useThemedStyles(createPhotoEditorStyles);
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const toast = useToast();
  const photoPicking = useAsyncAction(addPhotos, toast.showError);
  const menuSheet = useSheet<ListingPhoto['key']>();
  const menuPhoto = photos.find((photo) => photo.key === menuSheet.item);
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  const tileSize = Math.floor((rowWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);

  function describePosition(photo: ListingPhoto) {
    return t('market.photoPosition', { position: photos.indexOf(photo) + 1, photoCount: photos.length });
  }

  function createMenuActions(photo: ListingPhoto): (SheetAction | false)[] {
    const { key } = photo;
    const index = photos.indexOf(photo);
    return [
      photo.status === 'failed' && {
        label: t('common.retry'),
        icon: 'refresh-outline',
        onPress: () => void uploadPhoto(key, photo.file),
      },
      index > 0 && { label: t('market.editor.makeCover'), icon: 'star-outline', onPress: () => movePhoto(key, 0) },
      index > 1 && {
        label: t('market.editor.moveEarlier'),
        icon: 'arrow-back-outline',
        onPress: () => movePhoto(key, index - 1),
      },
      index < photos.length - 1 && {
        label: t('market.editor.moveLater'),
        icon: 'arrow-forward-outline',
        onPress: () => movePhoto(key, index + 1),
      },
      {
        label: t(photo.status === 'uploading' ? 'market.editor.cancelUpload' : 'common.remove'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => removePhoto(key),
      },
    ];
  }

  return (
    <View style={styles.editor}>
      <AppText variant="secondary" weight="semibold">
        {t('market.editor.photos')}
      </AppText>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            label={describePosition(photo)}
            isCover={index === 0}
            size={tileSize}
            onPress={() => menuSheet.open(photo.key)}
          />
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <Touchable
            onPress={() => photoPicking.run()}
            style={[styles.addTile, { width: photos.length === 0 ? rowWidth : tileSize, minHeight: tileSize }]}
          >
            <Icon name="images-outline" size={26} />
            <AppText variant="secondary" weight="semibold" color="primary" align="center">
              {t('market.editor.addPhotos')}
            </AppText>
          </Touchable>
        )}
      </View>
      <InlineError message={refusalMessages.join('\n')} />
      <AppText variant="secondary" color="mutedText">
        {t(photos.length > 0 ? 'market.editor.reorderHint' : 'market.editor.photosHint', { maxCount: MAX_PHOTO_COUNT })}
      </AppText>
      <ActionSheet
        isOpen={menuSheet.isOpen}
        title={menuPhoto && describePosition(menuPhoto)}
        actions={menuPhoto ? createMenuActions(menuPhoto) : []}
        onClose={menuSheet.close}
      />
    </View>
  );
}
