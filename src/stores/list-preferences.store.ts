import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { LIST_FILTERS, type ListFilter } from '@/domain/list/list-filter';
import { LIST_SORTS, type ListSort } from '@/domain/list/list-sort';

interface ListPreferences {
  filter: ListFilter;
  sort: ListSort;
}

interface ListPreferencesState extends ListPreferences {
  /** False until the stored values have been read, or reading them has failed. */
  isHydrated: boolean;
}

const DEFAULT_PREFERENCES: ListPreferences = { filter: 'all', sort: 'nextDate' };

const storedPreferencesSchema = z
  .object({ filter: z.enum(LIST_FILTERS), sort: z.enum(LIST_SORTS) })
  .catch(DEFAULT_PREFERENCES);

/** Importing this module starts the read, so it ends before the user can open the list. */
export const useListPreferences = create<ListPreferencesState>()(
  persist((): ListPreferencesState => ({ ...DEFAULT_PREFERENCES, isHydrated: false }), {
    name: 'list-preferences',
    storage: createJSONStorage(() => ({
      ...AsyncStorage,
      // A preference that a full disk rejects still applies until the app closes.
      setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
    })),
    partialize: ({ filter, sort }): ListPreferences => ({ filter, sort }),
    merge: (stored, current) => ({ ...current, ...storedPreferencesSchema.parse(stored) }),
    onRehydrateStorage: () => () => {
      useListPreferences.setState({ isHydrated: true });
    },
  }),
);

export function updateListPreferences(changedPreferences: Partial<ListPreferences>): void {
  useListPreferences.setState(changedPreferences);
}

export function resetListPreferences(): void {
  updateListPreferences(DEFAULT_PREFERENCES);
}
