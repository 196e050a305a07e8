import { updateProject } from '@/features/projects';
import { commitOperations, updateRecord } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Point } from '@/shared/database/schema/points';
import type { Project } from '@/shared/database/schema/projects';

/** Null removes the point's own tolerance. */
export function savePointTolerance(
  database: Database,
  point: Point,
  tolerance: string | null,
): Promise<void> {
  const payload = { tolerance };
  return commitOperations(database, [
    {
      kind: 'points.update',
      projectId: point.projectId,
      recordId: point.id,
      payload,
      summary: `Change the tolerance of ${point.name}`,
      changes: [updateRecord('points', point.id, payload)],
    },
  ]);
}

/** Null returns the unit to its default. */
export function saveUnitTolerance(
  database: Database,
  project: Project,
  units: string,
  tolerance: string | null,
): Promise<void> {
  const entries = Object.entries({ ...project.tolerances, [units]: tolerance ?? '' }).filter(
    ([, value]) => value !== '',
  );
  return updateProject(database, project, { tolerances: Object.fromEntries(entries) });
}
