import { and, eq, notExists } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { punchItems } from '@/shared/database/schema/punch';
import {
  punchCommentDrafts,
  punchDrafts,
  type PunchDraft,
} from '@/shared/database/schema/punchDevice';

export async function findDraft(
  reader: Queryable,
  punchItemId: string,
): Promise<PunchDraft | null> {
  const [draft] = await reader
    .select()
    .from(punchDrafts)
    .where(eq(punchDrafts.punchItemId, punchItemId));
  return draft ?? null;
}

/** Returns the drafts of items that do not exist yet. */
export function listNewItemDrafts(reader: Queryable, projectId: string): Promise<PunchDraft[]> {
  const savedItem = reader
    .select({ id: punchItems.id })
    .from(punchItems)
    .where(eq(punchItems.id, punchDrafts.punchItemId));
  return reader
    .select()
    .from(punchDrafts)
    .where(and(eq(punchDrafts.projectId, projectId), notExists(savedItem)));
}

export async function saveDraft(transaction: Queryable, draft: PunchDraft): Promise<void> {
  await transaction
    .insert(punchDrafts)
    .values(draft)
    .onConflictDoUpdate({ target: punchDrafts.punchItemId, set: draft });
}

export async function deleteDraft(transaction: Queryable, punchItemId: string): Promise<void> {
  await transaction.delete(punchDrafts).where(eq(punchDrafts.punchItemId, punchItemId));
}

export async function getCommentDraft(reader: Queryable, punchItemId: string): Promise<string> {
  const [draft] = await reader
    .select()
    .from(punchCommentDrafts)
    .where(eq(punchCommentDrafts.punchItemId, punchItemId));
  return draft?.text ?? '';
}

export async function saveCommentDraft(
  transaction: Queryable,
  punchItemId: string,
  text: string,
): Promise<void> {
  await transaction
    .insert(punchCommentDrafts)
    .values({ punchItemId, text })
    .onConflictDoUpdate({ target: punchCommentDrafts.punchItemId, set: { text } });
}

export async function deleteCommentDraft(
  transaction: Queryable,
  punchItemId: string,
): Promise<void> {
  await transaction
    .delete(punchCommentDrafts)
    .where(eq(punchCommentDrafts.punchItemId, punchItemId));
}
