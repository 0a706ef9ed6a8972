import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatBadgeCount } from '@/components/count-badge/count-badge';
import { Icon } from '@/components/icon/icon';
import { useGetUnreadCountQuery } from '@/domains/chats/chats.service';
import { useDocumentsBadgeCount } from '@/domains/documents/documents.service';
import { useCurrenciesQuery } from '@/domains/money/currencies.service';
import { useOrdersBadgeCount } from '@/domains/orders/use-orders-badge-count.hook';
import { useLocaleSync } from '@/domains/users/use-locale-sync.hook';
import { ChatListScreen } from '@/features/chats/screens/chat-list.screen';
import { CrmScreen } from '@/features/crm/screens/crm.screen';
import { DocumentListScreen } from '@/features/documents/screens/document-list.screen';
import { MarketScreen } from '@/features/market/screens/market.screen';
import { ProfileScreen } from '@/features/profile/screens/profile.screen';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import type { TabRouteParams } from './route-params';
import { createTabNavigatorStyles } from './tab-navigator.styles';

const Tab = createBottomTabNavigator<TabRouteParams>();
const TAB_BAR_HEIGHT = 56;

type TabIconName = 'chatbubbles' | 'document-text' | 'storefront' | 'briefcase' | 'person-circle';

function createTabOptions(title: string, icon: TabIconName, badgeCount = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: badgeCount > 0 ? `${title}, ${badgeCount}` : title,
    tabBarBadge: badgeCount > 0 ? formatBadgeCount(badgeCount) : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={25} color={focused ? 'primary' : 'mutedText'} />
    ),
  };
}

export function TabNavigator() {
  const styles = useThemedStyles(createTabNavigatorStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount;
  const documentCount = useDocumentsBadgeCount();
  const orderCount = useOrdersBadgeCount();
  useLocaleSync();
  // Amounts cannot be shown or typed offline until the currency table is on the phone.
  useCurrenciesQuery();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarLabelPosition: 'below-icon',
        // Five scaled labels would overlap.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Chats"
        component={ChatListScreen}
        options={createTabOptions(t('tabs.chats'), 'chatbubbles', unreadCount)}
      />
      <Tab.Screen
        name="Documents"
        component={DocumentListScreen}
        options={createTabOptions(t('tabs.documents'), 'document-text', documentCount)}
      />
      <Tab.Screen
        name="Market"
        component={MarketScreen}
        options={createTabOptions(t('tabs.market'), 'storefront', orderCount)}
      />
      <Tab.Screen name="Crm" component={CrmScreen} options={createTabOptions(t('tabs.crm'), 'briefcase')} />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('tabs.profile'), 'person-circle')}
      />
    </Tab.Navigator>
  );
}
