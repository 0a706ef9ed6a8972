import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { Icon } from '@/components/icon/icon';
import { IconButton } from '@/components/icon-button/icon-button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { SwitchRow } from '@/components/switch-row/switch-row';
import { useToast } from '@/components/toast/toast-provider';
import { formatIdentifier } from '@/features/contacts/services/identifier-values';
import { useUpdateIdentifierMutation } from '@/features/contacts/services/identifiers.service';
import type { Identifier } from '@/infrastructure/api/generated/schema';
import { formatDate } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createIdentifierCardStyles } from './identifier-card.styles';

interface IdentifierCardProps {
  identifier: Identifier;
  onOpenOptions: () => void;
}

export function IdentifierCard({ identifier, onOpenOptions }: IdentifierCardProps) {
  const styles = useThemedStyles(createIdentifierCardStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateIdentifier] = useUpdateIdentifierMutation();
  const { id, type, isPrimary, isDiscoverable, verifiedAt } = identifier;
  const value = formatIdentifier(identifier);

  function describeStatus(): string {
    if (isPrimary) return t('identifiers.primary');
    return verifiedAt ? t('identifiers.verifiedOn', { date: formatDate(verifiedAt) }) : t('identifiers.unverified');
  }

  function setDiscoverability(newValue: boolean) {
    updateIdentifier({ identifierId: id, isDiscoverable: newValue }).unwrap().catch(toast.showError);
  }

  return (
    <View role="group" aria-label={value}>
      <RowGroup>
        <View style={styles.summary}>
          <IconTile icon={type === 'email' ? 'mail' : 'call'} tone={verifiedAt ? 'primary' : 'warning'} />
          <View style={styles.text}>
            <AppText weight="semibold">{value}</AppText>
            <View style={styles.status}>
              <Icon
                name={verifiedAt ? 'checkmark-circle' : 'time'}
                size={15}
                color={verifiedAt ? 'success' : 'warning'}
              />
              <AppText variant="secondary" color="mutedText" style={styles.text}>
                {describeStatus()}
              </AppText>
            </View>
          </View>
          {!isPrimary && (
            <IconButton
              icon="ellipsis-horizontal"
              variant="muted"
              label={t('identifiers.optionsFor', { value })}
              onPress={onOpenOptions}
            />
          )}
        </View>
        {verifiedAt ? (
          <SwitchRow title={t('identifiers.discoverable')} value={isDiscoverable} onChange={setDiscoverability} />
        ) : (
          <Button
            variant="text"
            label={t('common.confirm')}
            onPress={() => navigation.navigate('VerifyIdentifier', { identifier })}
          />
        )}
      </RowGroup>
    </View>
  );
}
