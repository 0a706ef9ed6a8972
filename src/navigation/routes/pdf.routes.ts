import { PdfViewerScreen } from '@/features/documents/screens/pdf-viewer.screen';
import { SignatureFieldEditorScreen } from '@/features/documents/screens/signature-field-editor.screen';
import { VerifyDocumentScreen } from '@/features/documents/screens/verify-document.screen';

import type { RouteTable } from '../route-params';

export type PdfRouteParams = {
  /** With `documentId`, shows that document's fields and signatures over the pages. */
  PdfViewer: { attachmentId: string; title: string; documentId?: string };
  SignatureFieldEditor: { documentId: string };
  VerifyDocument: undefined;
};

export const pdfRoutes: RouteTable<PdfRouteParams> = {
  PdfViewer: { screen: PdfViewerScreen },
  SignatureFieldEditor: { screen: SignatureFieldEditorScreen },
  VerifyDocument: { screen: VerifyDocumentScreen, path: 'verify' },
};
