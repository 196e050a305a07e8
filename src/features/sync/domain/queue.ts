import type { SyncOperation } from '@/shared/database/schema/sync';

export type QueueEntry = Omit<SyncOperation, 'payload'>;

export const MAX_ATTEMPTS = 10;
export const MAX_BATCH_OPERATION_COUNT = 200;
// In UTF-16 units of at most 3 bytes each, which keeps a batch under the server's 2 MiB.
const MAX_BATCH_PAYLOAD_LENGTH = 400_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns rootIds and the ID of every later entry that depends on one of them, directly or not. */
export function includeDependents(
  entries: readonly QueueEntry[],
  rootIds: Iterable<string>,
): Set<string> {
  const ids = new Set(rootIds);
  for (const entry of entries) {
    if (entry.prerequisiteIds.some(id => ids.has(id))) {
      ids.add(entry.id);
    }
  }
  return ids;
}

/** Returns the failed entries' IDs, and those of the entries that wait behind them. */
export function findBlockedIds(entries: readonly QueueEntry[]): Set<string> {
  return includeDependents(
    entries,
    entries.filter(entry => entry.state === 'failed').map(entry => entry.id),
  );
}

/** Returns the oldest entries that can be sent. Each failed attempt halves the batch, for slow links. */
export function selectBatch(entries: readonly QueueEntry[], maxCount: number): QueueEntry[] {
  const blockedIds = findBlockedIds(entries);
  const sendableEntries = entries.filter(entry => !blockedIds.has(entry.id));
  const divisor = 2 ** (sendableEntries[0]?.attempts ?? 0);

  const batch: QueueEntry[] = [];
  let payloadLength = 0;
  for (const entry of sendableEntries) {
    payloadLength += entry.payloadLength;
    const isFull =
      batch.length >= maxCount / divisor || payloadLength > MAX_BATCH_PAYLOAD_LENGTH / divisor;
    if (batch.length > 0 && isFull) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

/** Doubles from 2 s up to 60 s. jitter, from 0 to 1, takes off up to half. */
export function calculateRetryDelayMs(failureCount: number, jitter: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (1 - jitter / 2);
}
