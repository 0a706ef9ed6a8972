import { randomUUID } from 'expo-crypto';

import { putFile, type PutFileOptions, shareRemoteFile } from '@/infrastructure/api/file-transfers';
import type { Attachment } from '@/infrastructure/api/generated/schema';

/** The server scales a photo down, turns it upright and removes its metadata. A file stays byte for byte. */
export type UploadType = 'file' | 'photo';

interface UploadOptions extends Omit<PutFileOptions, 'path'> {
  type: UploadType;
  /** A retry with the same key returns the first attachment. */
  clientKey?: string;
}

export function uploadAttachment({ type, clientKey = randomUUID(), ...options }: UploadOptions) {
  const path = `/uploads/${type}s/${clientKey}?fileName=${encodeURIComponent(options.file.name)}`;
  return putFile<Attachment>({ path, ...options });
}

export function getAttachmentContentPath(attachmentId: string): string {
  return `/attachments/${attachmentId}/content`;
}

export function getAttachmentThumbnailPath(attachmentId: string): string {
  return `/attachments/${attachmentId}/thumbnail`;
}

export type ShareableAttachment = Pick<Attachment, 'id' | 'fileName' | 'mimeType'>;

export function shareAttachment({ id, fileName, mimeType }: ShareableAttachment) {
  return shareRemoteFile({ path: getAttachmentContentPath(id), fileName, mimeType });
}
