import { AddSignerScreen } from '@/features/documents/screens/add-signer.screen';
import { DocumentDetailScreen } from '@/features/documents/screens/document-detail.screen';
import { DocumentReviewScreen } from '@/features/documents/screens/document-review.screen';
import { NewDocumentScreen } from '@/features/documents/screens/new-document.screen';
import { SigningConfirmationScreen } from '@/features/documents/screens/signing-confirmation.screen';
import type { LocalFile } from '@/infrastructure/device/files/files.types';

import type { RouteTable } from '../route-params';

export type DocumentRouteParams = {
  DocumentDetail: { documentId: string };
  /** Makes a draft from `attachmentId` or `file`, or else from a file that the user picks. */
  NewDocument:
    | { attachmentId?: string; file?: LocalFile; chatId?: string; signerUserId?: string; signerEmail?: string }
    | undefined;
  AddSigner: { documentId: string };
  DocumentReview: { documentId: string };
  SigningConfirmation: { documentId: string };
};

export const documentRoutes: RouteTable<DocumentRouteParams> = {
  DocumentDetail: { screen: DocumentDetailScreen, path: 'documents/:documentId' },
  NewDocument: { screen: NewDocumentScreen },
  AddSigner: { screen: AddSignerScreen },
  DocumentReview: { screen: DocumentReviewScreen },
  SigningConfirmation: { screen: SigningConfirmationScreen },
};
