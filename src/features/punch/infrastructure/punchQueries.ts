/** Reads for the punch list's screens. */
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { isInList } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { controllers, type Controller } from '@/shared/database/schema/controllers';
import { photos } from '@/shared/database/schema/photos';
import { points } from '@/shared/database/schema/points';
import { projectMembers } from '@/shared/database/schema/projects';
import {
  punchComments,
  punchItems,
  punchStatusChanges,
  type PunchItem,
} from '@/shared/database/schema/punch';
import { sortNaturally } from '@/shared/domain/text';

import type { PunchSummary } from '../domain/punchFilter';
import { buildTimeline } from '../domain/timeline';

export const PUNCH_SUMMARY_TABLES = [
  punchItems,
  punchComments,
  photos,
  controllers,
  points,
  projectMembers,
];
export const PUNCH_DETAIL_TABLES = [
  punchItems,
  punchComments,
  punchStatusChanges,
  controllers,
  points,
];

function selectSummaries(reader: Queryable, condition: SQL): Promise<PunchSummary[]> {
  return reader
    .select({
      ...getTableColumns(punchItems),
      controllerName: controllers.name,
      pointName: points.name,
      assigneeName: projectMembers.displayName,
      photoCount: reader.$count(photos, eq(photos.ownerId, punchItems.id)),
      commentCount: reader.$count(punchComments, eq(punchComments.punchItemId, punchItems.id)),
    })
    .from(punchItems)
    .leftJoin(controllers, eq(controllers.id, punchItems.controllerId))
    .leftJoin(points, eq(points.id, punchItems.pointId))
    .leftJoin(
      projectMembers,
      and(
        eq(projectMembers.projectId, punchItems.projectId),
        eq(projectMembers.userId, punchItems.assigneeId),
      ),
    )
    .where(condition);
}

export function listProjectPunchItems(
  reader: Queryable,
  projectId: string,
): Promise<PunchSummary[]> {
  return selectSummaries(reader, eq(punchItems.projectId, projectId));
}

export function listControllerPunchItems(
  reader: Queryable,
  controllerId: string,
): Promise<PunchSummary[]> {
  return selectSummaries(reader, eq(punchItems.controllerId, controllerId));
}

export function listPunchItemsByIds(
  reader: Queryable,
  punchItemIds: string[],
): Promise<PunchItem[]> {
  return reader.select().from(punchItems).where(isInList(punchItems.id, punchItemIds));
}

export async function findPunchItem(
  reader: Queryable,
  punchItemId: string,
): Promise<PunchItem | null> {
  const [item] = await listPunchItemsByIds(reader, [punchItemId]);
  return item ?? null;
}

export async function findPunchDetail(reader: Queryable, punchItemId: string) {
  const [row] = await reader
    .select({ item: punchItems, controller: controllers, point: points })
    .from(punchItems)
    .leftJoin(controllers, eq(controllers.id, punchItems.controllerId))
    .leftJoin(points, eq(points.id, punchItems.pointId))
    .where(eq(punchItems.id, punchItemId));
  if (!row) {
    return null;
  }
  const comments = await reader
    .select()
    .from(punchComments)
    .where(eq(punchComments.punchItemId, punchItemId));
  const statusChanges = await reader
    .select()
    .from(punchStatusChanges)
    .where(eq(punchStatusChanges.punchItemId, punchItemId));
  return { ...row, timeline: buildTimeline(row.item, comments, statusChanges) };
}

export type PunchDetail = NonNullable<Awaited<ReturnType<typeof findPunchDetail>>>;

export type ControllerName = Pick<Controller, 'id' | 'name' | 'model'>;

export async function listControllerNames(
  reader: Queryable,
  projectId: string,
): Promise<ControllerName[]> {
  const rows = await reader
    .select({ id: controllers.id, name: controllers.name, model: controllers.model })
    .from(controllers)
    .where(eq(controllers.projectId, projectId));
  return sortNaturally(rows, row => row.name);
}

export async function listPointNames(reader: Queryable, controllerId: string) {
  const rows = await reader
    .select({ id: points.id, name: points.name, description: points.description })
    .from(points)
    .where(eq(points.controllerId, controllerId));
  return sortNaturally(rows, row => row.name);
}
