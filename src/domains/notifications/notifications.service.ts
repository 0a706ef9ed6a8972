import { api } from '@/infrastructure/api/api';
import type {
  NotificationSettings,
  PatchedNotificationSettingsRequest,
  PushTokenRequest,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import type { AppServices } from '@/infrastructure/app-services';
import type { NotificationPermission } from '@/infrastructure/device/notifications/notifications.types';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationSettings: build.query<NotificationSettings, void>({
      query: () => '/me/notification-settings',
      providesTags: ['NotificationSettings'],
    }),
    updateNotificationSettings: build.mutation<NotificationSettings, PatchedNotificationSettingsRequest>({
      query: (body) => ({ url: '/me/notification-settings', method: 'PATCH', body }),
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const update = dispatch(
          notificationsApi.util.updateQueryData('getNotificationSettings', undefined, (settings) => {
            Object.assign(settings, changes);
          }),
        );
        await queryFulfilled.catch(update.undo);
      },
    }),
    getNotificationPermission: build.query<NotificationPermission, void>({
      queryFn: async (_argument, { extra }) => ({
        data: await (extra as AppServices).device.notifications.getPermission(),
      }),
    }),
    registerPushToken: build.mutation<void, PushTokenRequest>({
      query: (body) => ({ url: '/me/push-token', method: 'PUT', body }),
    }),
    removePushToken: build.mutation<void, void>({
      query: () => ({ url: '/me/push-token', method: 'DELETE' }),
    }),
  }),
});

persistEndpoint(notificationsApi.endpoints.getNotificationSettings, { maxEntryCount: 1 });

export const {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useGetNotificationPermissionQuery,
} = notificationsApi;
