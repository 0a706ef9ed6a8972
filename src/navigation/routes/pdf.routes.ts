import { PdfViewerScreen } from '@/features/documents/screens/pdf-viewer.screen';

import type { RouteTable } from '../route-params';

export type PdfRouteParams = {
  PdfViewer: { attachmentId: string; title: string };
  SignatureFieldEditor: { documentId: string };
  VerifyDocument: undefined;
};

export const pdfRoutes: Partial<RouteTable<PdfRouteParams>> = {
  PdfViewer: { screen: PdfViewerScreen },
};
