/**
 * The only writer of synced tables. It keeps one invariant: each local row equals the server's last
 * known row with the row's pending changes applied in order.
 */
import { and, eq } from 'drizzle-orm';

import { isInList, replaceRows } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { pendingChanges, serverRows } from '@/shared/database/schema/sync';
import {
  isSyncedTableName,
  SYNCED_TABLES,
  type SyncedTableName,
} from '@/shared/database/syncedTables';
import { groupBy } from '@/shared/domain/collections';

import { applyChange, type RecordChange, type RowFields } from '../domain/operations';

/** Rows by ID. undefined means that the row does not exist. */
type RowsById = Map<string, RowFields | undefined>;

export async function addPendingChanges(
  transaction: Queryable,
  {
    operationId,
    projectId,
    changes,
  }: { operationId: string; projectId: string; changes: RecordChange[] },
): Promise<void> {
  for (const [tableName, tableChanges] of groupBy(changes, change => change.tableName)) {
    const table = SYNCED_TABLES[tableName];
    const ids = tableChanges.map(change => change.recordId);
    const currentRows = await transaction.select().from(table).where(isInList(table.id, ids));
    const pendingIds = await findPendingIds(transaction, tableName, ids);
    await saveServerRows(
      transaction,
      tableName,
      currentRows.filter(row => !pendingIds.has(row.id)),
    );

    const rows: RowsById = new Map(currentRows.map(row => [row.id, row]));
    const journal = tableChanges.map(change => {
      const row = rows.get(change.recordId);
      rows.set(change.recordId, applyChange(row, change));
      return { ...change, operationId, projectId, isFirst: change.type === 'create' && !row };
    });
    await replaceRows(transaction, pendingChanges, journal);
    await writeRows(transaction, tableName, rows);
  }
}

/** Stores the server's rows and deletions, with pending changes kept on top. */
export async function applyServerRows(
  transaction: Queryable,
  tableName: SyncedTableName,
  { rows, deletedIds }: { rows: { id: string }[]; deletedIds: string[] },
): Promise<void> {
  const pendingIds = await findPendingIds(transaction, tableName, [
    ...rows.map(row => row.id),
    ...deletedIds,
  ]);
  await replaceRows(transaction, SYNCED_TABLES[tableName], rows);
  await deleteRows(transaction, tableName, deletedIds);
  if (pendingIds.size > 0) {
    await saveServerRows(
      transaction,
      tableName,
      rows.filter(row => pendingIds.has(row.id)),
    );
    await deleteServerRows(transaction, tableName, deletedIds);
    await rebuildRows(transaction, tableName, [...pendingIds]);
  }
}

/** Removes the operations' changes, which returns their fields to the server's values. */
export async function removePendingChanges(
  transaction: Queryable,
  operationIds: Iterable<string>,
): Promise<void> {
  const removedChanges = await transaction
    .delete(pendingChanges)
    .where(isInList(pendingChanges.operationId, operationIds))
    .returning({ tableName: pendingChanges.tableName, recordId: pendingChanges.recordId });
  for (const [tableName, changes] of groupBy(removedChanges, change => change.tableName)) {
    if (isSyncedTableName(tableName)) {
      await rebuildRows(
        transaction,
        tableName,
        changes.map(change => change.recordId),
      );
    }
  }
}

/** Returns the queued operations that created any of recordIds. */
export async function findCreatingOperationIds(
  reader: Queryable,
  recordIds: Iterable<string>,
): Promise<string[]> {
  const rows = await reader
    .selectDistinct({ operationId: pendingChanges.operationId })
    .from(pendingChanges)
    .where(and(isInList(pendingChanges.recordId, recordIds), eq(pendingChanges.isFirst, true)));
  return rows.map(row => row.operationId);
}

/** Removes a project's rows from the device. Its queued operations stay. */
export async function deleteProjectRows(transaction: Queryable, projectId: string): Promise<void> {
  for (const table of [...Object.values(SYNCED_TABLES), pendingChanges, serverRows]) {
    await transaction
      .delete(table)
      .where(eq('projectId' in table ? table.projectId : table.id, projectId));
  }
}

async function rebuildRows(
  transaction: Queryable,
  tableName: SyncedTableName,
  ids: string[],
): Promise<void> {
  const rows: RowsById = new Map(ids.map(id => [id, undefined]));
  const storedRows = await transaction
    .select()
    .from(serverRows)
    .where(matchRecords(serverRows, tableName, ids));
  storedRows.forEach(row => rows.set(row.recordId, row.fields));

  const changes = await transaction
    .select()
    .from(pendingChanges)
    .where(matchRecords(pendingChanges, tableName, ids))
    .orderBy(pendingChanges.sequence);
  changes.forEach(change =>
    rows.set(change.recordId, applyChange(rows.get(change.recordId), change)),
  );

  await writeRows(transaction, tableName, rows);
  const pendingIds = new Set(changes.map(change => change.recordId));
  await deleteServerRows(
    transaction,
    tableName,
    ids.filter(id => !pendingIds.has(id)),
  );
}

function matchRecords(
  table: typeof pendingChanges | typeof serverRows,
  tableName: string,
  ids: string[],
) {
  return and(isInList(table.recordId, ids), eq(table.tableName, tableName));
}

async function findPendingIds(
  reader: Queryable,
  tableName: string,
  ids: string[],
): Promise<Set<string>> {
  const rows = await reader
    .select({ id: pendingChanges.recordId })
    .from(pendingChanges)
    .where(matchRecords(pendingChanges, tableName, ids));
  return new Set(rows.map(row => row.id));
}

async function writeRows(
  transaction: Queryable,
  tableName: SyncedTableName,
  rows: RowsById,
): Promise<void> {
  await replaceRows(
    transaction,
    SYNCED_TABLES[tableName],
    [...rows.values()].filter(row => row !== undefined),
  );
  await deleteRows(
    transaction,
    tableName,
    [...rows.keys()].filter(id => !rows.get(id)),
  );
}

async function deleteRows(
  transaction: Queryable,
  tableName: SyncedTableName,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    const table = SYNCED_TABLES[tableName];
    await transaction.delete(table).where(isInList(table.id, ids));
  }
}

function saveServerRows(
  transaction: Queryable,
  tableName: string,
  rows: { id: string; projectId?: string }[],
): Promise<void> {
  return replaceRows(
    transaction,
    serverRows,
    rows.map(row => ({
      tableName,
      recordId: row.id,
      projectId: row.projectId ?? row.id,
      fields: row,
    })),
  );
}

async function deleteServerRows(
  transaction: Queryable,
  tableName: string,
  ids: string[],
): Promise<void> {
  await transaction.delete(serverRows).where(matchRecords(serverRows, tableName, ids));
}
