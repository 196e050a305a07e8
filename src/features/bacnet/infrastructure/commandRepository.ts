import { and, eq, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Queryable } from '@/shared/database/Database';
import { type CommandRecord, commandRecords } from '@/shared/database/schema/commands';
import { type Controller, controllers } from '@/shared/database/schema/controllers';
import { type Point, points } from '@/shared/database/schema/points';
import { projectMembers } from '@/shared/database/schema/projects';

export interface HeldCommand {
  record: CommandRecord;
  /** Null if it has been deleted from the project. */
  controller: Controller | null;
  /** Null for an object that is not in the design. */
  point: Point | null;
  authorName: string | null;
}

export const HELD_COMMAND_TABLES = [commandRecords, controllers, points, projectMembers];

/** Returns the commands that no record has released or replaced, oldest first. */
export function listHeldCommands(reader: Queryable, projectId: string): Promise<HeldCommand[]> {
  const laterRecords = alias(commandRecords, 'later_records');
  const laterRecord = reader
    .select({ id: laterRecords.id })
    .from(laterRecords)
    .where(eq(laterRecords.previousRecordId, commandRecords.id));
  return reader
    .select({
      record: commandRecords,
      controller: controllers,
      point: points,
      authorName: projectMembers.displayName,
    })
    .from(commandRecords)
    .leftJoin(controllers, eq(controllers.id, commandRecords.controllerId))
    .leftJoin(
      points,
      and(
        eq(points.controllerId, commandRecords.controllerId),
        eq(points.objectType, commandRecords.objectType),
        eq(points.objectInstance, commandRecords.objectInstance),
      ),
    )
    .leftJoin(
      projectMembers,
      and(
        eq(projectMembers.projectId, projectId),
        eq(projectMembers.userId, commandRecords.recordedById),
      ),
    )
    .where(
      and(
        eq(commandRecords.projectId, projectId),
        eq(commandRecords.event, 'commanded'),
        notExists(laterRecord),
      ),
    )
    .orderBy(commandRecords.recordedAt);
}
