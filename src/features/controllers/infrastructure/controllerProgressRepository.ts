import { count, eq } from 'drizzle-orm';

import { countWhere } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { controllers, type Controller } from '@/shared/database/schema/controllers';
import { points } from '@/shared/database/schema/points';
import { sortNaturally } from '@/shared/domain/text';

export interface PointCounts {
  pointCount: number;
  passCount: number;
  failCount: number;
  naCount: number;
}

export type ControllerProgress = Controller & PointCounts;

const NO_POINTS: PointCounts = { pointCount: 0, passCount: 0, failCount: 0, naCount: 0 };

/** Returns the project's controllers by name, each with its point counts. */
export async function listControllerProgress(
  reader: Queryable,
  projectId: string,
): Promise<ControllerProgress[]> {
  const rows = await reader.select().from(controllers).where(eq(controllers.projectId, projectId));
  const countRows = await reader
    .select({
      controllerId: points.controllerId,
      pointCount: count(),
      passCount: countWhere(eq(points.checkStatus, 'pass')),
      failCount: countWhere(eq(points.checkStatus, 'fail')),
      naCount: countWhere(eq(points.checkStatus, 'na')),
    })
    .from(points)
    .where(eq(points.projectId, projectId))
    .groupBy(points.controllerId);
  const countsById = new Map(
    countRows.map(({ controllerId, ...counts }) => [controllerId, counts]),
  );
  return sortNaturally(rows, controller => controller.name).map(controller => ({
    ...controller,
    ...(countsById.get(controller.id) ?? NO_POINTS),
  }));
}
