import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon/icon';
import type { ColorName } from '@/styles/theme';

const ICONS = { queued: 'time-outline', failed: 'alert-circle', sent: 'checkmark', read: 'checkmark-done' } as const;

export type DeliveryStatus = keyof typeof ICONS;

export function DeliveryIcon({ status, color, size }: { status: DeliveryStatus; color: ColorName; size: number }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t(`chats.deliveryStatus.${status}`)}>
      <Icon name={ICONS[status]} size={size} color={color} />
    </View>
  );
}
