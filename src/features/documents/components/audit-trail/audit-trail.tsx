import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { Card } from '@/components/card/card';
import { Section } from '@/components/section/section';
import { Timeline, type TimelineStep } from '@/components/timeline/timeline';
import { getPartyName, getShortPartyName } from '@/domains/documents/party-names';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import type { AuditEvent, DocumentDetail } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';
import { i18n } from '@/infrastructure/i18n/i18n';

const PROBLEM_STATES: Partial<Record<AuditEvent['action'], TimelineStep['state']>> = {
  locked_out: 'warning',
  hash_check_failed: 'warning',
  declined: 'failed',
  cancelled: 'failed',
  expired: 'failed',
};

function formatTitle({ action, actor, reason, requestId }: AuditEvent, document: DocumentDetail, viewerId: string) {
  if (action === 'completed' || action === 'expired' || action === 'hash_check_failed') {
    return i18n.t(`documents.history.${action}`);
  }
  if (action === 'cancelled' && reason === 'account_deleted') return i18n.t('documents.history.accountDeleted');
  const signer = document.signers.find(({ id }) => id === requestId);
  if (action === 'cancelled' && signer) {
    return i18n.t('documents.history.addressRemoved', { name: getPartyName(signer.party) });
  }
  const person = actor.user?.id === viewerId ? 'own' : 'other';
  return i18n.t(`documents.history.${person}.${action}`, {
    name: getShortPartyName(actor),
    count: document.signers.length,
  });
}

export function AuditTrail({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const currentEvent = document.status === 'pending' ? document.events.at(-1) : undefined;

  const steps = document.events.map<TimelineStep>((event) => ({
    key: event.id,
    title: formatTitle(event, document, user.id),
    subtitle: [formatDayAndTime(event.at), event.actor.deviceName, event.actor.ipAddress].filter(Boolean).join(' · '),
    state: PROBLEM_STATES[event.action] ?? (event === currentEvent ? 'current' : 'done'),
  }));

  return (
    <Section title={t('documents.history.title')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
      <AppText variant="caption" color="mutedText" align="center">
        {t('documents.history.footnote')}
      </AppText>
    </Section>
  );
}
