import { useToast } from '@/components/toast/toast-provider';
import { type ShareableAttachment, shareAttachment } from '@/domains/attachments/attachments.service';
import type { Attachment } from '@/infrastructure/api/generated/schema';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import { isPhoto, isReadablePdf } from '../services/message-rules';

/** Opens a photo or a PDF in the app, and any other file through the system's share sheet. */
export function useOpenAttachment() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const sharing = useAsyncAction(
    (attachment: ShareableAttachment) => dispatch(shareAttachment(attachment)),
    toast.showError,
  );

  function openAttachment(attachment: Attachment) {
    if (isPhoto(attachment)) navigation.navigate('PhotoViewer', { attachment });
    else if (isReadablePdf(attachment))
      navigation.navigate('PdfViewer', { attachmentId: attachment.id, title: attachment.fileName });
    else sharing.run(attachment);
  }

  return { openAttachment, shareAttachment: sharing.run, isDownloading: sharing.isRunning };
}
