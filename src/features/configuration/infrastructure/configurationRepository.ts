import { and, count, eq, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { isInList } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import {
  checklistItemTemplates,
  checklistResponses,
  checklistTemplates,
  installReviews,
} from '@/shared/database/schema/checklists';
import { type Controller, controllers } from '@/shared/database/schema/controllers';
import { photos } from '@/shared/database/schema/photos';
import { type Point, pointChecks, points } from '@/shared/database/schema/points';
import { projects } from '@/shared/database/schema/projects';
import { punchItems } from '@/shared/database/schema/punch';
import { splitIntoChunks } from '@/shared/domain/collections';
import { sortNaturally } from '@/shared/domain/text';

import type { ProjectConfiguration } from '../domain/planImport';
import { ignoreProgress } from '../domain/progress';
import type { TemplateWithItems } from '../domain/reuse';

const CONTROLLERS_PER_READ = 25;

export interface ReusableProject {
  id: string;
  name: string;
  siteName: string;
  controllerCount: number;
}

export const CHECKOUT_TABLES = [
  pointChecks,
  checklistResponses,
  installReviews,
  punchItems,
  photos,
];

export function listControllers(reader: Queryable, projectId: string): Promise<Controller[]> {
  return reader
    .select()
    .from(controllers)
    .where(eq(controllers.projectId, projectId))
    .orderBy(controllers.deviceInstance);
}

/** Reads points in batches, so that a large project does not block the screen. */
export async function readProjectConfiguration(
  reader: Queryable,
  projectId: string,
  reportProgress = ignoreProgress,
): Promise<ProjectConfiguration> {
  const controllerRows = await listControllers(reader, projectId);
  const idBatches = splitIntoChunks(
    controllerRows.map(({ id }) => id),
    CONTROLLERS_PER_READ,
  );
  const pointBatches: Point[][] = [];
  for (const ids of idBatches) {
    await reportProgress(pointBatches.length / idBatches.length);
    pointBatches.push(
      await reader
        .select()
        .from(points)
        .where(isInList(points.controllerId, ids))
        .orderBy(points.objectType, points.objectInstance),
    );
  }
  return { controllers: controllerRows, points: pointBatches.flat() };
}

/** Also true for punch items and photos on a controller or point, which Replace would orphan. */
export async function hasRecordedCheckout(reader: Queryable, projectId: string): Promise<boolean> {
  async function hasRow(
    table: SQLiteTable & { projectId: SQLiteColumn },
    condition?: SQL,
  ): Promise<boolean> {
    const rows = await reader
      .select({ projectId: table.projectId })
      .from(table)
      .where(and(eq(table.projectId, projectId), condition))
      .limit(1);
    return rows.length > 0;
  }
  return (
    (await hasRow(pointChecks)) ||
    (await hasRow(checklistResponses)) ||
    (await hasRow(installReviews)) ||
    (await hasRow(
      punchItems,
      or(isNotNull(punchItems.controllerId), isNotNull(punchItems.pointId)),
    )) ||
    hasRow(photos, eq(photos.ownerType, 'controller'))
  );
}

export async function listTemplates(
  reader: Queryable,
  projectId: string,
): Promise<TemplateWithItems[]> {
  const templates = await reader
    .select()
    .from(checklistTemplates)
    .where(eq(checklistTemplates.projectId, projectId));
  const items = await reader
    .select()
    .from(checklistItemTemplates)
    .where(
      and(
        eq(checklistItemTemplates.projectId, projectId),
        eq(checklistItemTemplates.isRemoved, false),
      ),
    )
    .orderBy(checklistItemTemplates.order);
  return templates.map(template => ({
    ...template,
    items: items.filter(item => item.templateId === template.id),
  }));
}

/** The user's other projects that have controllers. */
export async function listReusableProjects(
  reader: Queryable,
  projectId: string,
): Promise<ReusableProject[]> {
  const rows = await reader
    .select({
      id: projects.id,
      name: projects.name,
      siteName: projects.siteName,
      controllerCount: count(),
    })
    .from(projects)
    .innerJoin(controllers, eq(controllers.projectId, projects.id))
    .where(ne(projects.id, projectId))
    .groupBy(projects.id);
  return sortNaturally(rows, ({ name }) => name);
}
