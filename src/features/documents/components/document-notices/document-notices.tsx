import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice/notice';
import { getPartyName } from '@/domains/documents/party-names';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';

/** A signature after a failed check proves that the file was restored. */
function hasUnresolvedFileChange({ events }: DocumentDetail): boolean {
  const checks = events.filter(({ action }) => action === 'signed' || action === 'hash_check_failed');
  return checks.at(-1)?.action === 'hash_check_failed';
}

/** Says why a document ended, or what threatens a pending one. */
export function DocumentNotices({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const decliner = document.signers.find((signer) => signer.status === 'declined');

  if (decliner) {
    const values = { name: getPartyName(decliner.party), reason: decliner.declineReason };
    return (
      <Notice
        tone="danger"
        icon="close-circle"
        message={t(decliner.isViewer ? 'documents.notices.declinedByYou' : 'documents.notices.declined', values)}
      />
    );
  }
  if (document.cancellationReason === 'owner' && document.isOwner) {
    return <Notice tone="neutral" icon="ban" message={t('documents.notices.cancelledByYou')} />;
  }
  if (document.cancellationReason) {
    return (
      <Notice tone="neutral" icon="ban" message={t(`documents.notices.cancelled.${document.cancellationReason}`)} />
    );
  }
  if (document.status !== 'pending') return null;

  return (
    <>
      {hasUnresolvedFileChange(document) && (
        <Notice
          tone="danger"
          icon="warning"
          message={t(document.isOwner ? 'documents.notices.changedForOwner' : 'documents.notices.changed')}
        />
      )}
      {document.expiresAt && (
        <Notice
          icon="calendar"
          message={t('documents.notices.deadline', { time: formatDayAndTime(document.expiresAt) })}
        />
      )}
    </>
  );
}
