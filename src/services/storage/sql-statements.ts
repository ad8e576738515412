import type { SqlConnection, SqlValue } from './sql-database';

// Table and column names come from this directory's code. Every value is a bound parameter.

type Row = Record<string, SqlValue>;

/** With 26 columns a statement stays well under SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 200;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

function createPlaceholders(valueCount: number): string {
  return `(${Array(valueCount).fill('?').join(', ')})`;
}

/** expo-sqlite ends a string at U+0000, which would drop the text after it. */
function replaceNullCharacters(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;
}

/**
 * Inserts `rows`, which share one key order, and updates those whose primary key exists.
 * `INSERT OR REPLACE` would delete their child rows.
 */
export async function upsertRows(
  connection: SqlConnection,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  for (const batch of splitIntoBatches(rows)) {
    const tuples = Array(batch.length).fill(createPlaceholders(columns.length)).join(', ');
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => Object.values(row).map(replaceNullCharacters)),
    );
  }
}

export async function deleteRows(
  connection: SqlConnection,
  table: string,
  column: string,
  values: readonly string[] = [],
): Promise<void> {
  for (const batch of splitIntoBatches(values)) {
    await connection.runAsync(
      `DELETE FROM ${table} WHERE ${column} IN ${createPlaceholders(batch.length)}`,
      batch,
    );
  }
}
