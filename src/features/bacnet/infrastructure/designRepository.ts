import { eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { type Controller, controllers } from '@/shared/database/schema/controllers';
import { type Point, points } from '@/shared/database/schema/points';

export function listProjectControllers(
  reader: Queryable,
  projectId: string,
): Promise<Controller[]> {
  return reader.select().from(controllers).where(eq(controllers.projectId, projectId));
}

export function listDesignPoints(reader: Queryable, controllerId: string): Promise<Point[]> {
  return reader.select().from(points).where(eq(points.controllerId, controllerId));
}
