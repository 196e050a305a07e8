import { desc, eq, getTableColumns, inArray, max, sql } from 'drizzle-orm';

import { countWhere, isInList } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { syncOperations, type SyncOperation } from '@/shared/database/schema/sync';

import type { WireOperation } from '../domain/operations';
import { MAX_ATTEMPTS, selectBatch, type QueueEntry } from '../domain/queue';

const { payload, ...ENTRY_COLUMNS } = getTableColumns(syncOperations);
const IS_UNSENT = inArray(syncOperations.state, ['pending', 'failed']);

export interface UnsentCounts {
  pendingCount: number;
  failedCount: number;
}

function selectQueueEntries(reader: Queryable) {
  return reader
    .select(ENTRY_COLUMNS)
    .from(syncOperations)
    .where(IS_UNSENT)
    .orderBy(syncOperations.sequence);
}

/** Returns pending and failed operations, oldest first. */
export function listQueueEntries(reader: Queryable): Promise<QueueEntry[]> {
  return selectQueueEntries(reader);
}

/** Returns the entries to push next. It reads past the oldest maxCount only if one of them failed. */
export async function readNextBatch(reader: Queryable, maxCount: number): Promise<QueueEntry[]> {
  const oldestEntries = await selectQueueEntries(reader).limit(maxCount);
  const hasFailure = oldestEntries.some(entry => entry.state === 'failed');
  return selectBatch(hasFailure ? await listQueueEntries(reader) : oldestEntries, maxCount);
}

export async function countUnsentOperations(reader: Queryable): Promise<UnsentCounts> {
  const [counts] = await reader
    .select({
      pendingCount: countWhere(eq(syncOperations.state, 'pending')),
      failedCount: countWhere(eq(syncOperations.state, 'failed')),
    })
    .from(syncOperations)
    .where(IS_UNSENT);
  return counts ?? { pendingCount: 0, failedCount: 0 };
}

export async function listWireOperations(
  reader: Queryable,
  ids: string[],
): Promise<WireOperation[]> {
  const { id, kind, projectId, recordId, changedAt, prerequisiteIds } = ENTRY_COLUMNS;
  const operations = await reader
    .select({ id, kind, projectId, recordId, changedAt, prerequisiteIds, payload })
    .from(syncOperations)
    .where(isInList(id, ids))
    .orderBy(syncOperations.sequence);
  // Rows are written only from typed drafts.
  return operations as WireOperation[];
}

export async function listAcknowledgedIds(reader: Queryable): Promise<string[]> {
  const rows = await reader
    .select({ id: syncOperations.id })
    .from(syncOperations)
    .where(eq(syncOperations.state, 'acknowledged'));
  return rows.map(row => row.id);
}

export async function findLatestUnsentId(
  reader: Queryable,
  recordId: string,
): Promise<string | undefined> {
  const [operation] = await reader
    .select({ id: syncOperations.id, state: syncOperations.state })
    .from(syncOperations)
    .where(eq(syncOperations.recordId, recordId))
    .orderBy(desc(syncOperations.sequence))
    .limit(1);
  return operation && ['pending', 'failed'].includes(operation.state) ? operation.id : undefined;
}

export async function findLatestChangedAt(
  reader: Queryable,
  recordId: string,
): Promise<string | null> {
  const [row] = await reader
    .select({ changedAt: max(syncOperations.changedAt) })
    .from(syncOperations)
    .where(sql`${eq(syncOperations.recordId, recordId)} and ${IS_UNSENT}`);
  return row?.changedAt ?? null;
}

export async function insertOperation(
  transaction: Queryable,
  operation: typeof syncOperations.$inferInsert,
): Promise<void> {
  await transaction.insert(syncOperations).values(operation);
}

export async function updateOperations(
  transaction: Queryable,
  ids: Iterable<string>,
  fields: Partial<Pick<SyncOperation, 'state' | 'attempts' | 'lastError'>>,
): Promise<void> {
  await transaction.update(syncOperations).set(fields).where(isInList(syncOperations.id, ids));
}

/** Counts one failed attempt, and fails the operations that have used their last. */
export async function recordFailedAttempt(
  transaction: Queryable,
  ids: string[],
  lastError: string,
): Promise<void> {
  const attempts = sql`${syncOperations.attempts} + 1`;
  await transaction
    .update(syncOperations)
    .set({
      attempts,
      lastError,
      state: sql`iif(${attempts} >= ${MAX_ATTEMPTS}, 'failed', 'pending')`,
    })
    .where(isInList(syncOperations.id, ids));
}

export async function deleteOperations(
  transaction: Queryable,
  ids: Iterable<string>,
): Promise<void> {
  await transaction.delete(syncOperations).where(isInList(syncOperations.id, ids));
}
