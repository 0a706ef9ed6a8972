import type { RouteTable } from '../route-params';

export type CrmRouteParams = {
  /** With `userId`, opens the client that is linked to that user, and creates it if there is none. */
  ClientDetail: { clientId: string } | { userId: string };
  DealEditor:
    { dealId?: string; clientId?: string; title?: string; amountMinor?: number; currency?: string } | undefined;
  AttachToDeal: { chatId: string } | { documentId: string };
};

export const crmRoutes: Partial<RouteTable<CrmRouteParams>> = {};
