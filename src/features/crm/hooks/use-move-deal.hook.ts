import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/components/toast/toast-provider';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { playSuccessHaptic } from '@/infrastructure/device/haptics';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import type { DealStage } from '../deal-stages';
import { moveDeal } from '../services/move-deal.thunk';

export function useMoveDeal() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();

  return (deal: Deal, stage: DealStage): void => {
    if (stage === deal.stage) return;
    playSuccessHaptic();
    dispatch(moveDeal(deal, stage)).then(
      () => AccessibilityInfo.announceForAccessibility(t('crm.deals.moved', { stage: t(`crm.stages.${stage}`) })),
      (error: unknown) =>
        toast.showError(
          t('crm.deals.moveFailed', { stage: t(`crm.stages.${deal.stage}`), reason: getErrorMessage(error) }),
        ),
    );
  };
}
