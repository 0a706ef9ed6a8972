import { api } from '@/infrastructure/api/api';
import { matchServerEvent } from '@/infrastructure/realtime/realtime.actions';
import type { StartListening } from '@/infrastructure/store/store.types';

import { CLIENT_LIST_TAG, RELATED_RECORDS_TAG } from './cache-tags';
import { matchParticipantClient } from './clients.service';
import { registerLocalReminderListeners } from './local-reminders.listeners';

export function registerCrmListeners(startListening: StartListening): void {
  registerLocalReminderListeners(startListening);

  startListening({
    matcher: matchParticipantClient,
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags([CLIENT_LIST_TAG])),
  });

  // A new order creates or links a client of its seller.
  startListening({
    matcher: matchServerEvent('order.updated'),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['Client'])),
  });

  startListening({
    matcher: matchServerEvent('document.updated'),
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags([RELATED_RECORDS_TAG])),
  });
}
