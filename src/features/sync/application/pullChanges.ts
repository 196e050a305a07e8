import type { Api, ApiSchemas } from '@/shared/api/Api';
import type { Database, Queryable } from '@/shared/database/Database';
import { SYNCED_TABLES, type SyncedTableName } from '@/shared/database/syncedTables';
import { groupBy } from '@/shared/domain/collections';

import { deleteOperations, listAcknowledgedIds } from '../infrastructure/queueRepository';
import {
  applyServerRows,
  deleteProjectRows,
  removePendingChanges,
} from '../infrastructure/recordRepository';
import { getSyncState, updateSyncState } from '../infrastructure/syncStateRepository';
import { continueRecovery, retainAcknowledgedOperations } from './recoverFromRestore';

type PullResponse = ApiSchemas['PullResponse'];
type TimedPage = PullResponse & { clockOffsetMs: number };

/** Pulls every page, and downloads each while the previous one is stored. Returns the caller's account. */
export async function pullChanges(database: Database, api: Api): Promise<PullResponse['account']> {
  const { cursor } = await getSyncState(database.reader);
  let page = await fetchPage(api, cursor);
  while (page.hasMore) {
    [page] = await Promise.all([fetchPage(api, page.cursor), commitPage(database, page)]);
  }
  await commitPage(database, page);
  return page.account;
}

async function fetchPage(api: Api, cursor: string | null): Promise<TimedPage> {
  const requestTime = Date.now();
  const page = await api.send(client =>
    client.GET('/api/sync', { params: { query: { since: cursor ?? undefined } } }),
  );
  const clockOffsetMs = Math.round(Date.parse(page.serverTime) - (requestTime + Date.now()) / 2);
  return { ...page, clockOffsetMs };
}

/** Commits the page's rows and its cursor together. */
function commitPage(database: Database, page: TimedPage): Promise<void> {
  return database.runTransaction(async transaction => {
    await applyPage(transaction, page);
    await continueRecovery(transaction, page);
    await updateSyncState(transaction, { cursor: page.cursor, clockOffsetMs: page.clockOffsetMs });
    if (!page.hasMore) {
      await settleAcknowledgedOperations(transaction, page.serverTime);
      await updateSyncState(transaction, { lastSyncedAt: page.serverTime });
    }
  });
}

async function applyPage(transaction: Queryable, page: PullResponse): Promise<void> {
  for (const projectId of page.revokedProjectIds) {
    await deleteProjectRows(transaction, projectId);
  }
  const deletionsByTable = groupBy(page.deletions, deletion => deletion.table);
  for (const tableName of Object.keys(SYNCED_TABLES) as SyncedTableName[]) {
    const rows = page.rows[tableName] ?? [];
    const deletedIds = deletionsByTable.get(tableName)?.map(deletion => deletion.id) ?? [];
    if (rows.length > 0 || deletedIds.length > 0) {
      await applyServerRows(transaction, tableName, { rows, deletedIds });
    }
  }
}

/** The server's rows now hold the result of every acknowledged operation, so its local changes can go. */
async function settleAcknowledgedOperations(
  transaction: Queryable,
  serverTime: string,
): Promise<void> {
  const ids = await listAcknowledgedIds(transaction);
  if (ids.length > 0) {
    await removePendingChanges(transaction, ids);
    await retainAcknowledgedOperations(transaction, serverTime);
    await deleteOperations(transaction, ids);
  }
}
