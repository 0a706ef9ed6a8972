import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ChatRouteParams } from './routes/chats.routes';
import type { CrmRouteParams } from './routes/crm.routes';
import type { DocumentRouteParams } from './routes/documents.routes';
import type { IdentifierRouteParams } from './routes/identifiers.routes';
import type { MarketRouteParams } from './routes/market.routes';
import type { OrderRouteParams } from './routes/orders.routes';
import type { PdfRouteParams } from './routes/pdf.routes';
import type { ProfileRouteParams } from './routes/profile.routes';
import type { SearchRouteParams } from './routes/search.routes';

export type TabRouteParams = Record<'Chats' | 'Documents' | 'Market' | 'Crm' | 'Profile', undefined>;

type RootRouteParams = {
  SignIn: undefined;
  SignInCode: { email: string; challengeId: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
};

export type RouteParams = RootRouteParams &
  ChatRouteParams &
  SearchRouteParams &
  DocumentRouteParams &
  PdfRouteParams &
  IdentifierRouteParams &
  MarketRouteParams &
  OrderRouteParams &
  CrmRouteParams &
  ProfileRouteParams;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** The screen of each route, and its deep link path if it has one, such as "chats/:chatId". */
export type RouteTable<Params> = {
  [Name in keyof Params & keyof RouteParams]: { screen: ComponentType<ScreenProps<Name>>; path?: string };
};
