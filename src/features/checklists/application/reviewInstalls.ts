import { v4 as uuidV4 } from 'uuid';

import {
  createRecord,
  enqueueOperations,
  getServerTime,
  updateRecord,
  type OperationDraft,
} from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { SubmittedItem } from '@/shared/database/schema/checklists';
import type { Controller } from '@/shared/database/schema/controllers';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { describeMissingItems, summarizeChecklist } from '../domain/checklist';
import {
  getNextInstallStatus,
  isReturningAction,
  type InstallAction,
} from '../domain/installTransitions';
import type { ControllerChecklist } from '../infrastructure/checklistRepository';
import { requireChecklist } from './requireChecklist';

interface ReviewInput {
  userId: string;
  action: InstallAction;
  /** The controllers as the user saw them. */
  controllers: readonly Pick<Controller, 'id' | 'statusOperationId'>[];
  comment?: string;
}

const ACTION_VERBS: Record<InstallAction, string> = {
  submit: 'Submit',
  approve: 'Approve',
  reject: 'Reject',
  reopen: 'Reopen',
};

export const MAX_COMMENT_LENGTH = 2000;

/** Submits, approves, rejects or reopens all of `controllers`, or none. */
export async function reviewInstalls(
  database: Database,
  { userId, action, controllers, comment: enteredComment }: ReviewInput,
): Promise<void> {
  const comment = enteredComment?.trim() || null;
  if (isReturningAction(action) && comment === null) {
    throw new UserFacingError('Add a comment that tells the technician what to fix.');
  }
  await database.runTransaction(async transaction => {
    const createdAt = await getServerTime(transaction);
    const drafts: OperationDraft[] = [];
    for (const { id: controllerId, statusOperationId: baseOperationId } of controllers) {
      const checklist = await requireChecklist(transaction, controllerId);
      const { projectId, name, installStatus, statusOperationId, submissionId } =
        checklist.controller;
      const status = getNextInstallStatus(installStatus, action);
      if (status === null || statusOperationId !== baseOperationId) {
        throw new UserFacingError(`The status of ${name} has changed. Check it, then try again.`);
      }
      const id = uuidV4();
      const items = action === 'submit' ? freezeCompleteChecklist(checklist) : null;
      drafts.push({
        id,
        kind: 'installReviews.create',
        projectId,
        recordId: controllerId,
        summary: `${ACTION_VERBS[action]} ${name}`,
        link: { type: 'controller', controllerId },
        intendedStatus: status,
        payload: { controllerId, baseOperationId, action, comment },
        changes: [
          createRecord('installReviews', {
            id,
            projectId,
            controllerId,
            action,
            comment,
            items,
            authorId: userId,
            createdAt,
          }),
          updateRecord('controllers', controllerId, {
            installStatus: status,
            statusOperationId: id,
            isReturned: isReturningAction(action),
            submissionId: { submit: id, approve: submissionId, reject: null, reopen: null }[action],
          }),
        ],
      });
    }
    await enqueueOperations(transaction, drafts);
  });
}

function freezeCompleteChecklist({ controller, entries }: ControllerChecklist): SubmittedItem[] {
  const { itemCount, missingCount } = summarizeChecklist(entries);
  if (itemCount === 0) {
    throw new UserFacingError(
      `${controller.name} has no checklist. Ask your lead to choose a template.`,
    );
  }
  if (missingCount > 0) {
    throw new UserFacingError(describeMissingItems(missingCount));
  }
  return entries.map(entry => entry.item);
}
