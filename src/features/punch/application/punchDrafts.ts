/** The punch form's draft, which is stored on each change so that it survives the app being killed. */
import { v4 as uuidV4 } from 'uuid';

import { attachDraftPhotos, discardDraftPhotos } from '@/features/photos';
import type { Database, Queryable } from '@/shared/database/Database';
import type { PunchItem } from '@/shared/database/schema/punch';
import type { PunchDraft } from '@/shared/database/schema/punchDevice';

import {
  EMPTY_PUNCH_FIELDS,
  getChangedFields,
  getPunchFields,
  parseInput,
  punchFieldsSchema,
  type PunchFields,
} from '../domain/punchForm';
import { deleteDraft, findDraft, listNewItemDrafts } from '../infrastructure/draftRepository';
import { findPunchItem } from '../infrastructure/punchQueries';
import { enqueueItemCreation, enqueueItemUpdates } from './editPunchItems';

export interface PunchFormTarget {
  /** The item or draft to edit. Omit it for a new item. */
  punchItemId?: string;
  /** The initial values of a new item. */
  prefill?: Partial<PunchFields>;
}

export interface OpenedDraft {
  draft: PunchDraft;
  /** Null for a new item. */
  item: PunchItem | null;
  isRestored: boolean;
}

/** Restores the stored draft of `punchItemId`, or of a new item with the same `prefill`, or starts one. */
export async function openDraft(
  reader: Queryable,
  projectId: string,
  { punchItemId, prefill }: PunchFormTarget,
): Promise<OpenedDraft> {
  const item = punchItemId ? await findPunchItem(reader, punchItemId) : null;
  const initialFields = item ? getPunchFields(item) : { ...EMPTY_PUNCH_FIELDS, ...prefill };
  const storedDraft = punchItemId
    ? await findDraft(reader, punchItemId)
    : (await listNewItemDrafts(reader, projectId)).find(draft =>
        isEmpty(getChangedFields(draft.initialFields, initialFields)),
      );
  const draft = storedDraft ?? {
    punchItemId: item?.id ?? uuidV4(),
    projectId,
    initialFields,
    fields: initialFields,
  };
  return { draft, item, isRestored: Boolean(storedDraft) };
}

/** Creates or updates the draft's item, and deletes the draft. */
export function submitDraft(database: Database, draft: PunchDraft, userId: string): Promise<void> {
  const { punchItemId, projectId, initialFields } = draft;
  return database.runTransaction(async transaction => {
    const fields = parseInput(punchFieldsSchema, draft.fields);
    const changedFields = getChangedFields(initialFields, fields);
    const item = await findPunchItem(transaction, punchItemId);
    if (!item) {
      await enqueueItemCreation(transaction, punchItemId, { projectId, userId, fields });
      await attachDraftPhotos(transaction, {
        owner: { projectId, ownerType: 'punch', ownerId: punchItemId, name: fields.title },
        userId,
      });
    } else if (!isEmpty(changedFields)) {
      await enqueueItemUpdates(transaction, { items: [item], userId, fields: changedFields });
    }
    await deleteDraft(transaction, punchItemId);
  });
}

export function discardDraft(database: Database, punchItemId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    await discardDraftPhotos(transaction, punchItemId);
    await deleteDraft(transaction, punchItemId);
  });
}

function isEmpty(fields: Partial<PunchFields>): boolean {
  return Object.keys(fields).length === 0;
}
