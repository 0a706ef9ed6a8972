import type { StatusLabelProps } from '@/components/status-label/status-label';
import type { DocumentSummary, SignerSummary } from '@/infrastructure/api/generated/schema';
import { formatDate, formatDay } from '@/infrastructure/i18n/formatters';
import { i18n } from '@/infrastructure/i18n/i18n';

import { getShortPartyName } from './party-names';

const STATUS_APPEARANCES = {
  draft: { icon: 'pencil', tone: 'neutral' },
  pending: { icon: 'time', tone: 'primary' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'danger' },
  cancelled: { icon: 'ban', tone: 'neutral' },
} as const satisfies Record<DocumentSummary['status'], Omit<StatusLabelProps, 'label'>>;

export function isViewersTurn(document: DocumentSummary): boolean {
  return document.signers.some((signer) => signer.isCurrent && signer.isViewer);
}

/** "Nina", or "Nina and 2 others" where several sign in parallel. */
export function formatCurrentSigners(signers: SignerSummary[]): string {
  const [firstSigner, ...otherSigners] = signers.filter((signer) => signer.isCurrent);
  const name = firstSigner ? getShortPartyName(firstSigner.party) : '';
  return otherSigners.length > 0 ? i18n.t('documents.nameAndOthers', { name, count: otherSigners.length }) : name;
}

/** The label for someone who may not see the signers. */
export function getPlainStatusLabel(status: DocumentSummary['status']): StatusLabelProps {
  return { label: i18n.t(`documents.status.${status}`), ...STATUS_APPEARANCES[status] };
}

export function getDocumentStatusLabel(document: DocumentSummary): StatusLabelProps {
  const statusLabel = getPlainStatusLabel(document.status);
  if (isViewersTurn(document)) return { label: i18n.t('documents.status.yourTurn'), icon: 'create', tone: 'warning' };
  if (document.status === 'pending') {
    const names = formatCurrentSigners(document.signers);
    return { ...statusLabel, label: i18n.t('documents.status.waitingFor', { names }) };
  }
  if (document.cancellationReason === 'deadline') return { ...statusLabel, label: i18n.t('documents.status.expired') };
  return statusLabel;
}

export function formatSender(document: DocumentSummary): string {
  return document.isOwner ? i18n.t('documents.sentByYou') : i18n.t('documents.from', { name: document.senderName });
}

/** The line under a document's title in a list. */
export function formatDocumentSubtitle(document: DocumentSummary): string {
  const date = formatDate(document.updatedAt);
  switch (document.status) {
    case 'pending':
      return document.expiresAt
        ? `${formatSender(document)} · ${i18n.t('documents.due', { date: formatDate(document.expiresAt) })}`
        : `${formatSender(document)} · ${formatDay(document.sentAt)}`;
    case 'declined': {
      const reason = document.signers.find((signer) => signer.status === 'declined')?.declineReason;
      return i18n.t('documents.quotation', { text: reason });
    }
    default:
      return i18n.t(`documents.dates.${document.status}`, { date });
  }
}
