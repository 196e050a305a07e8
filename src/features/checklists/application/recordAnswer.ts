import { v4 as uuidV4 } from 'uuid';

import {
  enqueueChecklistNote,
  prepareChecklistFix,
  prepareChecklistProblem,
} from '@/features/punch';
import {
  createRecord,
  enqueueOperations,
  getServerTime,
  updateRecord,
  type RecordChange,
} from '@/features/sync';
import type { ApiSchemas } from '@/shared/api/Api';
import type { Database, Queryable } from '@/shared/database/Database';
import type { ChecklistResponse } from '@/shared/database/schema/checklists';
import type { Controller } from '@/shared/database/schema/controllers';
import { pickChangedFields } from '@/shared/domain/changedFields';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { describeProblem, isAnswered, isFailing, normalizeValue } from '../domain/answers';
import type { ChecklistEntry } from '../domain/checklist';
import { isChecklistLocked } from '../domain/installTransitions';
import type { ControllerChecklist } from '../infrastructure/checklistRepository';
import { requireChecklist } from './requireChecklist';

export type AnswerFields = Partial<Pick<ChecklistResponse, 'value' | 'hasProblem' | 'note'>>;

interface AnswerInput {
  userId: string;
  controllerId: string;
  itemId: string;
  /** With no fields, only the response is created, so that it can own a photo. */
  fields: AnswerFields;
}

const EMPTY_ANSWER = { value: null, hasProblem: false, note: null };

/** Saves an answer and creates or resolves its punch item. It queues nothing if no field changes. */
export function recordAnswer(
  database: Database,
  { userId, controllerId, itemId, fields: enteredFields }: AnswerInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const checklist = await requireChecklist(transaction, controllerId);
    const { controller } = checklist;
    const entry = checklist.entries.find(({ item }) => item.id === itemId);
    if (!entry) {
      throw new UserFacingError('This item is no longer in the checklist.');
    }
    const fields = normalizeFields(entry, enteredFields);
    const isUnchanged =
      Object.keys(pickChangedFields<AnswerFields>(entry.response ?? EMPTY_ANSWER, fields))
        .length === 0;
    if (isUnchanged && (entry.response || Object.keys(fields).length > 0)) {
      return;
    }
    if (isChecklistLocked(controller.installStatus)) {
      throw new UserFacingError(
        `${controller.name} is ${controller.installStatus}, so its answers are locked.`,
      );
    }

    const operation = { operationId: uuidV4(), userId };
    const isAnswerChanged = 'value' in fields || 'hasProblem' in fields;
    const identity = {
      id: entry.responseId,
      projectId: controller.projectId,
      controllerId,
      itemTemplateId: itemId,
    };
    const author =
      entry.response && !isAnswerChanged
        ? { answeredById: entry.response.answeredById, answeredAt: entry.response.answeredAt }
        : { answeredById: userId, answeredAt: await getServerTime(transaction) };
    const response = { ...EMPTY_ANSWER, ...entry.response, ...identity, ...author, ...fields };
    const punch = isAnswerChanged
      ? await trackProblem(transaction, controller, { ...entry, response }, operation)
      : { changes: [] };

    await enqueueOperations(transaction, [
      {
        id: operation.operationId,
        kind: 'checklistResponses.create',
        projectId: controller.projectId,
        recordId: entry.responseId,
        summary: `${entry.item.label} on ${controller.name}`,
        link: { type: 'controller', controllerId },
        payload: { controllerId, itemTemplateId: itemId, ...fields, defect: punch.defect },
        changes: [
          createRecord('checklistResponses', { ...identity, ...author, ...fields }),
          ...startInstall(checklist),
          ...punch.changes,
        ],
      },
    ]);
    // A note is usually typed after the problem that created the punch item.
    if (fields.note && !isAnswerChanged) {
      await enqueueChecklistNote(transaction, {
        responseId: entry.responseId,
        userId,
        note: fields.note,
      });
    }
  });
}

function normalizeFields({ item }: ChecklistEntry, fields: AnswerFields): AnswerFields {
  return {
    ...fields,
    ...(fields.value != null && { value: normalizeValue(item.type, fields.value) }),
    ...(fields.note != null && { note: fields.note.trim() || null }),
  };
}

function startInstall({ controller, template }: ControllerChecklist): RecordChange[] {
  if (controller.installStatus !== 'not_started') {
    return [];
  }
  // The template is stored, so that a later change of name or equipment type does not select another.
  return [
    updateRecord('controllers', controller.id, {
      installStatus: 'in_progress',
      checklistTemplateId: template?.id,
    }),
  ];
}

async function trackProblem(
  transaction: Queryable,
  controller: Controller,
  entry: ChecklistEntry,
  operation: { operationId: string; userId: string },
): Promise<{ changes: RecordChange[]; defect?: ApiSchemas['DefectRequest'] }> {
  const { responseId } = entry;
  if (isFailing(entry)) {
    return prepareChecklistProblem(transaction, {
      ...operation,
      projectId: controller.projectId,
      controllerId: controller.id,
      responseId,
      title: `${controller.name}: ${entry.item.label}`,
      description: [describeProblem(entry), entry.response?.note].filter(Boolean).join('\n'),
    });
  }
  return {
    changes: isAnswered(entry)
      ? await prepareChecklistFix(transaction, { ...operation, responseId })
      : [],
  };
}
