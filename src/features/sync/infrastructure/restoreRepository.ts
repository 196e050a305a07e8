/** The records with which a device recovers after the server is restored from a backup. */
import { and, eq, getTableColumns, inArray, isNotNull, lt, sql } from 'drizzle-orm';

import { isInList } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { photoFiles, photos } from '@/shared/database/schema/photos';
import {
  serverRows,
  settledOperations,
  syncOperations,
  unconfirmedRows,
} from '@/shared/database/schema/sync';
import { SYNCED_TABLES } from '@/shared/database/syncedTables';

const IS_ACKNOWLEDGED = eq(syncOperations.state, 'acknowledged');

export async function copyAcknowledgedOperations(
  transaction: Queryable,
  settledAtMs: number,
): Promise<void> {
  const columns = {
    settledAtMs: sql<number>`${settledAtMs}`.as('settled_at_ms'),
    ...getTableColumns(syncOperations),
  };
  await transaction
    .insert(settledOperations)
    .select(transaction.select(columns).from(syncOperations).where(IS_ACKNOWLEDGED))
    .onConflictDoNothing();
}

export async function deleteSettledOperations(
  transaction: Queryable,
  beforeMs: number,
): Promise<void> {
  await transaction.delete(settledOperations).where(lt(settledOperations.settledAtMs, beforeMs));
}

/** Makes settled and acknowledged operations pending again, in their original order. */
export async function requeueSentOperations(transaction: Queryable): Promise<void> {
  const { settledAtMs, ...columns } = getTableColumns(settledOperations);
  await transaction
    .insert(syncOperations)
    // SQLite's parser needs a WHERE clause between FROM and ON CONFLICT.
    .select(transaction.select(columns).from(settledOperations).where(isNotNull(settledAtMs)))
    .onConflictDoNothing();
  await transaction.delete(settledOperations);
  await transaction
    .update(syncOperations)
    .set({ state: 'pending', attempts: 0 })
    .where(IS_ACKNOWLEDGED);
}

/** Makes the uploaded file of each queued photo pending again. */
export async function requeueUploads(transaction: Queryable): Promise<void> {
  const queuedIds = transaction
    .select({ id: syncOperations.recordId })
    .from(syncOperations)
    .where(eq(syncOperations.kind, 'photos.create'));
  await transaction
    .update(photoFiles)
    .set({ uploadState: 'pending', attempts: 0 })
    .where(and(eq(photoFiles.uploadState, 'uploaded'), inArray(photoFiles.id, queuedIds)));
}

/** Marks as uploaded each pending file that the server already has. */
export async function skipStoredUploads(transaction: Queryable): Promise<void> {
  const storedIds = transaction
    .select({ id: photos.id })
    .from(photos)
    .where(isNotNull(photos.remoteUrl));
  await transaction
    .update(photoFiles)
    .set({ uploadState: 'uploaded' })
    .where(and(eq(photoFiles.uploadState, 'pending'), inArray(photoFiles.id, storedIds)));
}

export async function markAllRowsUnconfirmed(transaction: Queryable): Promise<void> {
  await transaction.delete(unconfirmedRows);
  for (const [tableName, table] of Object.entries(SYNCED_TABLES)) {
    const tableNameColumn = sql<string>`${tableName}`.as('table_name');
    const visibleRows = transaction
      .select({ tableName: tableNameColumn, recordId: table.id })
      .from(table);
    // A row with a pending delete exists only in serverRows.
    const storedRows = transaction
      .select({ tableName: tableNameColumn, recordId: serverRows.recordId })
      .from(serverRows)
      .where(eq(serverRows.tableName, tableName));
    await transaction.insert(unconfirmedRows).select(visibleRows.union(storedRows));
  }
}

export async function hasUnconfirmedRows(reader: Queryable): Promise<boolean> {
  return (await reader.select().from(unconfirmedRows).limit(1)).length > 0;
}

export async function confirmRows(
  transaction: Queryable,
  tableName: string,
  ids: string[],
): Promise<void> {
  await transaction
    .delete(unconfirmedRows)
    .where(and(eq(unconfirmedRows.tableName, tableName), isInList(unconfirmedRows.recordId, ids)));
}

/** Removes the table's marks and returns the IDs that had one. */
export async function takeUnconfirmedIds(
  transaction: Queryable,
  tableName: string,
): Promise<string[]> {
  const rows = await transaction
    .delete(unconfirmedRows)
    .where(eq(unconfirmedRows.tableName, tableName))
    .returning({ id: unconfirmedRows.recordId });
  return rows.map(row => row.id);
}
