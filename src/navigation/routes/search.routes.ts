import { MessageSearchScreen } from '@/features/search/screens/message-search.screen';

import type { RouteTable } from '../route-params';

export type SearchRouteParams = {
  MessageSearch: undefined;
};

export const searchRoutes: RouteTable<SearchRouteParams> = {
  MessageSearch: { screen: MessageSearchScreen },
};
