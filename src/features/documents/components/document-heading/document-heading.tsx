import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { StatusLabel } from '@/components/status-label/status-label';
import { Touchable } from '@/components/touchable/touchable';
import { formatSender, getDocumentStatusLabel } from '@/domains/documents/document-status';
import { PdfThumbnail } from '@/domains/pdf/components/pdf-thumbnail/pdf-thumbnail';
import type { DocumentDetail } from '@/infrastructure/api/generated/schema';
import { formatFileSize } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createDocumentHeadingStyles } from './document-heading.styles';

/** The thumbnail, facts and status of a document. A press opens its pages. */
export function DocumentHeading({ document, title }: { document: DocumentDetail; title: string }) {
  const styles = useThemedStyles(createDocumentHeadingStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const attachment = document.sealedFile ?? document.attachment;
  const facts = [
    document.status !== 'draft' && formatSender(document),
    t('documents.pageCount', { count: attachment.pageCount ?? 0 }),
    formatFileSize(attachment.sizeBytes),
  ];

  function openPages() {
    if (document.status === 'pending') return navigation.navigate('DocumentReview', { documentId: document.id });
    // A sealed file has the signatures on its pages, so it needs no overlays from the document.
    const documentId = document.sealedFile ? undefined : document.id;
    navigation.navigate('PdfViewer', { attachmentId: attachment.id, title: document.title, documentId });
  }

  return (
    <Touchable onPress={openPages} style={styles.heading}>
      <PdfThumbnail attachment={attachment} width={76} />
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="secondary" color="mutedText">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <StatusLabel {...getDocumentStatusLabel(document)} />
        <AppText variant="secondary" weight="semibold" color="primary" style={styles.link}>
          {t('documents.detail.read')}
        </AppText>
      </View>
    </Touchable>
  );
}
