import { v4 as uuidV4 } from 'uuid';

import { listControllerPoints } from '@/features/points';
import {
  createRecord,
  enqueueOperations,
  updateRecord,
  type OperationDraft,
} from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Controller } from '@/shared/database/schema/controllers';
import type { Point } from '@/shared/database/schema/points';
import { pickChangedFields } from '@/shared/domain/changedFields';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { derivePointId } from '@/shared/domain/recordIds';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import type { PointFields } from '../domain/configurationForms';

interface PointInput {
  controller: Controller;
  /** Null adds a point. */
  point: Point | null;
  fields: PointFields;
}

export function savePoint(
  database: Database,
  { controller, point, fields }: PointInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const otherPoints = (await listControllerPoints(transaction, [controller.id])).filter(
      ({ id }) => id !== point?.id,
    );
    const identifier = formatObjectIdentifier(fields);
    const duplicate = otherPoints.find(other => formatObjectIdentifier(other) === identifier);
    if (duplicate) {
      throw new UserFacingError(`${identifier} is already used by ${duplicate.name}.`);
    }
    await enqueueOperations(
      transaction,
      point
        ? buildUpdateDrafts(point, fields)
        : [buildCreateDraft(controller, fields, otherPoints)],
    );
  });
}

function buildCreateDraft(
  controller: Controller,
  fields: PointFields,
  otherPoints: readonly Point[],
): OperationDraft {
  // The derived ID is taken if the point that was created for this object has since been given another.
  const derivedId = derivePointId(controller.id, fields);
  const id = otherPoints.some(other => other.id === derivedId) ? uuidV4() : derivedId;
  const row = { ...fields, id, controllerId: controller.id, externalId: id };
  return {
    kind: 'points.create',
    projectId: controller.projectId,
    recordId: id,
    summary: `Add point ${fields.name} to ${controller.name}`,
    payload: { rows: [row] },
    changes: [createRecord('points', { ...row, projectId: controller.projectId })],
  };
}

function buildUpdateDrafts(point: Point, fields: PointFields): OperationDraft[] {
  const payload = pickChangedFields(point, fields);
  if (Object.keys(payload).length === 0) {
    return [];
  }
  return [
    {
      kind: 'points.update',
      projectId: point.projectId,
      recordId: point.id,
      summary: `Edit point ${fields.name}`,
      payload,
      changes: [updateRecord('points', point.id, payload)],
    },
  ];
}
