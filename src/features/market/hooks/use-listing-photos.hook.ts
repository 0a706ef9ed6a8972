import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { uploadAttachment } from '@/domains/attachments/attachments.service';
import { isTransientError } from '@/infrastructure/api/api-error';
import { pickPhotos } from '@/infrastructure/device/files/file-pickers';
import type { LocalFile } from '@/infrastructure/device/files/files.types';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import { MAX_PHOTO_COUNT } from '../services/listing-schema';

/** `key` identifies a photo in the editor, and is the client key of its upload. */
export type ListingPhoto = { key: string } & (
  | { status: 'uploaded'; imageKey: string; file?: LocalFile }
  | { status: 'uploading'; file: LocalFile; progress: number }
  | { status: 'failed'; file: LocalFile }
);

export type ListingPhotos = ReturnType<typeof useListingPhotos>;

/** The editor's photos in their order. Each starts to upload as soon as it is picked. */
export function useListingPhotos(initialImageKeys: string[]) {
  const dispatch = useAppDispatch();
  const [savedKeys] = useState(initialImageKeys);
  const [photos, setPhotos] = useState<ListingPhoto[]>(() =>
    savedKeys.map((imageKey) => ({ key: imageKey, status: 'uploaded', imageKey })),
  );
  const [refusalMessages, setRefusalMessages] = useState<string[]>([]);
  const [abortControllers] = useState(() => new Map<string, AbortController>());

  useEffect(() => () => abortControllers.forEach((controller) => controller.abort()), [abortControllers]);

  function replacePhoto(newPhoto: ListingPhoto) {
    setPhotos((current) => current.map((photo) => (photo.key === newPhoto.key ? newPhoto : photo)));
  }

  function removePhoto(key: string) {
    abortControllers.get(key)?.abort();
    setPhotos((current) => current.filter((photo) => photo.key !== key));
  }

  function movePhoto(key: string, newIndex: number) {
    setPhotos((current) => {
      const otherPhotos = current.filter((photo) => photo.key !== key);
      const movedPhotos = current.filter((photo) => photo.key === key);
      return [...otherPhotos.slice(0, newIndex), ...movedPhotos, ...otherPhotos.slice(newIndex)];
    });
  }

  async function uploadPhoto(key: string, file: LocalFile) {
    const controller = new AbortController();
    abortControllers.set(key, controller);
    const onProgress = (progress: number) =>
      setPhotos((current) =>
        current.map((photo) => (photo.key === key && photo.status === 'uploading' ? { ...photo, progress } : photo)),
      );
    replacePhoto({ key, status: 'uploading', file, progress: 0 });

    try {
      const upload = uploadAttachment({ type: 'photo', clientKey: key, file, signal: controller.signal, onProgress });
      replacePhoto({ key, status: 'uploaded', file, imageKey: (await dispatch(upload)).id });
    } catch (error) {
      if (isTransientError(error)) return replacePhoto({ key, status: 'failed', file });
      removePhoto(key);
      setRefusalMessages((current) => [...current, `${file.name}: ${getErrorMessage(error)}`]);
    }
  }

  async function addPhotos() {
    const files = await pickPhotos(MAX_PHOTO_COUNT - photos.length);
    const newPhotos = files.map((file) => ({ key: randomUUID(), status: 'uploading', file, progress: 0 }) as const);
    setRefusalMessages([]);
    setPhotos((current) => [...current, ...newPhotos]);
    for (const { key, file } of newPhotos) void uploadPhoto(key, file);
  }

  return {
    photos,
    refusalMessages,
    imageKeys: photos.flatMap((photo) => (photo.status === 'uploaded' ? photo.imageKey : [])),
    isDirty: photos.map((photo) => photo.key).join() !== savedKeys.join(),
    isUploading: photos.some((photo) => photo.status === 'uploading'),
    hasFailedUpload: photos.some((photo) => photo.status === 'failed'),
    addPhotos,
    uploadPhoto,
    movePhoto,
    removePhoto,
  };
}
