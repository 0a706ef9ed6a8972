import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { AppText } from '@/components/app-text/app-text';
import type { SheetState } from '@/components/bottom-sheet/use-sheet.hook';
import type { Deal } from '@/infrastructure/api/generated/schema';

import { DEAL_STAGES, type DealStage, describeStage } from '../../deal-stages';

interface MoveDealSheetProps {
  sheet: SheetState<Deal>;
  onMove: (deal: Deal, stage: DealStage) => void;
}

export function MoveDealSheet({ sheet: { item: deal, isOpen, close }, onMove }: MoveDealSheetProps) {
  const { t } = useTranslation();
  const actions = deal
    ? DEAL_STAGES.filter((stage) => stage !== deal.stage).map((stage) => ({
        ...describeStage(stage),
        onPress: () => onMove(deal, stage),
      }))
    : [];

  return (
    <ActionSheet isOpen={isOpen} onClose={close} title={t('crm.deals.moveTo')} actions={actions}>
      <AppText color="mutedText">{deal?.title}</AppText>
    </ActionSheet>
  );
}
