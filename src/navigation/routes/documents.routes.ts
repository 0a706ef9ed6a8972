import type { RouteTable } from '../route-params';

export type DocumentRouteParams = {
  DocumentDetail: { documentId: string };
  /** Makes a draft from `attachmentId`, or else from a file that the user picks. */
  NewDocument: { attachmentId?: string; chatId?: string; signerUserId?: string; signerEmail?: string } | undefined;
};

export const documentRoutes: Partial<RouteTable<DocumentRouteParams>> = {};
