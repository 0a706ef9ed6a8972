import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useToast } from '@/components/toast/toast-provider';
import { Touchable } from '@/components/touchable/touchable';
import { useAppServices } from '@/infrastructure/app-services';
import { useThemedStyles } from '@/styles/theme.context';

import { createLegalLinksStyles } from './legal-links.styles';

export function LegalLinks() {
  const styles = useThemedStyles(createLegalLinksStyles);
  const { t } = useTranslation();
  const toast = useToast();
  const { apiUrl } = useAppServices();

  function renderLink(label: string, path: string) {
    return (
      <Touchable
        role="link"
        onPress={() => Linking.openURL(`${apiUrl}${path}`).catch(toast.showError)}
        style={styles.link}
      >
        <AppText variant="secondary" weight="semibold" color="primary">
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <AppText variant="secondary" color="mutedText" align="center">
        {t('auth.acceptance')}
      </AppText>
      <View style={styles.links}>
        {renderLink(t('auth.terms'), '/terms')}
        <AppText variant="secondary" color="mutedText">
          {t('auth.and')}
        </AppText>
        {renderLink(t('auth.privacyPolicy'), '/privacy')}
      </View>
    </View>
  );
}
