import BetterSqlite from 'better-sqlite3';

import type { Database } from '@/shared/database/Database';
import { openDatabase } from '@/shared/database/openDatabase';
import type { SqliteConnection } from '@/shared/platform/sqlite';

/** source is a file path, or the bytes of a database file to copy into memory. */
export function openNodeConnection(source: string | Buffer = ':memory:'): SqliteConnection {
  const sqlite = new BetterSqlite(source);
  return {
    async execute(statement, parameters) {
      const prepared = sqlite.prepare<unknown[], unknown[]>(statement);
      if (prepared.reader) {
        return prepared.raw().all(parameters);
      }
      prepared.run(parameters);
      return [];
    },
    close: async () => void sqlite.close(),
  };
}

/** Opens a migrated database on real SQLite, in memory by default. */
export function openTestDatabase(connection = openNodeConnection()): Promise<Database> {
  return openDatabase(connection);
}
