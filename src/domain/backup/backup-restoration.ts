import { getCategoryNameKey, type Category } from '@/domain/category';
import type { Settings } from '@/domain/settings';
import type { Subscription } from '@/domain/subscription';
import type { DataChanges, UserData } from '@/domain/user-data';

import type { Backup } from './backup';

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  /** Records of the backup whose copy on the phone is as recent or more recent. */
  skippedCount: number;
}

interface CategoryMatches {
  addedCategories: Category[];
  /** For the backup's categories that exist on the phone under another id. */
  storedIdsByBackupId: Map<string, string>;
}

/** The displayed name, which for a built-in category depends on the language. */
type CategoryNameGetter = (category: Category) => string;

/** The data that a replacing restore leaves. The backup itself is then the last backup. */
export function createRestoredData(backup: Backup, storedSettings: Settings): UserData {
  return {
    subscriptions: backup.subscriptions,
    categories: backup.categories,
    settings: { ...storedSettings, ...backup.settings, lastBackupAt: backup.createdAt },
  };
}

/** False when a replacing restore would delete nothing that the user created. */
export function hasUserContent({ subscriptions, categories }: Omit<UserData, 'settings'>): boolean {
  return subscriptions.length > 0 || categories.some(({ name }) => name !== null);
}

function compareSubscriptions(
  backup: Backup,
  stored: readonly Subscription[],
): { added: Subscription[]; updated: Subscription[] } {
  const storedById = new Map(stored.map((subscription) => [subscription.id, subscription]));
  const added: Subscription[] = [];
  const updated: Subscription[] = [];
  for (const subscription of backup.subscriptions) {
    const storedCopy = storedById.get(subscription.id);
    if (!storedCopy) added.push(subscription);
    else if (subscription.updatedAt > storedCopy.updatedAt) updated.push(subscription);
  }
  return { added, updated };
}

export function countMergeEffects(backup: Backup, stored: readonly Subscription[]): MergeCounts {
  const { added, updated } = compareSubscriptions(backup, stored);
  return {
    addedCount: added.length,
    updatedCount: updated.length,
    skippedCount: backup.subscriptions.length - added.length - updated.length,
  };
}

function matchCategories(
  backupCategories: readonly Category[],
  storedCategories: readonly Category[],
  getCategoryName: CategoryNameGetter,
): CategoryMatches {
  const getNameKey = (category: Category): string => getCategoryNameKey(getCategoryName(category));
  const storedIds = new Set(storedCategories.map(({ id }) => id));
  const idsByNameKey = new Map(storedCategories.map((item) => [getNameKey(item), item.id]));
  const matches: CategoryMatches = { addedCategories: [], storedIdsByBackupId: new Map() };
  for (const category of backupCategories.filter(({ id }) => !storedIds.has(id))) {
    const matchingId = idsByNameKey.get(getNameKey(category));
    if (matchingId) {
      matches.storedIdsByBackupId.set(category.id, matchingId);
    } else {
      matches.addedCategories.push(category);
      idsByNameKey.set(getNameKey(category), category.id);
    }
  }
  return matches;
}

/** Deletes nothing and keeps the phone's settings. Merging the same backup again saves nothing. */
export function createMergeChanges(
  backup: Backup,
  stored: UserData,
  getCategoryName: CategoryNameGetter,
): DataChanges {
  const { added, updated } = compareSubscriptions(backup, stored.subscriptions);
  const subscriptions = [...added, ...updated];
  const usedCategoryIds = new Set(subscriptions.map(({ categoryId }) => categoryId));
  const { addedCategories, storedIdsByBackupId } = matchCategories(
    // A built-in category that the user deleted returns only for a record that needs it.
    backup.categories.filter(({ id, builtIn }) => !builtIn || usedCategoryIds.has(id)),
    stored.categories,
    getCategoryName,
  );
  return {
    savedCategories: addedCategories,
    savedSubscriptions: subscriptions.map((subscription) => {
      const categoryId =
        subscription.categoryId && storedIdsByBackupId.get(subscription.categoryId);
      return categoryId ? { ...subscription, categoryId } : subscription;
    }),
  };
}
