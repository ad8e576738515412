import { groupBy } from '@/domain/group-by';
import type { Settings } from '@/domain/settings';
import type { Subscription } from '@/domain/subscription';
import type { DataChanges, UserData } from '@/domain/user-data';

import type { ProgressListener } from './repository';
import type { SqlConnection } from './sql-database';
import { deleteRows, splitIntoBatches, upsertRows } from './sql-statements';
import { StorageError } from './storage-error';
import {
  readSubscription,
  toPaymentRows,
  toPriceChangeRows,
  toSubscriptionRow,
  type PaymentRow,
  type PriceChangeRow,
  type SubscriptionRow,
} from './subscription-rows';

type CategoryRow = { id: string; name: string | null; color: string; built_in: number };
type SettingRow = { id: string; json_value: string };

async function readChildRows<Row extends { subscription_id: string }>(
  connection: SqlConnection,
  table: string,
): Promise<Map<string, Row[]>> {
  const rows = await connection.getAllAsync<Row>(
    `SELECT * FROM ${table} ORDER BY subscription_id, position`,
  );
  return groupBy(rows, (row) => row.subscription_id);
}

async function readSubscriptions(connection: SqlConnection): Promise<Subscription[]> {
  const rows = await connection.getAllAsync<SubscriptionRow>(
    'SELECT * FROM subscriptions ORDER BY rowid',
  );
  const priceChanges = await readChildRows<PriceChangeRow>(connection, 'price_changes');
  const payments = await readChildRows<PaymentRow>(connection, 'payments');
  return rows.map((row) => readSubscription(row, priceChanges.get(row.id), payments.get(row.id)));
}

export async function readUserData(connection: SqlConnection): Promise<UserData | null> {
  const subscriptions = await readSubscriptions(connection);
  const categoryRows = await connection.getAllAsync<CategoryRow>(
    'SELECT * FROM categories ORDER BY rowid',
  );
  const settingRows = await connection.getAllAsync<SettingRow>('SELECT * FROM settings');
  if (settingRows.length === 0) {
    if (subscriptions.length === 0) return null;
    throw new StorageError(
      'corrupt',
      `Found ${subscriptions.length} subscriptions and no settings.`,
    );
  }
  return {
    subscriptions,
    categories: categoryRows.map(({ built_in, ...row }) => ({ ...row, builtIn: built_in === 1 })),
    settings: Object.fromEntries(
      settingRows.map((row) => [row.id, JSON.parse(row.json_value)]),
    ) as Settings,
  };
}

async function writeSubscriptions(
  connection: SqlConnection,
  subscriptions: readonly Subscription[],
): Promise<void> {
  const ids = subscriptions.map(({ id }) => id);
  await upsertRows(connection, 'subscriptions', subscriptions.map(toSubscriptionRow));
  await deleteRows(connection, 'price_changes', 'subscription_id', ids);
  await upsertRows(connection, 'price_changes', subscriptions.flatMap(toPriceChangeRows));
  await deleteRows(connection, 'payments', 'subscription_id', ids);
  await upsertRows(connection, 'payments', subscriptions.flatMap(toPaymentRows));
}

/** Must run inside a transaction. */
export async function writeDataChanges(
  connection: SqlConnection,
  changes: DataChanges,
  onProgress?: ProgressListener,
): Promise<void> {
  if (changes.clearExisting) {
    await connection.execAsync('DELETE FROM subscriptions; DELETE FROM categories');
  }
  const categoryRows = (changes.savedCategories ?? []).map(
    ({ id, name, color, builtIn }): CategoryRow => ({ id, name, color, built_in: Number(builtIn) }),
  );
  await upsertRows(connection, 'categories', categoryRows);

  const batches = splitIntoBatches(changes.savedSubscriptions ?? []);
  for (const [batchIndex, batch] of batches.entries()) {
    await writeSubscriptions(connection, batch);
    onProgress?.((batchIndex + 1) / batches.length);
  }
  await deleteRows(connection, 'subscriptions', 'id', changes.deletedSubscriptionIds);
  await deleteRows(connection, 'categories', 'id', changes.deletedCategoryIds);

  const settingRows = Object.entries(changes.settings ?? {}).map(([id, value]): SettingRow => ({
    id,
    json_value: JSON.stringify(value),
  }));
  await upsertRows(connection, 'settings', settingRows);
}
