import { documentsApi, getDocumentTags } from '@/domains/documents/documents.service';
import { matchServerEvent } from '@/infrastructure/realtime/realtime.actions';
import type { StartListening } from '@/infrastructure/store/store.types';

const isDocumentUpdate = matchServerEvent('document.updated');

export function registerDocumentListeners(startListening: StartListening): void {
  startListening({
    matcher: isDocumentUpdate,
    effect: ({ payload: event }, { dispatch }) => {
      dispatch(documentsApi.util.invalidateTags(getDocumentTags(event.payload.documentId)));
    },
  });
}
