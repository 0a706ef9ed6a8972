import type { StatusLabelProps } from '@/components/status-label/status-label';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';

export type DealStage = Deal['stage'];

const STAGE_APPEARANCES = {
  new: { icon: 'sparkles', tone: 'neutral' },
  qualified: { icon: 'thumbs-up', tone: 'warning' },
  proposal: { icon: 'flag', tone: 'primary' },
  won: { icon: 'trophy', tone: 'success' },
  lost: { icon: 'close-circle', tone: 'danger' },
} as const satisfies Record<DealStage, Omit<StatusLabelProps, 'label'>>;

/** In board order. */
export const DEAL_STAGES = Object.keys(STAGE_APPEARANCES) as DealStage[];

export function describeStage(stage: DealStage): StatusLabelProps {
  return { ...STAGE_APPEARANCES[stage], label: i18n.t(`crm.stages.${stage}`) };
}

export function isClosedStage(stage: DealStage): boolean {
  return stage === 'won' || stage === 'lost';
}
