import { sql } from 'drizzle-orm';

import type { SqliteConnection } from '@/shared/platform/sqlite';

import migrations from '../../../drizzle/migrations.json';
import { Database } from './Database';

/** Applies each migration that the file lacks, in its own transaction. user_version counts them. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await connection.execute('pragma journal_mode = wal', []);
  // A committed verdict must survive a power loss.
  await connection.execute('pragma synchronous = full', []);
  // In KiB. The default 2 MB cannot hold the indexes of a large project, whose keys are random.
  await connection.execute('pragma cache_size = -32000', []);
  // In 4 KiB pages. At the default 1,000, each pulled page would copy those indexes out of the log.
  await connection.execute('pragma wal_autocheckpoint = 4000', []);
  let appliedCount = Number((await connection.execute('pragma user_version', []))[0]?.[0]);

  const database = new Database(connection);
  for (const migration of migrations.slice(appliedCount)) {
    await database.runTransaction(async transaction => {
      for (const statement of migration.split('--> statement-breakpoint')) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`pragma user_version = ${++appliedCount}`));
    });
  }
  return database;
}
