import { useToast } from '@/components/toast/toast-provider';
import { shareAttachment } from '@/domains/attachments/attachments.service';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_STEM_LENGTH = 60;

function createPdfFileName(name: string): string {
  const stem = name.replace(/\.pdf$/i, '').replace(/[/\\:]/g, '_');
  return `${[...stem].slice(0, MAX_FILE_STEM_LENGTH).join('')}.pdf`;
}

/** Opens the share sheet with a PDF. `name` is its file name or its title. */
export function useSharePdf(attachmentId: string, name: string) {
  const dispatch = useAppDispatch();
  const toast = useToast();

  return useAsyncAction(
    () =>
      dispatch(shareAttachment({ id: attachmentId, fileName: createPdfFileName(name), mimeType: 'application/pdf' })),
    toast.showError,
  );
}
