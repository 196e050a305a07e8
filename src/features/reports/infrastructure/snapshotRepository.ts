import { and, eq, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { listHeldCommands } from '@/features/bacnet';
import { listControllerChecklists } from '@/features/checklists';
import { getSyncState } from '@/features/sync';
import type { Queryable } from '@/shared/database/Database';
import { installReviews } from '@/shared/database/schema/checklists';
import { controllers } from '@/shared/database/schema/controllers';
import { photos } from '@/shared/database/schema/photos';
import { pointChecks, points } from '@/shared/database/schema/points';
import { projectMembers, projects } from '@/shared/database/schema/projects';
import { punchItems } from '@/shared/database/schema/punch';
import { sortNaturally } from '@/shared/domain/text';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import type { DeviceReportKind, ReportRequest } from '../domain/reportKinds';

export type Snapshot = Awaited<ReturnType<typeof readSnapshot>>;

/** Reads everything that a device report says. One transaction keeps a sync from changing it midway. */
export async function readSnapshot(
  transaction: Queryable,
  request: ReportRequest<DeviceReportKind>,
) {
  const { projectId, controllerId } = request;
  const isInScope = (projectColumn: SQLiteColumn, controllerColumn: SQLiteColumn) =>
    and(
      eq(projectColumn, projectId),
      controllerId ? eq(controllerColumn, controllerId) : undefined,
    );

  const [project] = await transaction.select().from(projects).where(eq(projects.id, projectId));
  const scopedControllers = await transaction
    .select()
    .from(controllers)
    .where(isInScope(controllers.projectId, controllers.id));
  if (!project || (controllerId && scopedControllers.length === 0)) {
    throw new UserFacingError('This project or controller is no longer on the device.');
  }
  const members = await transaction
    .select()
    .from(projectMembers)
    .where(eq(projectMembers.projectId, projectId));
  const checklists = await listControllerChecklists(transaction, projectId, scopedControllers);
  const heldCommands = await listHeldCommands(transaction, projectId);

  return {
    request,
    project,
    lastSyncedAt: (await getSyncState(transaction)).lastSyncedAt,
    memberNames: new Map(members.map(member => [member.userId, member.displayName])),
    controllers: sortNaturally(scopedControllers, controller => controller.name),
    points: await transaction
      .select({
        point: points,
        check: {
          id: pointChecks.id,
          tolerance: pointChecks.tolerance,
          steps: pointChecks.steps,
          note: pointChecks.note,
        },
      })
      .from(points)
      .leftJoin(pointChecks, eq(pointChecks.id, points.statusOperationId))
      .where(isInScope(points.projectId, points.controllerId))
      .orderBy(points.objectType, points.objectInstance),
    punchItems: await transaction
      .select()
      .from(punchItems)
      .where(isInScope(punchItems.projectId, punchItems.controllerId))
      .orderBy(sql`${punchItems.number} nulls last`, punchItems.createdAt),
    heldCommands: heldCommands
      .map(({ record }) => record)
      .filter(command => !controllerId || command.controllerId === controllerId),
    checklists: new Map(checklists.map(({ controller, entries }) => [controller.id, entries])),
    reviews: await transaction
      .select()
      .from(installReviews)
      .where(isInScope(installReviews.projectId, installReviews.controllerId))
      .orderBy(installReviews.createdAt),
    photos: await transaction
      .select()
      .from(photos)
      .where(eq(photos.projectId, projectId))
      .orderBy(photos.takenAt),
  };
}
