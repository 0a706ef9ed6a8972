import { pickDocument } from '@/infrastructure/device/files/file-pickers';
import type { LocalFile } from '@/infrastructure/device/files/files.types';

export function pickPdf(): Promise<LocalFile | null> {
  return pickDocument(['application/pdf']);
}
