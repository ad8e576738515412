export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the repository uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

export interface SqlDatabase {
  open(): Promise<SqlConnection>;
  /** Deletes the file. Its connection must be closed. */
  delete(): Promise<void>;
}

/**
 * Callers serialize their access to `connection`. expo-sqlite's own helpers do not fit: one lets
 * unrelated queries join, and the other opens a second connection without foreign keys.
 */
export async function runInTransaction(
  connection: SqlConnection,
  write: () => Promise<void>,
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await write();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and a second ROLLBACK would mask `error`.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
