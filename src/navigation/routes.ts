import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CurrencyCode } from '@/domain/currency';
import type { IsoDate } from '@/domain/iso-date';

export type TabParamList = {
  Dashboard: undefined;
  Subscriptions: undefined;
  Spending: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Adds a record when `subscriptionId` is absent. */
  SubscriptionForm: { subscriptionId: string } | undefined;
  Detail: { subscriptionId: string; showsCancelSheet?: boolean };
  Payments: { subscriptionId: string };
  Calendar: undefined;
  MonthCharges: { monthStart: IsoDate; currency: CurrencyCode };
  Insight: { kind: 'priceRises' | 'savings'; currency: CurrencyCode };
  Budget: { currency: CurrencyCode };
  Notifications: undefined;
  UpcomingReminders: undefined;
  DefaultOffsets: undefined;
  Categories: undefined;
  /** Adds a category when `categoryId` is absent. */
  CategoryForm: { categoryId: string } | undefined;
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
  Privacy: undefined;
  Erase: undefined;
};

// Types `useNavigation()` and route props in the lower layers, which cannot import this file.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Tabs: StackParamList['Tabs'];
    }
  }
}
