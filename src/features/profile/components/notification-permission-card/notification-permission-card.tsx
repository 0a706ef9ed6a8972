import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { Card } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { useToast } from '@/components/toast/toast-provider';
import { useGetNotificationPermissionQuery } from '@/domains/notifications/notifications.service';
import { requestNotificationPermission } from '@/domains/notifications/notifications.thunks';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createNotificationPermissionCardStyles } from './notification-permission-card.styles';

/** Shows while the phone blocks notifications, with the one action that can allow them. */
export function NotificationPermissionCard() {
  const styles = useThemedStyles(createNotificationPermissionCardStyles);
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { data: permission } = useGetNotificationPermissionQuery();
  const allowNotifications = useAsyncAction(
    async () => (permission === 'denied' ? Linking.openSettings() : dispatch(requestNotificationPermission())),
    toast.showError,
  );

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Card>
      <View style={styles.summary}>
        <IconTile icon={permission === 'denied' ? 'notifications-off' : 'notifications'} tone="warning" />
        <View style={styles.text}>
          <AppText weight="semibold">{t('notifications.permission.title')}</AppText>
          <AppText variant="secondary" color="mutedText">
            {t(`notifications.permission.${permission}.description`)}
          </AppText>
        </View>
      </View>
      <Button
        label={t(`notifications.permission.${permission}.action`)}
        isLoading={allowNotifications.isRunning}
        onPress={allowNotifications.run}
      />
    </Card>
  );
}
