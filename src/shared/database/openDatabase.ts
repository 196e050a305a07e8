import { sql } from 'drizzle-orm';

import type { SqliteConnection } from '@/shared/platform/sqlite';

import { Database } from './Database';

/** The shape of drizzle/migrations.js. */
export interface MigrationBundle {
  journal: { entries: { idx: number }[] };
  migrations: Record<string, string>;
}

/** Applies each migration that the file lacks, in its own transaction. user_version counts them. */
export async function openDatabase(connection: SqliteConnection, bundle: MigrationBundle): Promise<Database> {
  await connection.execute('pragma journal_mode = wal', []);
  // A committed verdict must survive a power loss.
  await connection.execute('pragma synchronous = full', []);
  const appliedCount = Number((await connection.execute('pragma user_version', []))[0]?.[0]);

  const database = new Database(connection);
  for (const { idx } of bundle.journal.entries.slice(appliedCount)) {
    const migration = bundle.migrations[`m${String(idx).padStart(4, '0')}`];
    if (migration === undefined) {
      throw new Error(`Migration ${idx} is in the journal but not in the bundle.`);
    }
    await database.runTransaction(async transaction => {
      for (const statement of migration.split('--> statement-breakpoint')) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`pragma user_version = ${idx + 1}`));
    });
  }
  return database;
}
