import type { ComponentType } from 'react';

import type { RouteParams } from './route-params';
import { chatRoutes } from './routes/chats.routes';
import { crmRoutes } from './routes/crm.routes';
import { documentRoutes } from './routes/documents.routes';
import { identifierRoutes } from './routes/identifiers.routes';
import { marketRoutes } from './routes/market.routes';
import { orderRoutes } from './routes/orders.routes';
import { pdfRoutes } from './routes/pdf.routes';
import { profileRoutes } from './routes/profile.routes';
import { searchRoutes } from './routes/search.routes';

const routeTable = {
  ...chatRoutes,
  ...searchRoutes,
  ...documentRoutes,
  ...pdfRoutes,
  ...identifierRoutes,
  ...marketRoutes,
  ...orderRoutes,
  ...crmRoutes,
  ...profileRoutes,
};

/** The screens that open on top of the tabs. */
export const SIGNED_IN_ROUTES = Object.entries(routeTable).map(([name, route]) => ({
  name: name as keyof RouteParams,
  screen: route.screen as ComponentType<object>,
  path: route.path,
}));
