import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon/icon';
import { formatCurrentSigners } from '@/domains/documents/document-status';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { useRemainingSeconds } from '@/infrastructure/hooks/use-remaining-seconds.hook';
import { formatTime } from '@/infrastructure/i18n/formatters';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import type { Tone } from '@/styles/theme';

interface SigningRestriction {
  message: string;
  icon: IconName;
  tone: Tone;
}

/** Returns why a waiting signer cannot sign a pending document right now, as the props of a `Notice`. */
export function useSigningRestriction({ turn, signers }: DocumentDetail): SigningRestriction | undefined {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const lockoutEnd = turn?.lockedUntil ? Date.parse(turn.lockedUntil) : 0;
  const isLocked = useRemainingSeconds(lockoutEnd) > 0;

  if (!turn) {
    const message = t('documents.restrictions.outOfTurn', { names: formatCurrentSigners(signers) });
    return { message, icon: 'time', tone: 'primary' };
  }
  if (isLocked) {
    const message = t('documents.restrictions.locked', { time: formatTime(lockoutEnd) });
    return { message, icon: 'lock-closed', tone: 'danger' };
  }
  return isOffline
    ? { message: t('documents.restrictions.offline'), icon: 'cloud-offline', tone: 'warning' }
    : undefined;
}
