import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupScreen } from '@/screens/backup/backup-screen';
import { BudgetScreen } from '@/screens/budget/budget-screen';
import { CalendarScreen } from '@/screens/calendar/calendar-screen';
import { CategoriesScreen } from '@/screens/categories/categories-screen';
import { CategoryFormScreen } from '@/screens/category-form/category-form-screen';
import { DefaultOffsetsScreen } from '@/screens/default-offsets/default-offsets-screen';
import { DetailScreen } from '@/screens/detail/detail-screen';
import { EraseScreen } from '@/screens/erase/erase-screen';
import { ImportScreen } from '@/screens/import/import-screen';
import { InsightScreen } from '@/screens/insight/insight-screen';
import { MonthChargesScreen } from '@/screens/month-charges/month-charges-screen';
import { NotificationsScreen } from '@/screens/notifications/notifications-screen';
import { PaymentsScreen } from '@/screens/payments/payments-screen';
import { PrivacyScreen } from '@/screens/privacy/privacy-screen';
import { RestoreScreen } from '@/screens/restore/restore-screen';
import { SubscriptionFormScreen } from '@/screens/subscription-form/subscription-form-screen';
import { UpcomingRemindersScreen } from '@/screens/upcoming-reminders/upcoming-reminders-screen';

import { MainTabs } from './main-tabs';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen
        name="SubscriptionForm"
        component={SubscriptionFormScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Detail" component={DetailScreen} />
      <Stack.Screen name="Payments" component={PaymentsScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="MonthCharges" component={MonthChargesScreen} />
      <Stack.Screen name="Insight" component={InsightScreen} />
      <Stack.Screen name="Budget" component={BudgetScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="UpcomingReminders" component={UpcomingRemindersScreen} />
      <Stack.Screen name="DefaultOffsets" component={DefaultOffsetsScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Erase" component={EraseScreen} />
    </Stack.Navigator>
  );
}
