import { AddEmailScreen } from '@/features/contacts/screens/add-email.screen';
import { AddPhoneScreen } from '@/features/contacts/screens/add-phone.screen';
import { AuthorizeEmailChangeScreen } from '@/features/contacts/screens/authorize-email-change.screen';
import { DevicesScreen } from '@/features/contacts/screens/devices.screen';
import { IdentifiersScreen } from '@/features/contacts/screens/identifiers.screen';
import { VerifyIdentifierScreen } from '@/features/contacts/screens/verify-identifier.screen';
import type { Identifier } from '@/infrastructure/api/generated/schema';

import type { RouteTable } from '../route-params';

export type EmailChange =
  | { action: 'add'; email: string; isDiscoverable: boolean }
  | { action: 'remove' | 'make_primary'; email: string; identifierId: string };

export type IdentifierRouteParams = {
  Identifiers: undefined;
  AddEmail: undefined;
  AddPhone: undefined;
  /** Opens only above Identifiers, whose list names the primary address. */
  AuthorizeEmailChange: EmailChange;
  VerifyIdentifier: { identifier: Identifier };
  Devices: undefined;
};

export const identifierRoutes: RouteTable<IdentifierRouteParams> = {
  Identifiers: { screen: IdentifiersScreen, path: 'identifiers' },
  AddEmail: { screen: AddEmailScreen },
  AddPhone: { screen: AddPhoneScreen },
  AuthorizeEmailChange: { screen: AuthorizeEmailChangeScreen },
  VerifyIdentifier: { screen: VerifyIdentifierScreen },
  Devices: { screen: DevicesScreen, path: 'devices' },
};
