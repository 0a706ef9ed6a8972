import type { NotificationPermission } from '@/infrastructure/device/notifications/notifications.types';
import type { AppThunk } from '@/infrastructure/store/store.types';

import { notificationsApi } from './notifications.service';

const { registerPushToken, removePushToken } = notificationsApi.endpoints;

/** Gives the server this phone's token, or withdraws it, so that the server knows whom no push can reach. */
export function syncPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device: { notifications } }) => {
    if ((await notifications.getPermission()) !== 'granted') {
      await dispatch(removePushToken.initiate(undefined, { track: false }));
      return;
    }
    const token = await notifications.getPushToken();
    if (token) await dispatch(registerPushToken.initiate({ token }, { track: false }));
  };
}

/** Shows the system's prompt if it can still be shown, and resolves to the resulting permission. */
export function requestNotificationPermission(): AppThunk<Promise<NotificationPermission>> {
  return async (dispatch, _getState, { device: { notifications } }) => {
    const previousPermission = await notifications.getPermission();
    if (previousPermission !== 'undetermined') return previousPermission;

    const permission = await notifications.requestPermission();
    await dispatch(notificationsApi.util.upsertQueryData('getNotificationPermission', undefined, permission));
    void dispatch(syncPushToken());
    return permission;
  };
}
