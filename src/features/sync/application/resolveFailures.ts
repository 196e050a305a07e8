import type { Database } from '@/shared/database/Database';

import { includeDependents } from '../domain/queue';
import {
  deleteOperations,
  listQueueEntries,
  updateOperations,
} from '../infrastructure/queueRepository';
import { removePendingChanges } from '../infrastructure/recordRepository';

/** Queues the operations and their dependents again, with new attempts. */
export function retryOperations(database: Database, operationIds: string[]): Promise<void> {
  return database.runTransaction(async transaction => {
    const ids = includeDependents(await listQueueEntries(transaction), operationIds);
    await updateOperations(transaction, ids, { state: 'pending', attempts: 0, lastError: null });
  });
}

/** Drops a failed operation and its dependents, and restores the server's values. */
export function discardOperation(database: Database, operationId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    const entries = await listQueueEntries(transaction);
    // A pending operation may be in flight, so only a failed one can be discarded.
    if (entries.some(entry => entry.id === operationId && entry.state === 'failed')) {
      const ids = includeDependents(entries, [operationId]);
      await removePendingChanges(transaction, ids);
      await deleteOperations(transaction, ids);
    }
  });
}
