import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button/button';
import { IconButton } from '@/components/icon-button/icon-button';
import type { PdfPreview } from '@/infrastructure/api/generated/schema';
import { useAppServices } from '@/infrastructure/app-services';
import type { WebViewHandle } from '@/infrastructure/device/web-view/web-view.types';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createPdfViewerStyles } from './pdf-viewer.styles';
import type { PageOverlay, ViewerCommand, ViewerEvent } from './pdf-viewer.types';
import { createViewerHtml } from './viewer-html';

const ZOOMED_SCALE = 2;

export interface PdfPagesProps {
  preview: PdfPreview;
  title: string;
  overlays?: PageOverlay[];
  /** Runs whenever a page image appears. */
  onRendered?: () => void;
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onRetry: () => void;
}

function encodeCommand(command: ViewerCommand): string {
  return JSON.stringify(command);
}

export function PdfPages({ preview, title, overlays = [], onRendered, onPageChange, onRetry }: PdfPagesProps) {
  const styles = useThemedStyles(createPdfViewerStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { apiUrl, device } = useAppServices();
  const webViewRef = useRef<WebViewHandle>(null);
  // The WebView's page loses its state whenever it loads again.
  const [loadCount, setLoadCount] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const pageCount = preview.pageSizes.length;

  const updateCommand = encodeCommand({
    type: 'update',
    pagesUrl: `${apiUrl}${preview.pagesPath}`,
    pages: preview.pageSizes.map((size, index) => ({
      ...size,
      label: t('pdf.viewer.pagePosition', { pageNumber: index + 1, pageCount }),
    })),
    overlays,
    zoom: isZoomed ? ZOOMED_SCALE : 1,
    backgroundColor: colors.groupedBackground,
    retryLabel: t('pdf.viewer.retryPage'),
  });

  useEffect(() => {
    if (loadCount > 0) webViewRef.current?.postMessage(updateCommand);
  }, [loadCount, updateCommand]);

  function handleMessage(data: string) {
    const event = JSON.parse(data) as ViewerEvent;
    if (event.type === 'ready') setLoadCount((count) => count + 1);
    if (event.type === 'rendered') onRendered?.();
    if (event.type === 'pageChanged') onPageChange?.(event.pageNumber, pageCount);
    if (event.type === 'retry') onRetry();
  }

  return (
    <View style={styles.container}>
      <device.WebView ref={webViewRef} html={createViewerHtml(apiUrl)} title={title} onMessage={handleMessage} />
      <View style={styles.controls}>
        {loadCount > 0 && overlays.some((overlay) => overlay.variant === 'own') && (
          <Button
            isCompact
            variant="secondary"
            icon="locate-outline"
            label={t('pdf.viewer.showOwnField')}
            onPress={() => webViewRef.current?.postMessage(encodeCommand({ type: 'showOwnField' }))}
            style={styles.fieldButton}
          />
        )}
        <IconButton
          variant="tinted"
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(isZoomed ? 'pdf.viewer.zoomOut' : 'pdf.viewer.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </View>
  );
}
