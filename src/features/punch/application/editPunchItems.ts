import { v4 as uuidV4 } from 'uuid';

import { createRecord, enqueueOperations, getServerTime, updateRecord } from '@/features/sync';
import type { Database, Queryable } from '@/shared/database/Database';
import type { PunchItem } from '@/shared/database/schema/punch';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import {
  commentSchema,
  EMPTY_PUNCH_FIELDS,
  parseInput,
  punchFieldsSchema,
  type PunchFields,
} from '../domain/punchForm';
import { addKnownAssignments } from '../infrastructure/assignmentRepository';
import { deleteCommentDraft } from '../infrastructure/draftRepository';
import { findPunchItem, listPunchItemsByIds } from '../infrastructure/punchQueries';

async function getPunchItem(reader: Queryable, punchItemId: string): Promise<PunchItem> {
  const item = await findPunchItem(reader, punchItemId);
  if (!item) {
    throw new UserFacingError('This punch item is no longer in the project.');
  }
  return item;
}

export function describeOperation(
  verb: string,
  item: Pick<PunchItem, 'id' | 'projectId' | 'title'>,
) {
  return {
    projectId: item.projectId,
    summary: `${verb}: ${item.title}`,
    link: { type: 'punchItem', punchItemId: item.id } as const,
  };
}

interface NewPunchItem {
  projectId: string;
  userId: string;
  fields: Partial<PunchFields> & Pick<PunchFields, 'title'>;
}

export async function enqueueItemCreation(
  transaction: Queryable,
  id: string,
  { projectId, userId, fields }: NewPunchItem,
): Promise<void> {
  const payload = parseInput(punchFieldsSchema, { ...EMPTY_PUNCH_FIELDS, ...fields });
  const item = {
    ...payload,
    id,
    projectId,
    createdById: userId,
    createdAt: await getServerTime(transaction),
  };
  await enqueueOperations(transaction, [
    {
      ...describeOperation('New punch item', item),
      kind: 'punchItems.create',
      recordId: id,
      payload,
      changes: [createRecord('punchItems', item)],
    },
  ]);
  if (payload.assigneeId === userId) {
    await addKnownAssignments(transaction, [id]);
  }
}

/** Creates a manual item and returns its ID. */
export async function createPunchItem(database: Database, newItem: NewPunchItem): Promise<string> {
  const id = uuidV4();
  await database.runTransaction(transaction => enqueueItemCreation(transaction, id, newItem));
  return id;
}

export async function enqueueItemUpdates(
  transaction: Queryable,
  { items, userId, fields }: { items: PunchItem[]; userId: string; fields: Partial<PunchFields> },
): Promise<void> {
  await enqueueOperations(
    transaction,
    items.map(item => ({
      ...describeOperation('Edit', item),
      kind: 'punchItems.update',
      recordId: item.id,
      payload: fields,
      changes: [updateRecord('punchItems', item.id, fields)],
    })),
  );
  if (fields.assigneeId === userId) {
    await addKnownAssignments(
      transaction,
      items.map(item => item.id),
    );
  }
}

export function assignPunchItems(
  database: Database,
  {
    punchItemIds,
    assigneeId,
    userId,
  }: { punchItemIds: string[]; assigneeId: string | null; userId: string },
): Promise<void> {
  return database.runTransaction(async transaction => {
    const items = await listPunchItemsByIds(transaction, punchItemIds);
    await enqueueItemUpdates(transaction, { items, userId, fields: { assigneeId } });
  });
}

interface NewComment {
  userId: string;
  text: string;
}

export async function enqueueComment(
  transaction: Queryable,
  item: PunchItem,
  { userId, text }: NewComment,
): Promise<void> {
  const payload = { punchItemId: item.id, text: parseInput(commentSchema, text) };
  const comment = {
    ...payload,
    id: uuidV4(),
    projectId: item.projectId,
    authorId: userId,
    createdAt: await getServerTime(transaction),
  };
  await enqueueOperations(transaction, [
    {
      ...describeOperation('Comment', item),
      kind: 'punchComments.create',
      recordId: comment.id,
      payload,
      changes: [createRecord('punchComments', comment)],
    },
  ]);
}

export function addPunchComment(
  database: Database,
  { punchItemId, ...comment }: NewComment & { punchItemId: string },
): Promise<void> {
  return database.runTransaction(async transaction => {
    await enqueueComment(transaction, await getPunchItem(transaction, punchItemId), comment);
    await deleteCommentDraft(transaction, punchItemId);
  });
}
