import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice/notice';
import { useAppServices } from '@/infrastructure/app-services';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { selectCurrentUserId } from '@/infrastructure/session/session.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { realtime } = useAppServices();
  const isVisible = useAppSelector((state) => selectIsOffline(state) && selectCurrentUserId(state) !== null);
  if (!isVisible) return null;

  return (
    <Notice
      isBanner
      tone="warning"
      icon="cloud-offline-outline"
      message={message ?? t('states.offline')}
      action={{ label: t('common.retry'), onPress: () => realtime.start() }}
    />
  );
}
