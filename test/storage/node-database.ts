import { Database } from 'node-sqlite3-wasm';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SqlConnection, SqlDatabase, SqlValue } from '@/services/storage/sql-database';

/** A real SQLite file in a temporary directory, behind expo-sqlite's method names. */
export class NodeDatabase implements SqlDatabase {
  /** Runs before each statement. It may count statements, or throw to inject a failure. */
  onStatement: (source: string) => void = () => undefined;
  private readonly directory = mkdtempSync(join(tmpdir(), 'foredue-'));
  readonly path = join(this.directory, 'foredue.db');
  private driver: Database | null = null;

  /** Closes the earlier connection first, as a restart of the app does. */
  async open(): Promise<SqlConnection> {
    this.close();
    const driver = new Database(this.path);
    this.driver = driver;
    // This driver enables foreign keys by default, and expo-sqlite does not.
    driver.exec('PRAGMA foreign_keys = OFF');
    const runStatement = async <Result>(source: string, run: () => Result): Promise<Result> => {
      this.onStatement(source);
      return run();
    };
    return {
      execAsync: (source) => runStatement(source, () => driver.exec(source)),
      runAsync: (source, parameters: SqlValue[]) =>
        runStatement(source, () => driver.run(source, parameters)),
      getAllAsync: <Row>(source: string) => runStatement(source, () => driver.all(source) as Row[]),
      isInTransactionAsync: async () => driver.inTransaction,
      closeAsync: async () => this.close(),
    };
  }

  async delete(): Promise<void> {
    rmSync(this.path);
  }

  async countStatements(task: () => Promise<unknown>): Promise<number> {
    let statementCount = 0;
    this.onStatement = () => {
      statementCount += 1;
    };
    await task();
    return statementCount;
  }

  /** Makes one statement throw. `statementIndex` is 0 for the next statement. */
  failStatement(statementIndex: number): void {
    let statementCount = 0;
    this.onStatement = () => {
      statementCount += 1;
      if (statementCount === statementIndex + 1) throw new Error('Injected statement failure.');
    };
  }

  /** Runs `source` on the open connection, bypassing the repository. */
  execute(source: string): void {
    if (!this.driver) throw new Error(`Database ${this.path} is not open.`);
    this.driver.exec(source);
  }

  close(): void {
    this.driver?.close();
    this.driver = null;
  }

  dispose(): void {
    this.close();
    rmSync(this.directory, { recursive: true });
  }
}
