import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { Icon } from '@/components/icon/icon';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import { useToast } from '@/components/toast/toast-provider';
import { useAppServices } from '@/infrastructure/app-services';
import type { ScreenProps } from '@/navigation/route-params';

const PUBLIC_PAGES = [
  { name: 'privacy', icon: 'shield-checkmark' },
  { name: 'terms', icon: 'document-text' },
  { name: 'support', icon: 'help-buoy' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { apiUrl } = useAppServices();

  return (
    <Screen background="grouped" header={<StackHeader title={t('privacy.title')} />}>
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            title={t('moderation.blockedPeople.title')}
            subtitle={t('privacy.blockedSummary')}
            leading={<IconTile icon="ban" tone="danger" />}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <ListRow
            title={t('privacy.export.title')}
            subtitle={t('privacy.export.summary')}
            leading={<IconTile icon="download" />}
            onPress={() => navigation.navigate('DataExport')}
          />
        </RowGroup>
        <Section title={t('privacy.about')}>
          <RowGroup>
            {PUBLIC_PAGES.map(({ name, icon }) => (
              <ListRow
                key={name}
                title={t(`privacy.pages.${name}`)}
                leading={<IconTile icon={icon} tone="neutral" />}
                trailing={<Icon name="open-outline" size={18} color="mutedText" />}
                onPress={() => Linking.openURL(`${apiUrl}/${name}`).catch(toast.showError)}
              />
            ))}
          </RowGroup>
        </Section>
        <AppText variant="caption" color="mutedText" align="center">
          {t('privacy.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
