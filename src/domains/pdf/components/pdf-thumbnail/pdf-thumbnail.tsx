import { StyleSheet, View } from 'react-native';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import type { Attachment } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createPdfThumbnailStyles } from './pdf-thumbnail.styles';

const PLACEHOLDER_LINE_WIDTHS = ['45%', '100%', '90%', '100%', '80%', '95%'] as const;

interface PdfThumbnailProps {
  attachment: Pick<Attachment, 'id'>;
  width: number;
}

/** The first page of a PDF. Until the image arrives, and if it never does, a drawn page shows through. */
export function PdfThumbnail({ attachment, width }: PdfThumbnailProps) {
  const styles = useThemedStyles(createPdfThumbnailStyles);

  return (
    <View aria-hidden style={[styles.page, { width }]}>
      <View style={styles.lines}>
        {PLACEHOLDER_LINE_WIDTHS.map((lineWidth, index) => (
          <View key={index} style={[styles.line, { width: lineWidth }]} />
        ))}
      </View>
      <AuthorizedImage
        path={getAttachmentThumbnailPath(attachment.id)}
        contentFit="cover"
        contentPosition="top left"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
