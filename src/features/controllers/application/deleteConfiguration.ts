import { listControllerPoints } from '@/features/points';
import { deleteRecord, enqueueOperations } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Controller } from '@/shared/database/schema/controllers';
import type { Point } from '@/shared/database/schema/points';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import {
  listControllerReferences,
  listPointReferences,
} from '../infrastructure/referenceRepository';

function requireNoReferences(name: string, [label]: string[]): void {
  if (label !== undefined) {
    throw new UserFacingError(`${name} can’t be deleted, because it has ${label}.`);
  }
}

/** Also deletes the controller's points. */
export function deleteController(database: Database, controller: Controller): Promise<void> {
  const { id, projectId, name } = controller;
  return database.runTransaction(async transaction => {
    requireNoReferences(name, await listControllerReferences(transaction, controller));
    const points = await listControllerPoints(transaction, [id]);
    await enqueueOperations(transaction, [
      {
        kind: 'controllers.deleteUnused',
        projectId,
        recordId: id,
        summary: `Delete controller ${name}`,
        payload: {},
        changes: [
          deleteRecord('controllers', id),
          ...points.map(point => deleteRecord('points', point.id)),
        ],
      },
    ]);
  });
}

export function deletePoint(database: Database, point: Point): Promise<void> {
  const { id, projectId, name } = point;
  return database.runTransaction(async transaction => {
    requireNoReferences(name, await listPointReferences(transaction, point));
    await enqueueOperations(transaction, [
      {
        kind: 'points.deleteUnused',
        projectId,
        recordId: id,
        summary: `Delete point ${name}`,
        payload: {},
        changes: [deleteRecord('points', id)],
      },
    ]);
  });
}
