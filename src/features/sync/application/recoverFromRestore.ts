/**
 * A server that was restored from a backup refuses older cursors. The device then resends its recent
 * operations and photos, and pulls from 0. Its rows stay usable until that pull has ended.
 */
import type { ApiSchemas } from '@/shared/api/Api';
import { ApiError } from '@/shared/api/errors';
import type { Queryable } from '@/shared/database/Database';
import { SYNCED_TABLES, type SyncedTableName } from '@/shared/database/syncedTables';

import { applyServerRows } from '../infrastructure/recordRepository';
import {
  confirmRows,
  copyAcknowledgedOperations,
  deleteSettledOperations,
  hasUnconfirmedRows,
  markAllRowsUnconfirmed,
  requeueSentOperations,
  requeueUploads,
  skipStoredUploads,
  takeUnconfirmedIds,
} from '../infrastructure/restoreRepository';
import { updateSyncState } from '../infrastructure/syncStateRepository';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function isEpochMismatch(error: unknown): boolean {
  return error instanceof ApiError && error.status === 409;
}

/** Keeps a copy of each acknowledged operation, and drops the copies older than RETENTION_MS. */
export async function retainAcknowledgedOperations(
  transaction: Queryable,
  serverTime: string,
): Promise<void> {
  const serverTimeMs = Date.parse(serverTime);
  await deleteSettledOperations(transaction, serverTimeMs - RETENTION_MS);
  await copyAcknowledgedOperations(transaction, serverTimeMs);
}

export async function beginRecovery(transaction: Queryable): Promise<void> {
  await requeueSentOperations(transaction);
  await requeueUploads(transaction);
  await markAllRowsUnconfirmed(transaction);
  await updateSyncState(transaction, { cursor: null });
}

/** Confirms the page's rows. After the last page, deletes the rows that no page confirmed. */
export async function continueRecovery(
  transaction: Queryable,
  page: ApiSchemas['PullResponse'],
): Promise<void> {
  if (!(await hasUnconfirmedRows(transaction))) {
    return;
  }
  for (const tableName of Object.keys(SYNCED_TABLES) as SyncedTableName[]) {
    await confirmRows(transaction, tableName, page.rows[tableName]?.map(row => row.id) ?? []);
    if (!page.hasMore) {
      const deletedIds = await takeUnconfirmedIds(transaction, tableName);
      await applyServerRows(transaction, tableName, { rows: [], deletedIds });
    }
  }
  if (!page.hasMore) {
    await skipStoredUploads(transaction);
  }
}
