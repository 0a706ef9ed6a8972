import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Logo } from '@/components/logo/logo';
import { useThemedStyles } from '@/styles/theme.context';

import { createNotificationPreviewStyles } from './notification-preview.styles';

/** An example of a message's notification, which shows the effect of `hideMessageText`. */
export function NotificationPreview({ isTextHidden }: { isTextHidden: boolean }) {
  const styles = useThemedStyles(createNotificationPreviewStyles);
  const { t } = useTranslation();

  return (
    <View accessible style={styles.notification}>
      <Logo size={36} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="label" weight="semibold" style={styles.text}>
            {t('notifications.preview.sender')}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {t('notifications.preview.label')}
          </AppText>
        </View>
        <AppText variant="secondary">
          {t(isTextHidden ? 'notifications.preview.hiddenText' : 'notifications.preview.text')}
        </AppText>
      </View>
    </View>
  );
}
