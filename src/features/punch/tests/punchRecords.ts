import type { Database } from '@/shared/database/Database';
import type { PunchItem } from '@/shared/database/schema/punch';
import { syncOperations } from '@/shared/database/schema/sync';

import { insertRow, USER_ID } from '../../../../dev/testing/records';

export function insertPunchItem(
  database: Database,
  fields: Partial<PunchItem> = {},
): Promise<PunchItem> {
  return insertRow(database, 'punchItems', {
    number: 1,
    title: 'Damper is stuck',
    createdById: USER_ID,
    createdAt: '2020-03-01T08:00:00Z',
    ...fields,
  });
}

export function listOperations(database: Database) {
  return database.reader.select().from(syncOperations).orderBy(syncOperations.sequence);
}
