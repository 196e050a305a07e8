import { and, desc, eq } from 'drizzle-orm';

import { isInList } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { projectMembers } from '@/shared/database/schema/projects';
import { notices, type Notice } from '@/shared/database/schema/sync';

export type NewNotice = Pick<Notice, 'id' | 'projectId' | 'title' | 'body' | 'link'>;

/** Stores a notice, which shows until it is read. A repeated id is ignored. */
export async function addNotice(transaction: Queryable, notice: NewNotice): Promise<void> {
  await transaction
    .insert(notices)
    .values({ ...notice, createdAt: new Date().toISOString() })
    .onConflictDoNothing();
}

export function listUnreadNotices(reader: Queryable): Promise<Notice[]> {
  return reader
    .select()
    .from(notices)
    .where(eq(notices.isRead, false))
    .orderBy(desc(notices.createdAt));
}

export async function updateNotices(
  transaction: Queryable,
  ids: string[],
  fields: Partial<Pick<Notice, 'isRead' | 'isAnnounced'>>,
): Promise<void> {
  await transaction.update(notices).set(fields).where(isInList(notices.id, ids));
}

export async function findMemberName(
  reader: Queryable,
  projectId: string,
  userId: string,
): Promise<string | null> {
  const [member] = await reader
    .select({ displayName: projectMembers.displayName })
    .from(projectMembers)
    .where(and(eq(projectMembers.projectId, projectId), eq(projectMembers.userId, userId)));
  return member?.displayName ?? null;
}
