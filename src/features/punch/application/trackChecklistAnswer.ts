/** A response has one item, which a recurring problem reopens, so every device derives the same ID. */
import { createRecord, getServerTime, type RecordChange } from '@/features/sync';
import type { ApiSchemas } from '@/shared/api/Api';
import type { Queryable } from '@/shared/database/Database';
import { truncateText } from '@/shared/domain/text';

import { deriveAutomaticPunchId } from '../domain/automaticPunch';
import { isOpenStatus } from '../domain/lifecycle';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../domain/punchForm';
import { findPunchItem } from '../infrastructure/punchQueries';
import { enqueueComment } from './editPunchItems';
import { planStatusChange } from './planStatusChange';

interface ChecklistAnswer {
  responseId: string;
  /** The ID of the operation that records the answer. */
  operationId: string;
  userId: string;
}

interface ChecklistProblem extends ChecklistAnswer {
  projectId: string;
  controllerId: string;
  title: string;
  description: string;
}

interface PreparedProblem {
  punchItemId: string;
  /** For the answer's operation. */
  changes: RecordChange[];
  /** For the answer's payload. */
  defect: ApiSchemas['DefectRequest'];
}

/** Returns what leaves the response's item open, creating or reopening it where needed. */
export async function prepareChecklistProblem(
  reader: Queryable,
  problem: ChecklistProblem,
): Promise<PreparedProblem> {
  const { projectId, controllerId, responseId, operationId, userId } = problem;
  const punchItemId = deriveAutomaticPunchId(responseId, null);
  const item = await findPunchItem(reader, punchItemId);
  const text = {
    title: truncateText(problem.title, MAX_TITLE_LENGTH),
    description: truncateText(problem.description, MAX_DESCRIPTION_LENGTH),
  };

  let changes: RecordChange[] = [];
  if (!item) {
    changes = [
      createRecord('punchItems', {
        ...text,
        id: punchItemId,
        projectId,
        controllerId,
        checklistResponseId: responseId,
        source: 'checklist_fail',
        createdById: userId,
        createdAt: await getServerTime(reader),
      }),
    ];
  } else if (!isOpenStatus(item.status)) {
    changes = await planStatusChange(reader, {
      item,
      toStatus: 'reopened',
      operationId,
      userId,
      isAutomatic: true,
    });
  }
  return { punchItemId, changes, defect: { ...text, isCreatedOnDevice: !item } };
}

/** Returns the changes that resolve the response's item. They are empty if it has no open one. */
export async function prepareChecklistFix(
  reader: Queryable,
  { responseId, operationId, userId }: ChecklistAnswer,
): Promise<RecordChange[]> {
  const item = await findPunchItem(reader, deriveAutomaticPunchId(responseId, null));
  if (!item || !isOpenStatus(item.status)) {
    return [];
  }
  return planStatusChange(reader, {
    item,
    toStatus: 'resolved',
    operationId,
    userId,
    isAutomatic: true,
  });
}

/** Adds `note` as a comment on the response's item, if it has an open one. */
export async function enqueueChecklistNote(
  transaction: Queryable,
  { responseId, userId, note }: { responseId: string; userId: string; note: string },
): Promise<void> {
  const item = await findPunchItem(transaction, deriveAutomaticPunchId(responseId, null));
  if (item && isOpenStatus(item.status)) {
    await enqueueComment(transaction, item, { userId, text: note });
  }
}
