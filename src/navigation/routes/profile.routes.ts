import { AppearanceScreen } from '@/features/profile/screens/appearance.screen';
import { BlockedUsersScreen } from '@/features/profile/screens/blocked-users.screen';
import { DataExportScreen } from '@/features/profile/screens/data-export.screen';
import { DeleteAccountCodeScreen } from '@/features/profile/screens/delete-account-code.screen';
import { DeleteAccountScreen } from '@/features/profile/screens/delete-account.screen';
import { EditProfileScreen } from '@/features/profile/screens/edit-profile.screen';
import { NotificationSettingsScreen } from '@/features/profile/screens/notification-settings.screen';
import { PrivacyScreen } from '@/features/profile/screens/privacy.screen';
import { ReportScreen } from '@/features/profile/screens/report.screen';
import type { CreateReportRequest } from '@/infrastructure/api/generated/schema';

import type { RouteTable } from '../route-params';

export type ProfileRouteParams = {
  EditProfile: undefined;
  NotificationSettings: undefined;
  Appearance: undefined;
  Privacy: undefined;
  BlockedUsers: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  DeleteAccountCode: { erasesMessages: boolean };
  Report: Pick<CreateReportRequest, 'targetType' | 'targetId'>;
};

export const profileRoutes: RouteTable<ProfileRouteParams> = {
  EditProfile: { screen: EditProfileScreen },
  NotificationSettings: { screen: NotificationSettingsScreen, path: 'settings/notifications' },
  Appearance: { screen: AppearanceScreen },
  Privacy: { screen: PrivacyScreen },
  BlockedUsers: { screen: BlockedUsersScreen },
  DataExport: { screen: DataExportScreen, path: 'settings/export' },
  DeleteAccount: { screen: DeleteAccountScreen },
  DeleteAccountCode: { screen: DeleteAccountCodeScreen },
  Report: { screen: ReportScreen },
};
