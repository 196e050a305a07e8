import { eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { controllers, type Controller } from '@/shared/database/schema/controllers';
import { points, type Point } from '@/shared/database/schema/points';
import { isPhysicalPoint } from '@/shared/domain/objectTypes';

export interface ControllerPoints {
  controller: Controller;
  /** Wired points first, then by object type and instance. */
  points: Point[];
}

export async function findControllerPoints(
  reader: Queryable,
  controllerId: string,
): Promise<ControllerPoints | null> {
  const [controller] = await reader
    .select()
    .from(controllers)
    .where(eq(controllers.id, controllerId));
  if (!controller) {
    return null;
  }
  const rows = await reader
    .select()
    .from(points)
    .where(eq(points.controllerId, controllerId))
    .orderBy(points.objectType, points.objectInstance);
  const isWired = (point: Point): boolean => isPhysicalPoint(point.objectType);
  return {
    controller,
    points: [...rows.filter(isWired), ...rows.filter(point => !isWired(point))],
  };
}
