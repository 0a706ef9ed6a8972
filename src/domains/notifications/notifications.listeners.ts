import { messageQueued } from '@/domains/chats/outbox.slice';
import { selectIsForeground } from '@/infrastructure/realtime/connection.slice';
import { matchServerEvent, socketConnected } from '@/infrastructure/realtime/realtime.actions';
import { selectCurrentUserId, sessionEnded } from '@/infrastructure/session/session.slice';
import type { StartListening } from '@/infrastructure/store/store.types';

import { notificationsApi } from './notifications.service';
import { requestNotificationPermission, syncPushToken } from './notifications.thunks';

// Well below the 3 seconds for which the server waits before it pushes.
const ACKNOWLEDGEMENT_DELAY_MS = 300;
const MAX_ACKNOWLEDGED_MESSAGE_COUNT = 100;
const PERMISSION_REQUESTED_STORAGE_KEY = 'hasRequestedNotificationPermission';

const isNewMessageEvent = matchServerEvent('message.new');

/** Acknowledges received messages in batches, so that the server sends this phone no push for them. */
function registerAcknowledgementListener(startListening: StartListening): void {
  const pendingMessageIds: string[] = [];

  startListening({
    matcher: isNewMessageEvent,
    effect: async ({ payload: { payload: message } }, { delay, getState, extra: { realtime } }) => {
      if (message.sender.id === selectCurrentUserId(getState())) return;
      pendingMessageIds.push(message.id);
      await delay(ACKNOWLEDGEMENT_DELAY_MS);
      const messageIds = pendingMessageIds.splice(0, MAX_ACKNOWLEDGED_MESSAGE_COUNT);
      if (messageIds.length > 0) realtime.send({ type: 'message.acknowledge', payload: { messageIds } });
    },
  });
}

export function registerNotificationListeners(startListening: StartListening): void {
  registerAcknowledgementListener(startListening);

  // The user may return from changing the permission in the phone's settings.
  startListening({
    predicate: (_action, state, previousState) => selectIsForeground(state) && !selectIsForeground(previousState),
    effect: (_action, { dispatch }) => {
      const { getNotificationPermission } = notificationsApi.endpoints;
      void dispatch(getNotificationPermission.initiate(undefined, { subscribe: false, forceRefetch: true }));
    },
  });

  // The socket connects after sign-in and on every return to the foreground.
  startListening({
    actionCreator: socketConnected,
    effect: (_action, { dispatch }) => dispatch(syncPushToken()),
  });

  startListening({
    actionCreator: messageQueued,
    effect: async (_action, { dispatch, extra: { device } }) => {
      // Android would show its prompt a second time after a refusal.
      if (await device.storage.getItem(PERMISSION_REQUESTED_STORAGE_KEY)) return;
      await device.storage.setItem(PERMISSION_REQUESTED_STORAGE_KEY, 'true');
      await dispatch(requestNotificationPermission());
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { extra: { device } }) => {
      await device.storage.removeItem(PERMISSION_REQUESTED_STORAGE_KEY);
      await device.notifications.clearNotifications();
    },
  });
}
