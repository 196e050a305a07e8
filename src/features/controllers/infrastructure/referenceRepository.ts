/** Finds the checkout records that refer to a controller or point, and so prevent its deletion. */
import { eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { listHeldCommands } from '@/features/bacnet';
import type { Queryable } from '@/shared/database/Database';
import { checklistResponses, installReviews } from '@/shared/database/schema/checklists';
import { commandRecords } from '@/shared/database/schema/commands';
import type { Controller } from '@/shared/database/schema/controllers';
import { photos } from '@/shared/database/schema/photos';
import { pointChecks, points, type Point } from '@/shared/database/schema/points';
import { punchItems } from '@/shared/database/schema/punch';

export const REFERENCE_TABLES = [
  checklistResponses,
  installReviews,
  pointChecks,
  points,
  punchItems,
  photos,
  commandRecords,
];

type Reference = [label: string, table: SQLiteTable, condition: SQL | undefined];

async function listExistingLabels(reader: Queryable, references: Reference[]): Promise<string[]> {
  const labels = [];
  for (const [label, table, condition] of references) {
    const rows = await reader
      .select({ found: sql`1` })
      .from(table)
      .where(condition)
      .limit(1);
    if (rows.length > 0) {
      labels.push(label);
    }
  }
  return labels;
}

/** Returns a label, such as "punch items", for each kind of record found. */
export async function listControllerReferences(
  reader: Queryable,
  { id, projectId }: Controller,
): Promise<string[]> {
  const pointIds = reader.select({ id: points.id }).from(points).where(eq(points.controllerId, id));
  const labels = await listExistingLabels(reader, [
    ['checklist answers', checklistResponses, eq(checklistResponses.controllerId, id)],
    ['install reviews', installReviews, eq(installReviews.controllerId, id)],
    ['point verdicts', pointChecks, inArray(pointChecks.pointId, pointIds)],
    [
      'punch items',
      punchItems,
      or(eq(punchItems.controllerId, id), inArray(punchItems.pointId, pointIds)),
    ],
    ['photos', photos, eq(photos.ownerId, id)],
  ]);
  const heldCommands = await listHeldCommands(reader, projectId);
  return heldCommands.some(({ record }) => record.controllerId === id)
    ? [...labels, 'values still commanded']
    : labels;
}

export function listPointReferences(reader: Queryable, { id }: Point): Promise<string[]> {
  return listExistingLabels(reader, [
    ['point verdicts', pointChecks, eq(pointChecks.pointId, id)],
    ['punch items', punchItems, eq(punchItems.pointId, id)],
  ]);
}
