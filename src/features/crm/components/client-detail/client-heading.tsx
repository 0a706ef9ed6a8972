import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import type { Client } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createClientDetailStyles } from './client-detail.styles';
import { ClientAvatar } from '../client-avatar/client-avatar';

export function ClientHeading({ client }: { client: Client }) {
  const styles = useThemedStyles(createClientDetailStyles);
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <ClientAvatar client={client} size={64} />
      <View style={styles.names}>
        <AppText role="heading" variant="heading">
          {client.name}
        </AppText>
        {client.company !== '' && <AppText color="mutedText">{client.company}</AppText>}
        {client.linkedUser && (
          <View style={styles.account}>
            <Icon name="checkmark-circle" size={14} color="success" />
            <AppText variant="caption" weight="medium" color="success">
              {t('crm.clients.hasAccount')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
