import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { IconButton } from '@/components/icon-button/icon-button';
import { useToast } from '@/components/toast/toast-provider';
import { Touchable } from '@/components/touchable/touchable';
import { useAsyncAction } from '@/infrastructure/hooks/use-async-action.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createHashRowStyles } from './hash-row.styles';
import { splitHash } from '../../services/sha256';

/** The frozen SHA-256, abbreviated until it is pressed. */
export function HashRow({ sha256 }: { sha256: string }) {
  const styles = useThemedStyles(createHashRowStyles);
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = splitHash(sha256);
  const visibleGroups = isExpanded ? groups : [...groups.slice(0, 2), '…', ...groups.slice(-1)];

  const copying = useAsyncAction(async () => {
    await setStringAsync(sha256);
    showSuccess(t('common.copied'));
  }, showError);

  return (
    <View style={styles.row}>
      <Icon name="lock-closed" size={18} color="success" />
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.text}>
        <AppText variant="caption" color="mutedText">
          {t('documents.detail.hash')}
        </AppText>
        <AppText variant="caption" weight="monospace">
          {visibleGroups.join(' ')}
        </AppText>
      </Touchable>
      <IconButton icon="copy-outline" label={t('documents.detail.copyHash')} onPress={copying.run} />
    </View>
  );
}
