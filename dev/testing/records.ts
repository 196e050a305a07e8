/** Inserts rows as a pull would, without queueing an operation. */
import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { replaceRows } from '@/shared/database/bulk';
import type { Database } from '@/shared/database/Database';
import type { Controller } from '@/shared/database/schema/controllers';
import type { Point } from '@/shared/database/schema/points';
import { SYNCED_TABLES, type SyncedTableName } from '@/shared/database/syncedTables';

export const PROJECT_ID = '5f0c1c9e-3a52-4c0b-9a41-0d6f2f6f7a01';
export const USER_ID = 'a3d2b7c4-8e19-4f6a-b5d0-1c2e3f4a5b02';

type Tables = typeof SYNCED_TABLES;

export async function getRow<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  id: string,
): Promise<Tables[Name]['$inferSelect']> {
  const table = SYNCED_TABLES[tableName as SyncedTableName];
  const [row] = await database.reader.select().from(table).where(eq(table.id, id));
  return row as Tables[Name]['$inferSelect'];
}

export async function insertRow<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  fields: Partial<Tables[Name]['$inferInsert']>,
): Promise<Tables[Name]['$inferSelect']> {
  const row = { id: randomUUID(), projectId: PROJECT_ID, ...fields };
  await database.runTransaction(transaction =>
    replaceRows(transaction, SYNCED_TABLES[tableName], [row]),
  );
  return getRow(database, tableName, row.id);
}

export function createController(
  database: Database,
  fields: Partial<Controller> = {},
): Promise<Controller> {
  return insertRow(database, 'controllers', {
    externalId: 'AHU-1',
    name: 'AHU-1',
    deviceInstance: 1001,
    ...fields,
  });
}

export async function createPoint(database: Database, fields: Partial<Point> = {}): Promise<Point> {
  const controllerId = fields.controllerId ?? (await createController(database)).id;
  return insertRow(database, 'points', {
    controllerId,
    externalId: 'SA-T',
    name: 'SA-T',
    objectType: 'AI',
    objectInstance: 1,
    ...fields,
  });
}
