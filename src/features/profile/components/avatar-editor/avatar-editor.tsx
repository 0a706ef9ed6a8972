import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button/button';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { ProgressBar } from '@/components/progress-bar/progress-bar';
import { useToast } from '@/components/toast/toast-provider';
import { uploadAttachment } from '@/domains/attachments/attachments.service';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { pickPhotos } from '@/infrastructure/device/files/file-pickers';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createAvatarEditorStyles } from './avatar-editor.styles';
import { useSetAvatarMutation } from '../../services/avatar.service';

/** Saves a new or removed photo at once, apart from the form around it. */
export function AvatarEditor() {
  const styles = useThemedStyles(createAvatarEditorStyles);
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [setAvatar] = useSetAvatarMutation();
  const [uploadProgress, setUploadProgress] = useState<number>();
  const [isRemoveSheetOpen, setIsRemoveSheetOpen] = useState(false);
  const abortControllerRef = useRef<AbortController>(null);

  async function changePhoto() {
    const [file] = await pickPhotos(1);
    if (!file) return;

    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setUploadProgress(0);
    try {
      const photo = await dispatch(uploadAttachment({ type: 'photo', file, signal, onProgress: setUploadProgress }));
      await setAvatar({ attachmentId: photo.id }).unwrap();
      toast.showSuccess(t('profile.edit.photoSaved'));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setUploadProgress(undefined);
    }
  }

  const photoChange = useAsyncAction(changePhoto, toast.showError);

  return (
    <View style={styles.editor}>
      <UserAvatar user={user} size={104} />
      {uploadProgress === undefined ? (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            isCompact
            icon="image-outline"
            label={t(user.avatarUrl ? 'profile.edit.changePhoto' : 'profile.edit.addPhoto')}
            onPress={photoChange.run}
          />
          {user.avatarUrl ? (
            <Button variant="text" isCompact label={t('common.remove')} onPress={() => setIsRemoveSheetOpen(true)} />
          ) : null}
        </View>
      ) : (
        <View style={styles.actions}>
          <View style={styles.progress}>
            <ProgressBar label={t('common.uploading')} progress={uploadProgress} />
          </View>
          <Button
            variant="text"
            isCompact
            label={t('common.cancel')}
            onPress={() => abortControllerRef.current?.abort()}
          />
        </View>
      )}
      <ConfirmSheet
        isOpen={isRemoveSheetOpen}
        title={t('profile.edit.removePhotoTitle')}
        description={t('profile.edit.removePhotoDescription')}
        confirmLabel={t('profile.edit.removePhoto')}
        onConfirm={() => setAvatar({ attachmentId: null }).unwrap()}
        onClose={() => setIsRemoveSheetOpen(false)}
      />
    </View>
  );
}
