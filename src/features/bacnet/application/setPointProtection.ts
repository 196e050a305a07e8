import { commitOperations, updateRecord } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Point } from '@/shared/database/schema/points';

export function setPointProtection(
  database: Database,
  point: Point,
  isProtected: boolean,
): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'points.update',
      projectId: point.projectId,
      recordId: point.id,
      summary: `${isProtected ? 'Protect' : 'Unprotect'} ${point.name}`,
      link: { type: 'point', controllerId: point.controllerId, pointId: point.id },
      payload: { isProtected },
      changes: [updateRecord('points', point.id, { isProtected })],
    },
  ]);
}
