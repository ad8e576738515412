import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DashboardScreen } from '@/screens/dashboard/dashboard-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { SpendingScreen } from '@/screens/spending/spending-screen';
import { SubscriptionsScreen } from '@/screens/subscriptions/subscriptions-screen';
import { Icon } from '@/shared/ui/icon';
import { TabBar } from '@/widgets/tab-bar/tab-bar';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  iconName: 'home' | 'albums' | 'stats-chart' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? iconName : `${iconName}-outline`}
        size={size}
        tone={focused ? 'accent' : 'muted'}
      />
    ),
  };
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation('startup');
  const navigation = useNavigation();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <TabBar {...tabBarProps} onAddPress={() => navigation.navigate('SubscriptionForm')} />
      )}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(t('tabs.dashboard'), 'home')}
      />
      <Tab.Screen
        name="Subscriptions"
        component={SubscriptionsScreen}
        options={createTabOptions(t('tabs.subscriptions'), 'albums')}
      />
      <Tab.Screen
        name="Spending"
        component={SpendingScreen}
        options={createTabOptions(t('tabs.spending'), 'stats-chart')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
