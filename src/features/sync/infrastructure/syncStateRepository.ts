import type { Queryable } from '@/shared/database/Database';
import { syncState } from '@/shared/database/schema/sync';

type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

export async function getSyncState(reader: Queryable): Promise<SyncState> {
  const [state] = await reader.select().from(syncState);
  return state ?? { cursor: null, clockOffsetMs: 0, lastSyncedAt: null };
}

export async function updateSyncState(
  transaction: Queryable,
  fields: Partial<SyncState>,
): Promise<void> {
  await transaction
    .insert(syncState)
    .values({ id: 1, ...fields })
    .onConflictDoUpdate({ target: syncState.id, set: fields });
}

/** Returns the current time as an ISO string, corrected by the measured offset from server time. */
export async function getServerTime(reader: Queryable): Promise<string> {
  const { clockOffsetMs } = await getSyncState(reader);
  return new Date(Date.now() + clockOffsetMs).toISOString();
}
