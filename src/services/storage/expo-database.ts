import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from './sql-database';

const DATABASE_NAME = 'foredue.db';

export const expoDatabase: SqlDatabase = {
  open: () => openDatabaseAsync(DATABASE_NAME),
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
