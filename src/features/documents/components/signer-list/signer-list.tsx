import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RowGroup } from '@/components/card/card';
import { Icon } from '@/components/icon/icon';
import { Section } from '@/components/section/section';
import { StatusLabel, type StatusLabelProps } from '@/components/status-label/status-label';
import type { DocumentDetail, SignerSummary } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';
import { TONES } from '@/styles/theme';

import { isSequential } from '../../services/signer-order';
import { SignerRow } from '../signer-row/signer-row';

// Below this width, a status label leaves an address too little room.
const MIN_WIDTH_FOR_LABEL = 360;

const SIGNER_STATES = {
  signed: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'danger' },
  current: { icon: 'create', tone: 'warning' },
  later: { icon: 'time', tone: 'neutral' },
  unsigned: { icon: 'remove-circle', tone: 'neutral' },
} as const satisfies Record<string, Omit<StatusLabelProps, 'label'>>;

function getSignerState(signer: SignerSummary, document: DocumentDetail): keyof typeof SIGNER_STATES {
  if (signer.status !== 'waiting') return signer.status;
  if (document.status !== 'pending') return 'unsigned';
  return signer.isCurrent ? 'current' : 'later';
}

function formatSubtitle({ party, respondedAt }: SignerSummary, statusText?: string): string {
  // Without a name, the address is the row's title.
  const contact = party.name && (party.email || party.user?.company);
  const status = [statusText, respondedAt && formatDayAndTime(respondedAt)].filter(Boolean).join(' · ');
  return [status, contact].filter(Boolean).join('\n');
}

export function SignerList({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LABEL;
  const showsOrder = isSequential(document.signers);

  return (
    <Section title={t(showsOrder ? 'documents.signers.orderedTitle' : 'documents.signers.title')}>
      <RowGroup>
        {document.signers.map((signer) => {
          const state = getSignerState(signer, document);
          const label = t(`documents.signers.states.${state}`);
          const { icon, tone } = SIGNER_STATES[state];
          return (
            <SignerRow
              key={signer.id}
              signer={signer}
              showsOrder={showsOrder}
              subtitle={formatSubtitle(signer, isNarrow ? label : undefined)}
              trailing={
                isNarrow ? (
                  <Icon name={icon} size={18} color={TONES[tone].color} />
                ) : (
                  <StatusLabel label={label} icon={icon} tone={tone} />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
