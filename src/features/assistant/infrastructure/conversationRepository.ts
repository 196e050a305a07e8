import { desc, eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { assistantMessages, type AssistantMessage } from '@/shared/database/schema/assistant';

/** Oldest first. The server sends each user only their own messages. */
export function listMessages(reader: Queryable, projectId: string): Promise<AssistantMessage[]> {
  return reader
    .select()
    .from(assistantMessages)
    .where(eq(assistantMessages.projectId, projectId))
    .orderBy(assistantMessages.createdAt, desc(assistantMessages.role));
}
