import { v4 as uuidV4 } from 'uuid';

import {
  commitOperations,
  createRecord,
  enqueueOperations,
  updateRecord,
  type OperationDraft,
  type OperationPayload,
} from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Controller } from '@/shared/database/schema/controllers';
import { pickChangedFields } from '@/shared/domain/changedFields';
import { splitIntoChunks } from '@/shared/domain/collections';
import { deriveControllerId } from '@/shared/domain/recordIds';
import { formatCount } from '@/shared/domain/text';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import type { ControllerFields } from '../domain/configurationForms';
import { findControllerByInstance, hasController } from '../infrastructure/configurationRepository';

export type ControllerUpdate = Omit<OperationPayload<'controllers.update'>, 'ids'>;

const MAX_IDS_PER_OPERATION = 500;

/** Adds a controller, or edits `controller`. Returns its ID. */
export function saveController(
  database: Database,
  {
    projectId,
    controller,
    fields,
  }: { projectId: string; controller: Controller | null; fields: ControllerFields },
): Promise<string> {
  return database.runTransaction(async transaction => {
    const duplicate = await findControllerByInstance(transaction, projectId, fields.deviceInstance);
    if (duplicate && duplicate.id !== controller?.id) {
      throw new UserFacingError(
        `Device instance ${fields.deviceInstance} is already used by ${duplicate.name}.`,
      );
    }
    if (controller) {
      await enqueueOperations(
        transaction,
        buildUpdateDrafts([controller], pickChangedFields(controller, fields)),
      );
      return controller.id;
    }
    // The derived ID is taken if the controller that was created with this instance has since been given another.
    const derivedId = deriveControllerId(projectId, fields.deviceInstance);
    const id = (await hasController(transaction, derivedId)) ? uuidV4() : derivedId;
    const row = { ...fields, id, externalId: id };
    await enqueueOperations(transaction, [
      {
        kind: 'controllers.create',
        projectId,
        recordId: id,
        summary: `Add controller ${fields.name}`,
        link: { type: 'controller', controllerId: id },
        payload: { rows: [row] },
        changes: [createRecord('controllers', { ...row, projectId })],
      },
    ]);
    return id;
  });
}

/** Sets `fields` on each of `controllers`, which belong to one project. */
export function updateControllers(
  database: Database,
  controllers: readonly Controller[],
  fields: ControllerUpdate,
): Promise<void> {
  return commitOperations(database, buildUpdateDrafts(controllers, fields));
}

function buildUpdateDrafts(
  controllers: readonly Controller[],
  fields: ControllerUpdate,
): OperationDraft[] {
  const [firstController] = controllers;
  if (!firstController || Object.values(fields).every(value => value === undefined)) {
    return [];
  }
  const isSingle = controllers.length === 1;
  return splitIntoChunks(
    controllers.map(controller => controller.id),
    MAX_IDS_PER_OPERATION,
  ).map(ids => ({
    kind: 'controllers.update',
    projectId: firstController.projectId,
    recordId: isSingle ? firstController.id : uuidV4(),
    summary: `Edit ${isSingle ? firstController.name : formatCount(ids.length, 'controller')}`,
    link: isSingle ? { type: 'controller', controllerId: firstController.id } : undefined,
    payload: { ...fields, ids },
    changes: ids.map(id => updateRecord('controllers', id, fields)),
  }));
}
