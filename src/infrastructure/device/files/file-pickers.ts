import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from './files.types';

/** Resolves to null when the user cancels. */
export async function pickDocument(mimeTypes: string[] = ['*/*']): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? 0 } : null;
}

/** Opens the system's photo picker, which needs no permission. */
export async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    quality: 0.85,
  });
  return (assets ?? [])
    .slice(0, maxCount)
    .map((asset) => ({ uri: asset.uri, name: asset.fileName ?? 'photo.jpg', sizeBytes: asset.fileSize ?? 0 }));
}
