import type { RouteTable } from '../route-params';

export type ProfileRouteParams = {
  NotificationSettings: undefined;
  Report: { targetType: 'message' | 'listing' | 'user'; targetId: string };
};

export const profileRoutes: Partial<RouteTable<ProfileRouteParams>> = {};
