import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { controllers, type Controller } from '@/shared/database/schema/controllers';

export function findControllerByInstance(
  reader: Queryable,
  projectId: string,
  deviceInstance: number,
): Promise<Controller | undefined> {
  return reader
    .select()
    .from(controllers)
    .where(
      and(eq(controllers.projectId, projectId), eq(controllers.deviceInstance, deviceInstance)),
    )
    .get();
}

export async function hasController(reader: Queryable, id: string): Promise<boolean> {
  return (
    (await reader.select({ id: controllers.id }).from(controllers).where(eq(controllers.id, id)))
      .length > 0
  );
}
