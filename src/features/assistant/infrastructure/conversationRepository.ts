import { desc, eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { assistantMessages, type AssistantMessage } from '@/shared/database/schema/assistant';
import { controllers, type Controller } from '@/shared/database/schema/controllers';
import { sortNaturally } from '@/shared/domain/text';

export type ControllerSummary = Pick<Controller, 'id' | 'name' | 'model'>;

/** Oldest first. The server sends each user only their own messages. */
export function listMessages(reader: Queryable, projectId: string): Promise<AssistantMessage[]> {
  return reader
    .select()
    .from(assistantMessages)
    .where(eq(assistantMessages.projectId, projectId))
    .orderBy(assistantMessages.createdAt, desc(assistantMessages.role));
}

export async function listControllerSummaries(
  reader: Queryable,
  projectId: string,
): Promise<ControllerSummary[]> {
  const rows = await reader
    .select({ id: controllers.id, name: controllers.name, model: controllers.model })
    .from(controllers)
    .where(eq(controllers.projectId, projectId));
  return sortNaturally(rows, controller => controller.name);
}
