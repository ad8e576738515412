import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Category } from '@/domain/category';
import type { Subscription } from '@/domain/subscription';
import type { Services } from '@/services/services';

import type { DataState, DataStore } from './data.store';
import type { ReminderState, ReminderStore } from './reminder.store';

export interface AppContextValue {
  services: Services;
  dataStore: DataStore;
  reminderStore: ReminderStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

/** For event handlers that read the latest state. Rendering uses the selector hooks below. */
export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext requires an AppContext provider above it.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** `selector` must return a stable value: derive arrays and objects in the component. */
export function useData<Selected>(selector: (state: DataState) => Selected): Selected {
  return useStore(useAppContext().dataStore, selector);
}

export function useReminders<Selected>(selector: (state: ReminderState) => Selected): Selected {
  return useStore(useAppContext().reminderStore, selector);
}

export function useSubscription(subscriptionId: string | undefined): Subscription | undefined {
  return useData((state) => state.subscriptions.find(({ id }) => id === subscriptionId));
}

export function useCategory(categoryId: string | null): Category | null {
  return useData((state) => state.categories.find(({ id }) => id === categoryId) ?? null);
}
