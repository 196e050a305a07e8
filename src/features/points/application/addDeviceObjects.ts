import { v4 as uuidV4 } from 'uuid';

import type { DeviceObject } from '@/features/bacnet';
import { createRecord, enqueueOperations } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Controller } from '@/shared/database/schema/controllers';
import { splitIntoChunks } from '@/shared/domain/collections';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { derivePointId } from '@/shared/domain/recordIds';
import { formatCount, truncateText } from '@/shared/domain/text';

import { listUnknownObjects } from '../domain/auditFindings';
import { listControllerPoints } from '../infrastructure/pointRepository';

const MAX_ROWS_PER_OPERATION = 500;

/** Adds the objects that the controller has no point for. stateTexts is keyed by formatObjectIdentifier. */
export function addDeviceObjects(
  database: Database,
  controller: Controller,
  objects: DeviceObject[],
  stateTexts: ReadonlyMap<string, string[]>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const { id: controllerId, projectId } = controller;
    const points = await listControllerPoints(transaction, [controllerId]);
    const takenIds = new Set(points.map(point => point.id));
    const rows = listUnknownObjects(points, objects).map(object => {
      const key = formatObjectIdentifier(object);
      const derivedId = derivePointId(controllerId, object);
      return {
        id: takenIds.has(derivedId) ? uuidV4() : derivedId,
        controllerId,
        externalId: key,
        name: truncateText(object.name?.trim() || key, 255),
        objectType: object.objectType,
        objectInstance: object.objectInstance,
        units: object.units,
        stateTexts: stateTexts
          .get(key)
          ?.slice(0, 256)
          .map(text => truncateText(text, 120)),
      };
    });
    await enqueueOperations(
      transaction,
      splitIntoChunks(rows, MAX_ROWS_PER_OPERATION).map(chunk => ({
        kind: 'points.create',
        projectId,
        recordId: uuidV4(),
        payload: { rows: chunk },
        summary: `Add ${formatCount(chunk.length, 'point')} to ${controller.name}`,
        changes: chunk.map(row => createRecord('points', { ...row, projectId })),
      })),
    );
  });
}
