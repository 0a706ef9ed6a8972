import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { Button } from '@/components/button/button';
import { Card } from '@/components/card/card';
import { StatusLabel } from '@/components/status-label/status-label';
import { AmountText } from '@/domains/money/components/amount-text/amount-text';
import { useFormatMoney } from '@/domains/money/use-format-money.hook';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { TONES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createDealDetailStyles } from './deal-detail.styles';
import { DEAL_STAGES, describeStage, isClosedStage } from '../../deal-stages';
import { useMoveDeal } from '../../hooks/use-move-deal.hook';
import { MoveDealSheet } from '../move-deal-sheet/move-deal-sheet';

// Won and lost are two outcomes of the last step.
const PROGRESS_STEPS = DEAL_STAGES.filter((stage) => stage !== 'lost');

export function DealHeading({ deal }: { deal: Deal }) {
  const styles = useThemedStyles(createDealDetailStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const moveDeal = useMoveDeal();
  const moveSheet = useSheet<Deal>();
  const stageDescription = describeStage(deal.stage);
  const progressColor = colors[TONES[isClosedStage(deal.stage) ? stageDescription.tone : 'primary'].color];

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {deal.title}
        </AppText>
        <AmountText variant="display" color="titleText">
          {formatMoney(deal.amountMinor, deal.currency)}
        </AmountText>
      </View>
      <Card>
        <View style={styles.stageRow}>
          <StatusLabel {...stageDescription} />
          <Button variant="secondary" isCompact label={t('crm.deals.moveTo')} onPress={() => moveSheet.open(deal)} />
        </View>
        <View aria-hidden style={styles.progress}>
          {PROGRESS_STEPS.map((step, index) => (
            <View
              key={step}
              style={[styles.step, index <= DEAL_STAGES.indexOf(deal.stage) && { backgroundColor: progressColor }]}
            />
          ))}
        </View>
      </Card>
      <MoveDealSheet sheet={moveSheet} onMove={moveDeal} />
    </>
  );
}
