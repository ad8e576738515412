import { createBuiltInCategories, type Category } from './category';
import { createDefaultSettings, type Settings } from './settings';
import type { Subscription } from './subscription';

/** Everything that the user entered. */
export interface UserData {
  subscriptions: readonly Subscription[];
  categories: readonly Category[];
  settings: Settings;
}

/** One atomic write. A saved entity replaces the stored one with the same id. */
export interface DataChanges {
  /** Deletes every subscription and category before the other changes apply. */
  clearExisting?: boolean;
  savedSubscriptions?: readonly Subscription[];
  deletedSubscriptionIds?: readonly string[];
  savedCategories?: readonly Category[];
  /** Their subscriptions become uncategorized. */
  deletedCategoryIds?: readonly string[];
  settings?: Settings;
}

export function createInitialData(regionCurrency: string | null): UserData {
  return {
    subscriptions: [],
    categories: createBuiltInCategories(),
    settings: createDefaultSettings(regionCurrency),
  };
}

/** The changes that replace whatever is stored with `data`. */
export function createReplacementChanges(data: UserData): DataChanges {
  return {
    clearExisting: true,
    savedSubscriptions: data.subscriptions,
    savedCategories: data.categories,
    settings: data.settings,
  };
}

function mergeById<Entity extends { id: string }>(
  entities: readonly Entity[],
  savedEntities: readonly Entity[] = [],
  deletedIds: readonly string[] = [],
): readonly Entity[] {
  if (savedEntities.length === 0 && deletedIds.length === 0) return entities;
  const entitiesById = new Map(entities.map((entity) => [entity.id, entity]));
  for (const entity of savedEntities) entitiesById.set(entity.id, entity);
  for (const id of deletedIds) entitiesById.delete(id);
  return [...entitiesById.values()];
}

function unlinkCategories(
  subscriptions: readonly Subscription[],
  categoryIds: readonly string[] = [],
): readonly Subscription[] {
  if (categoryIds.length === 0) return subscriptions;
  return subscriptions.map((subscription) =>
    subscription.categoryId !== null && categoryIds.includes(subscription.categoryId)
      ? { ...subscription, categoryId: null }
      : subscription,
  );
}

/** Entities and collections that `changes` leaves alone keep their identity. */
export function applyDataChanges(data: UserData, changes: DataChanges): UserData {
  const subscriptions = mergeById(
    changes.clearExisting ? [] : data.subscriptions,
    changes.savedSubscriptions,
    changes.deletedSubscriptionIds,
  );
  return {
    subscriptions: unlinkCategories(subscriptions, changes.deletedCategoryIds),
    categories: mergeById(
      changes.clearExisting ? [] : data.categories,
      changes.savedCategories,
      changes.deletedCategoryIds,
    ),
    settings: changes.settings ?? data.settings,
  };
}
