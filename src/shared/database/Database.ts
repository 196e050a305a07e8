import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { Emitter } from '@/shared/domain/Emitter';
import type { SqliteConnection, SqliteValue } from '@/shared/platform/sqlite';

/** What repositories query: database.reader, or the argument of runTransaction. */
export type Queryable = SqliteRemoteDatabase;

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/i;

function createQueryable(execute: SqliteConnection['execute']): Queryable {
  return drizzle(
    async (statement, parameters: SqliteValue[], method) => {
      const rows = await execute(statement, parameters);
      // For get(), sqlite-proxy expects the single row, or undefined.
      return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
    },
    // drizzle reads the casing option only from its third parameter.
    undefined,
    { casing: 'snake_case' },
  );
}

/** One account's SQLite file. It has one connection, so transactions and reads take turns. */
export class Database {
  /** Sees committed data only. Awaiting it inside runTransaction deadlocks: use the transaction. */
  readonly reader = createQueryable((statement, parameters) =>
    this.runExclusively(() => this.connection.execute(statement, parameters)),
  );
  /** Emits the names of the tables that a committed transaction wrote. */
  readonly commits = new Emitter<ReadonlySet<string>>();

  private lastTask: Promise<unknown> = Promise.resolve();
  private writtenTables = new Set<string>();
  private readonly transaction = createQueryable((statement, parameters) => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
    if (tableName) {
      this.writtenTables.add(tableName);
    }
    return this.connection.execute(statement, parameters);
  });

  constructor(private readonly connection: SqliteConnection) {}

  runTransaction<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    return this.runExclusively(async () => {
      this.writtenTables = new Set();
      await this.connection.execute('begin immediate', []);
      let result: Result;
      try {
        result = await work(this.transaction);
        await this.connection.execute('commit', []);
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await this.connection.execute('rollback', []).catch(() => undefined);
        throw error;
      }
      this.commits.emit(this.writtenTables);
      return result;
    });
  }

  close(): Promise<void> {
    return this.runExclusively(() => this.connection.close());
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
