import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import type { DeviceSession } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';

const PLATFORM_ICONS = { ios: 'logo-apple', android: 'logo-android', other: 'desktop' } as const;
/** The server records a session's use once a minute. */
const ACTIVE_MINUTE_COUNT = 2;

export function DeviceRow({ session, onPress }: { session: DeviceSession; onPress?: () => void }) {
  const { t } = useTranslation();
  const isActive = session.isCurrent || dayjs().diff(session.lastUsedAt, 'minute') < ACTIVE_MINUTE_COUNT;
  const lastUse = isActive
    ? t('identifiers.devices.activeNow')
    : t('identifiers.devices.lastUsed', { time: formatDayAndTime(session.lastUsedAt) });

  return (
    <ListRow
      title={session.deviceName}
      subtitle={`${t(`identifiers.devices.platforms.${session.platform}`)} · ${lastUse}`}
      leading={<IconTile icon={PLATFORM_ICONS[session.platform]} tone={session.isCurrent ? 'success' : 'primary'} />}
      onPress={onPress}
    />
  );
}
