import { readFileSync } from 'node:fs';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { Database } from '@/shared/database/Database';
import { openDatabase, type MigrationBundle } from '@/shared/database/openDatabase';
import type { SqliteConnection } from '@/shared/platform/sqlite';

import journal from '../../drizzle/meta/_journal.json';

export function openNodeConnection(filePath = ':memory:'): SqliteConnection {
  const sqlite = new BetterSqlite(filePath);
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

/** drizzle/migrations.js needs Babel for its SQL imports; this reads the same files in plain Node. */
function readMigrationBundle(): MigrationBundle {
  const entries = journal.entries.map(({ tag }) => [`m${tag.slice(0, 4)}`, readFileSync(path.join(__dirname, '../../drizzle', `${tag}.sql`), 'utf8')]);
  return { journal, migrations: Object.fromEntries(entries) };
}

/** Opens a migrated database on real SQLite, in memory by default. */
export function openTestDatabase(connection = openNodeConnection()): Promise<Database> {
  return openDatabase(connection, readMigrationBundle());
}
