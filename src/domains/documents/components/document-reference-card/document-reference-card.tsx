import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Button } from '@/components/button/button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { StatusLabel } from '@/components/status-label/status-label';
import { Touchable } from '@/components/touchable/touchable';
import { SigningProgress } from '@/domains/documents/components/signing-progress/signing-progress';
import { getDocumentStatusLabel, getPlainStatusLabel, isViewersTurn } from '@/domains/documents/document-status';
import { useGetDocumentCardQuery } from '@/domains/documents/documents.service';
import { PdfThumbnail } from '@/domains/pdf/components/pdf-thumbnail/pdf-thumbnail';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { DocumentCard, MessageReference } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createDocumentReferenceCardStyles } from './document-reference-card.styles';

const THUMBNAIL_WIDTH = 44;

interface DocumentReferenceCardProps {
  reference: MessageReference;
  onLongPress?: () => void;
}

function formatCardSubtitle(card: DocumentCard | undefined): string {
  if (!card?.attachment) return i18n.t('documents.card.signatureRequest');
  const pages = i18n.t('documents.pageCount', { count: card.attachment.pageCount ?? 0 });
  if (!card.document) return pages;
  const { signers } = card.document;
  const signedCount = signers.filter((signer) => signer.status === 'signed').length;
  return `${pages} · ${i18n.t('documents.signedCount', { signedCount, signerCount: signers.length })}`;
}

/** A document's live status in a chat. A member who is not a party can open only the file. */
export function DocumentReferenceCard({ reference, onLongPress }: DocumentReferenceCardProps) {
  const styles = useThemedStyles(createDocumentReferenceCardStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData, error } = useGetDocumentCardQuery(reference.id);
  const isUnavailable = hasErrorCode(error, 'not_found');
  const card = isUnavailable ? undefined : currentData;
  const { document, attachment } = card ?? {};

  function openCard() {
    if (attachment && !document) navigation.push('PdfViewer', { attachmentId: attachment.id, title: reference.title });
    else navigation.push('DocumentDetail', { documentId: reference.id });
  }

  return (
    <View style={styles.card}>
      <Touchable onPress={openCard} onLongPress={onLongPress} style={styles.summary}>
        <View style={styles.heading}>
          {attachment ? (
            <PdfThumbnail attachment={attachment} width={THUMBNAIL_WIDTH} />
          ) : (
            <IconTile icon="document-text" tone="neutral" size={THUMBNAIL_WIDTH} />
          )}
          <View style={styles.text}>
            <AppText variant="title" numberOfLines={2}>
              {reference.title}
            </AppText>
            <AppText variant="secondary" color="mutedText" style={styles.subtitle}>
              {isUnavailable ? t('states.notFoundTitle') : formatCardSubtitle(card)}
            </AppText>
            {card && (
              <StatusLabel {...(document ? getDocumentStatusLabel(document) : getPlainStatusLabel(card.status))} />
            )}
          </View>
        </View>
        {document && <SigningProgress signers={document.signers} />}
      </Touchable>
      {document && isViewersTurn(document) && (
        <Button
          isCompact
          label={t('documents.review.title')}
          onPress={() => navigation.push('DocumentReview', { documentId: document.id })}
          style={styles.button}
        />
      )}
    </View>
  );
}
