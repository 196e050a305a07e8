import { v4 as uuidV4 } from 'uuid';

import type { Database, Queryable } from '@/shared/database/Database';

import { listReferencedIds, type OperationDraft } from '../domain/operations';
import {
  findLatestChangedAt,
  findLatestUnsentId,
  insertOperation,
} from '../infrastructure/queueRepository';
import { addPendingChanges, findCreatingOperationIds } from '../infrastructure/recordRepository';
import { getServerTime } from '../infrastructure/syncStateRepository';

/** Applies each draft's changes to local rows and queues it, inside the caller's transaction. */
export async function enqueueOperations(
  transaction: Queryable,
  drafts: OperationDraft[],
): Promise<void> {
  const now = await getServerTime(transaction);
  for (const draft of drafts) {
    const { id = uuidV4(), changes, ...operation } = draft;
    const prerequisiteIds = new Set(
      await findCreatingOperationIds(transaction, listReferencedIds(draft)),
    );
    const previousId = await findLatestUnsentId(transaction, draft.recordId);
    if (previousId) {
      prerequisiteIds.add(previousId);
    }
    // If the clock was set back, a later edit must still win over the record's queued one.
    const previousChangedAt =
      previousId && (await findLatestChangedAt(transaction, draft.recordId));
    await insertOperation(transaction, {
      ...operation,
      id,
      changedAt: previousChangedAt && previousChangedAt > now ? previousChangedAt : now,
      prerequisiteIds: [...prerequisiteIds],
      payloadLength: JSON.stringify(draft.payload).length,
    });
    await addPendingChanges(transaction, { operationId: id, projectId: draft.projectId, changes });
  }
}

/** Enqueues drafts in a transaction of their own: all of them, or none. */
export function commitOperations(database: Database, drafts: OperationDraft[]): Promise<void> {
  return database.runTransaction(transaction => enqueueOperations(transaction, drafts));
}
