import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { useGetAccountSummaryQuery } from '@/domains/users/account-summary.service';
import type { AccountSummary } from '@/infrastructure/api/generated/schema';
import { getAppLanguage } from '@/infrastructure/i18n/i18n';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { selectPreferences } from '@/infrastructure/preferences/preferences.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

import { LANGUAGE_NAMES } from '../../language-names';

export function SettingsMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { theme } = useAppSelector(selectPreferences);
  const { data: summary } = useGetAccountSummaryQuery();

  function describeIdentifiers({ emailCount, phoneCount }: AccountSummary): string {
    const emails = t('profile.emailCount', { count: emailCount });
    return phoneCount > 0 ? `${emails} · ${t('profile.phoneCount', { count: phoneCount })}` : emails;
  }

  return (
    <RowGroup>
      <ListRow
        title={t('identifiers.title')}
        subtitle={summary ? describeIdentifiers(summary) : t('profile.identifiersSummary')}
        leading={<IconTile icon="at" />}
        onPress={() => navigation.navigate('Identifiers')}
      />
      <ListRow
        title={t('identifiers.devices.title')}
        subtitle={summary ? t('profile.deviceCount', { count: summary.deviceCount }) : t('profile.devicesSummary')}
        leading={<IconTile icon="phone-portrait" />}
        onPress={() => navigation.navigate('Devices')}
      />
      <ListRow
        title={t('notifications.title')}
        subtitle={t('profile.notificationsSummary')}
        leading={<IconTile icon="notifications" tone="warning" />}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        title={t('profile.appearance.title')}
        subtitle={`${t(`profile.appearance.themes.${theme}`)} · ${LANGUAGE_NAMES[getAppLanguage()]}`}
        leading={<IconTile icon="color-palette" tone="success" />}
        onPress={() => navigation.navigate('Appearance')}
      />
      <ListRow
        title={t('privacy.title')}
        subtitle={t('profile.privacySummary')}
        leading={<IconTile icon="shield-checkmark" tone="neutral" />}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
