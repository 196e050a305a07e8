import { and, eq, notInArray } from 'drizzle-orm';

import { replaceRows } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { punchItems, type PunchItem } from '@/shared/database/schema/punch';
import { knownPunchAssignments } from '@/shared/database/schema/punchDevice';

export function listUnknownAssignments(reader: Queryable, userId: string): Promise<PunchItem[]> {
  const knownIds = reader.select().from(knownPunchAssignments);
  return reader
    .select()
    .from(punchItems)
    .where(and(eq(punchItems.assigneeId, userId), notInArray(punchItems.id, knownIds)));
}

export function addKnownAssignments(transaction: Queryable, punchItemIds: string[]): Promise<void> {
  return replaceRows(
    transaction,
    knownPunchAssignments,
    punchItemIds.map(punchItemId => ({ punchItemId })),
  );
}

/** Deletes the rows of items that userId no longer has, so that a later assignment counts as new. */
export async function deleteEndedAssignments(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const assignedIds = transaction
    .select({ id: punchItems.id })
    .from(punchItems)
    .where(eq(punchItems.assigneeId, userId));
  await transaction
    .delete(knownPunchAssignments)
    .where(notInArray(knownPunchAssignments.punchItemId, assignedIds));
}
