import { runInTransaction, type SqlConnection } from './sql-database';
import { StorageError } from './storage-error';

/** Entry `n` takes the schema from version `n` to `n + 1`. A released entry is never edited. */
const MIGRATIONS = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    color TEXT NOT NULL,
    built_in INTEGER NOT NULL
  );
  CREATE TABLE subscriptions (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
    service_id TEXT,
    status TEXT NOT NULL CHECK (status IN ('active', 'trial', 'canceled')),
    price_minor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    cycle TEXT NOT NULL,
    cycle_count INTEGER,
    next_renewal TEXT,
    anchor_day INTEGER NOT NULL,
    trial_end TEXT,
    reminder_offsets TEXT NOT NULL,
    reminder_time TEXT NOT NULL,
    notes TEXT NOT NULL,
    cancel_method TEXT NOT NULL,
    cancel_info TEXT NOT NULL,
    cancel_deadline TEXT,
    deadline_anchor_day INTEGER,
    notice_unit TEXT,
    notice_count INTEGER,
    payment_method TEXT NOT NULL,
    share_count INTEGER NOT NULL,
    canceled_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK (next_renewal IS NOT NULL OR trial_end IS NOT NULL)
  );
  CREATE INDEX subscriptions_by_category ON subscriptions (category_id);
  CREATE TABLE price_changes (
    subscription_id TEXT NOT NULL REFERENCES subscriptions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    price_minor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    cycle TEXT NOT NULL,
    cycle_count INTEGER,
    effective_from TEXT NOT NULL,
    recorded_at TEXT NOT NULL,
    PRIMARY KEY (subscription_id, position)
  ) WITHOUT ROWID;
  CREATE TABLE payments (
    subscription_id TEXT NOT NULL REFERENCES subscriptions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    billing_date TEXT NOT NULL,
    amount_minor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    PRIMARY KEY (subscription_id, position)
  ) WITHOUT ROWID;
  CREATE TABLE scheduled_reminders (
    id TEXT PRIMARY KEY NOT NULL,
    subscription_id TEXT NOT NULL REFERENCES subscriptions (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    fire_at TEXT NOT NULL
  );
  CREATE INDEX scheduled_reminders_by_subscription ON scheduled_reminders (subscription_id);
  CREATE TABLE settings (
    id TEXT PRIMARY KEY NOT NULL,
    json_value TEXT NOT NULL
  );`,
];

export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new StorageError(
      'newerVersion',
      `Schema version ${storedVersion} is above the supported version ${MIGRATIONS.length}.`,
    );
  }
  if (storedVersion === MIGRATIONS.length) return;
  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
