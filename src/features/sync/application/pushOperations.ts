import type { Api, ApiSchemas } from '@/shared/api/Api';
import { ApiError, ServerUnreachableError } from '@/shared/api/errors';
import type { Database, Queryable } from '@/shared/database/Database';

import { describeConflict } from '../domain/conflictNotice';
import { MAX_BATCH_OPERATION_COUNT, type QueueEntry } from '../domain/queue';
import { addNotice, findMemberName } from '../infrastructure/noticeRepository';
import {
  listWireOperations,
  readNextBatch,
  recordFailedAttempt,
  updateOperations,
} from '../infrastructure/queueRepository';
import { getSyncState, updateSyncState } from '../infrastructure/syncStateRepository';
import { isEpochMismatch } from './recoverFromRestore';

type OperationResult = ApiSchemas['OperationResult'];

const TIMEOUT_MESSAGE = 'The server took too long to answer.';

/** Sends the queue in order until nothing sendable is left. Rejects if it should be tried again later. */
export async function pushOperations(database: Database, api: Api): Promise<void> {
  let maxCount = MAX_BATCH_OPERATION_COUNT;
  for (;;) {
    const batch = await readNextBatch(database.reader, maxCount);
    if (batch.length === 0) {
      return;
    }
    const ids = batch.map(entry => entry.id);
    const operations = await listWireOperations(database.reader, ids);
    const { cursor } = await getSyncState(database.reader);
    try {
      const { results, initialCursor } = await api.send(client =>
        client.POST('/api/sync', {
          params: { query: { since: cursor ?? undefined } },
          body: { operations },
        }),
      );
      await database.runTransaction(async transaction => {
        await storeResults(transaction, batch, results);
        // The cursor's epoch reveals a restore that loses these operations before the first pull.
        await updateSyncState(transaction, { cursor: cursor ?? initialCursor });
      });
    } catch (error) {
      if (isEpochMismatch(error)) {
        throw error;
      }
      if (!(error instanceof ApiError) || error.isRetryable) {
        throw await countAttempt({ database, api, ids, error });
      }
      if (batch.length > 1) {
        // Splitting gets under a size limit, and isolates the operation that a 4xx is about.
        maxCount = Math.floor(batch.length / 2);
      } else {
        await database.runTransaction(transaction =>
          updateOperations(transaction, ids, { state: 'failed', lastError: error.message }),
        );
      }
    }
  }
}

/** Counts an attempt only if the server is reachable and the session valid. Returns the error to raise. */
async function countAttempt({
  database,
  api,
  ids,
  error,
}: {
  database: Database;
  api: Api;
  ids: string[];
  error: unknown;
}): Promise<unknown> {
  const isSlow = error instanceof ServerUnreachableError && (await api.isServerReachable());
  const failure = isSlow ? new ApiError(408, TIMEOUT_MESSAGE) : error;
  if (failure instanceof ApiError && failure.status !== 401) {
    await database.runTransaction(transaction =>
      recordFailedAttempt(transaction, ids, failure.message),
    );
  }
  return failure;
}

async function storeResults(
  transaction: Queryable,
  batch: QueueEntry[],
  results: OperationResult[],
): Promise<void> {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const acknowledgedIds: string[] = [];
  for (const entry of batch) {
    const result = resultsById.get(entry.id);
    if (!result) {
      throw new Error(`The push reply has no result for operation ${entry.id}.`);
    }
    if (result.outcome === 'rejected') {
      await updateOperations(transaction, [entry.id], { state: 'failed', lastError: result.error });
    } else if (result.outcome !== 'deferred') {
      acknowledgedIds.push(entry.id);
    }
    if (result.conflict && result.conflict.serverStatus !== entry.intendedStatus) {
      await addConflictNotice(transaction, entry, result.conflict);
    }
  }
  await updateOperations(transaction, acknowledgedIds, { state: 'acknowledged', lastError: null });
}

async function addConflictNotice(
  transaction: Queryable,
  { id, projectId, summary, link }: QueueEntry,
  { serverStatus, changedById }: ApiSchemas['StatusConflict'],
): Promise<void> {
  const changedByName = changedById && (await findMemberName(transaction, projectId, changedById));
  await addNotice(transaction, {
    id,
    projectId,
    link,
    ...describeConflict({ summary, serverStatus, changedByName }),
  });
}
