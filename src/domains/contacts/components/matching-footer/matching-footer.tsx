import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { Notice } from '@/components/notice/notice';
import { ProgressBar } from '@/components/progress-bar/progress-bar';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createMatchingFooterStyles } from './matching-footer.styles';

interface MatchingFooterProps {
  progress?: number;
  error?: unknown;
  showsPrivacyNote: boolean;
  onRetry: () => void;
}

/** It sits below the list, so that its changes move no row from under a finger. */
export function MatchingFooter({ progress, error, showsPrivacyNote, onRetry }: MatchingFooterProps) {
  const styles = useThemedStyles(createMatchingFooterStyles);
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  if (progress !== undefined) {
    return (
      <View style={styles.progress}>
        <ProgressBar label={t('contacts.checking')} progress={progress} />
        <AppText variant="secondary" color="mutedText" align="center">
          {t('contacts.checking')}
        </AppText>
      </View>
    );
  }
  if (hasErrorCode(error, 'rate_limited')) {
    return <Notice isBanner tone="warning" icon="time-outline" message={t('contacts.quotaReached')} />;
  }
  if (error && !isOffline) {
    return (
      <Notice
        isBanner
        tone="warning"
        icon="alert-circle-outline"
        message={t('contacts.matchingFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (!showsPrivacyNote) return null;

  return (
    <View style={styles.note}>
      <Icon name="lock-closed" size={13} color="mutedText" />
      <AppText variant="secondary" color="mutedText" style={styles.noteText}>
        {t('contacts.privacyNote')}
      </AppText>
    </View>
  );
}
