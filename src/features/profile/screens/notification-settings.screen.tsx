import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { Notice } from '@/components/notice/notice';
import { QueryState } from '@/components/query-state/query-state';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import { SwitchRow } from '@/components/switch-row/switch-row';
import { useToast } from '@/components/toast/toast-provider';
import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} from '@/domains/notifications/notifications.service';
import type { NotificationSettings } from '@/infrastructure/api/generated/schema';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

import { NotificationPermissionCard } from '../components/notification-permission-card/notification-permission-card';
import { NotificationPreview } from '../components/notification-preview/notification-preview';

const SETTING_ICONS = {
  messages: { icon: 'chatbubble', tone: 'primary' },
  signing: { icon: 'document-text', tone: 'primary' },
  orders: { icon: 'receipt', tone: 'success' },
  tasks: { icon: 'alarm', tone: 'warning' },
  hideMessageText: { icon: 'eye-off', tone: 'neutral' },
  unreadEmail: { icon: 'mail-unread', tone: 'primary' },
} as const;

interface SettingRowProps {
  name: keyof typeof SETTING_ICONS;
  settings: NotificationSettings;
}

function SettingRow({ name, settings }: SettingRowProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  return (
    <SwitchRow
      leading={<IconTile {...SETTING_ICONS[name]} />}
      title={t(`notifications.settings.${name}.title`)}
      subtitle={t(`notifications.settings.${name}.subtitle`)}
      value={settings[name]}
      isDisabled={isOffline}
      onChange={(value) =>
        void updateSettings({ [name]: value })
          .unwrap()
          .catch(toast.showError)
      }
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useGetNotificationSettingsQuery();

  return (
    <Screen
      background="grouped"
      header={<StackHeader title={t('notifications.title')} />}
      offlineMessage={t('notifications.offline')}
    >
      <QueryState query={query} skeleton="cards">
        {(settings) => (
          <ScreenScrollView>
            {settings.hasPushGateway ? null : <Notice message={t('notifications.noGateway')} />}
            <NotificationPermissionCard />
            <Section title={t('notifications.sections.categories')}>
              <RowGroup>
                <SettingRow name="messages" settings={settings} />
                <SettingRow name="signing" settings={settings} />
                <SettingRow name="orders" settings={settings} />
                <SettingRow name="tasks" settings={settings} />
              </RowGroup>
            </Section>
            <Section title={t('notifications.sections.lockScreen')}>
              <RowGroup>
                <SettingRow name="hideMessageText" settings={settings} />
                <NotificationPreview isTextHidden={settings.hideMessageText} />
              </RowGroup>
            </Section>
            <Section title={t('common.email')}>
              <RowGroup>
                <SettingRow name="unreadEmail" settings={settings} />
              </RowGroup>
            </Section>
            <AppText variant="secondary" color="mutedText" align="center">
              {t('notifications.footnote')}
            </AppText>
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
