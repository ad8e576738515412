import type { ScheduledReminder } from '@/domain/scheduled-reminder';
import { createSerialQueue } from '@/services/serial-queue';

import { migrateSchema } from './migrations';
import type { Repository } from './repository';
import { runInTransaction, type SqlConnection, type SqlDatabase } from './sql-database';
import { StorageError } from './storage-error';
import { readUserData, writeDataChanges } from './user-data-queries';

/** expo-sqlite gives every failure the same code, so the cause is read from SQLite's message. */
function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const message = error instanceof Error ? error.message : String(error);
  if (message.includes('database or disk is full')) {
    return new StorageError('full', message, { cause: error });
  }
  // A SyntaxError comes from a JSON column.
  const isCorrupt =
    error instanceof SyntaxError || /file is not a database|disk image is malformed/.test(message);
  return new StorageError(isCorrupt ? 'corrupt' : 'failed', message, { cause: error });
}

async function openConnection(database: SqlDatabase): Promise<SqlConnection> {
  const connection = await database.open();
  try {
    // secure_delete overwrites deleted rows, so that erased text does not stay in the file.
    // cache_size is 16 MB, since 5,000 records overflow the default 2 MB and double a restore's I/O.
    await connection.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -16000',
    );
    await migrateSchema(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function replaceScheduledReminders(
  connection: SqlConnection,
  reminders: readonly ScheduledReminder[],
): Promise<void> {
  await connection.execAsync('DELETE FROM scheduled_reminders');
  await connection.runAsync(
    `INSERT INTO scheduled_reminders (id, subscription_id, kind, fire_at)
     SELECT value ->> 'id', value ->> 'subscriptionId', value ->> 'kind', value ->> 'fireAt'
     FROM json_each(?) WHERE value ->> 'subscriptionId' IN (SELECT id FROM subscriptions)`,
    [JSON.stringify(reminders)],
  );
}

export function createSqliteRepository(database: SqlDatabase): Repository {
  const enqueue = createSerialQueue();
  let activeConnection: SqlConnection | null = null;

  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(task).catch((error: unknown) => Promise.reject(toStorageError(error)));
  }

  function runQuery<Result>(
    query: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return runExclusively(async () => {
      activeConnection ??= await openConnection(database);
      return query(activeConnection);
    });
  }

  function runWrite(write: (connection: SqlConnection) => Promise<void>): Promise<void> {
    return runQuery((connection) => runInTransaction(connection, () => write(connection)));
  }

  return {
    load: () => runQuery(readUserData),
    applyChanges: (changes, onProgress) =>
      runWrite((connection) => writeDataChanges(connection, changes, onProgress)),
    loadScheduledReminders: () =>
      runQuery((connection) =>
        connection.getAllAsync<ScheduledReminder>(
          `SELECT id, subscription_id AS subscriptionId, kind, fire_at AS fireAt
           FROM scheduled_reminders ORDER BY rowid`,
        ),
      ),
    saveScheduledReminders: (reminders) =>
      runWrite((connection) => replaceScheduledReminders(connection, reminders)),
    destroy: () =>
      runExclusively(async () => {
        await activeConnection?.closeAsync();
        activeConnection = null;
        await database.delete();
      }),
  };
}
