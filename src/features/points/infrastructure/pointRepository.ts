import { and, desc, eq, inArray } from 'drizzle-orm';

import { isInList } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { controllers, type Controller } from '@/shared/database/schema/controllers';
import { pointChecks, points, type Point, type PointCheck } from '@/shared/database/schema/points';
import { OPEN_PUNCH_STATUSES, punchItems } from '@/shared/database/schema/punch';
import { isPhysicalPoint } from '@/shared/domain/objectTypes';
import { sortNaturally } from '@/shared/domain/text';

export interface ControllerPoints {
  controller: Controller;
  points: Point[];
}

/** Returns wired points first, then by object type and instance. */
export async function listControllerPoints(
  reader: Queryable,
  controllerIds: string[],
): Promise<Point[]> {
  const rows = await reader
    .select()
    .from(points)
    .where(isInList(points.controllerId, controllerIds))
    .orderBy(points.objectType, points.objectInstance);
  const isWired = (point: Point): boolean => isPhysicalPoint(point.objectType);
  return [...rows.filter(isWired), ...rows.filter(point => !isWired(point))];
}

export async function findControllerPoints(
  reader: Queryable,
  controllerId: string,
): Promise<ControllerPoints | null> {
  const [controller] = await reader
    .select()
    .from(controllers)
    .where(eq(controllers.id, controllerId));
  return controller
    ? { controller, points: await listControllerPoints(reader, [controllerId]) }
    : null;
}

export async function listFloorControllers(
  reader: Queryable,
  projectId: string,
  floor: string,
): Promise<Controller[]> {
  const rows = await reader
    .select()
    .from(controllers)
    .where(and(eq(controllers.projectId, projectId), eq(controllers.floor, floor)));
  return sortNaturally(rows, controller => controller.name);
}

export async function findPointCheck(
  reader: Queryable,
  checkId: string,
): Promise<PointCheck | undefined> {
  const [check] = await reader.select().from(pointChecks).where(eq(pointChecks.id, checkId));
  return check;
}

/** Returns the IDs of the checks that set the points' current statuses. */
export async function listCurrentCheckIds(
  reader: Queryable,
  pointIds: string[],
): Promise<string[]> {
  const rows = await reader
    .select({ checkId: points.statusOperationId })
    .from(points)
    .where(isInList(points.id, pointIds));
  return rows.flatMap(({ checkId }) => checkId ?? []);
}

/** Returns the newest first. */
export function listPointHistory(reader: Queryable, pointId: string): Promise<PointCheck[]> {
  return reader
    .select()
    .from(pointChecks)
    .where(eq(pointChecks.pointId, pointId))
    .orderBy(desc(pointChecks.checkedAt));
}

export function listOpenPunchTitles(
  reader: Queryable,
  controllerIds: string[],
): Promise<{ controllerId: string | null; title: string }[]> {
  return reader
    .select({ controllerId: punchItems.controllerId, title: punchItems.title })
    .from(punchItems)
    .where(
      and(
        isInList(punchItems.controllerId, controllerIds),
        inArray(punchItems.status, OPEN_PUNCH_STATUSES),
      ),
    );
}
