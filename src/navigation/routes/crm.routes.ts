import { AttachToDealScreen } from '@/features/crm/screens/attach-to-deal.screen';
import { ClientDetailScreen } from '@/features/crm/screens/client-detail.screen';
import { ClientEditorScreen } from '@/features/crm/screens/client-editor.screen';
import { ClientImportScreen } from '@/features/crm/screens/client-import.screen';
import { DealDetailScreen } from '@/features/crm/screens/deal-detail.screen';
import { DealEditorScreen } from '@/features/crm/screens/deal-editor.screen';
import { TaskEditorScreen } from '@/features/crm/screens/task-editor.screen';
import type { Deal, TaskClient, TaskDeal } from '@/infrastructure/api/generated/schema';

import type { RouteTable } from '../route-params';

/** The initial values of a new deal. `userId` stands for the client that is linked to that user. */
type NewDealParams = { clientId?: string; userId?: string } & Partial<
  Pick<Deal, 'title' | 'amountMinor' | 'currency' | 'stage'>
>;

export type CrmRouteParams = {
  /** With `userId`, opens the client that is linked to that user, and creates it if there is none. */
  ClientDetail: { clientId?: string; userId?: string };
  ClientEditor: { clientId: string } | undefined;
  ClientImport: undefined;
  DealDetail: { dealId: string };
  DealEditor: ({ dealId?: string } & NewDealParams) | undefined;
  AttachToDeal: { chatId: string } | { documentId: string };
  /** Without `taskId`, adds a task that is linked to `client` or `deal`. */
  TaskEditor: { taskId?: string; client?: TaskClient; deal?: TaskDeal } | undefined;
};

export const crmRoutes: RouteTable<CrmRouteParams> = {
  ClientDetail: { screen: ClientDetailScreen, path: 'clients/:clientId' },
  ClientEditor: { screen: ClientEditorScreen },
  ClientImport: { screen: ClientImportScreen },
  DealDetail: { screen: DealDetailScreen, path: 'deals/:dealId' },
  DealEditor: { screen: DealEditorScreen },
  AttachToDeal: { screen: AttachToDealScreen },
  TaskEditor: { screen: TaskEditorScreen, path: 'tasks/:taskId' },
};
