import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { Section } from '@/components/section/section';
import { StatusLabel, type StatusLabelProps } from '@/components/status-label/status-label';
import type { DocumentDetail, SignerSummary } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';

import { isSequential } from '../../services/signer-order';
import { SignerRow } from '../signer-row/signer-row';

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

function formatSubtitle({ party, respondedAt }: SignerSummary): string {
  // Without a name, the address is the row's title.
  const contact = party.name && (party.email || party.user?.company);
  return [respondedAt && formatDayAndTime(respondedAt), contact].filter(Boolean).join('\n');
}

export function SignerList({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const showsOrder = isSequential(document.signers);

  return (
    <Section title={t(showsOrder ? 'documents.signers.orderedTitle' : 'documents.signers.title')}>
      <RowGroup>
        {document.signers.map((signer) => {
          const state = getSignerState(signer, document);
          return (
            <SignerRow
              key={signer.id}
              signer={signer}
              showsOrder={showsOrder}
              subtitle={formatSubtitle(signer)}
              trailing={<StatusLabel label={t(`documents.signers.states.${state}`)} {...SIGNER_STATES[state]} />}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
