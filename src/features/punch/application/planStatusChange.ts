import { createRecord, getServerTime, updateRecord, type RecordChange } from '@/features/sync';
import type { Queryable } from '@/shared/database/Database';
import type { PunchItem, PunchStatus } from '@/shared/database/schema/punch';

import { deriveStatusChangeId } from '../domain/automaticPunch';

interface StatusChange {
  item: PunchItem;
  toStatus: PunchStatus;
  operationId: string;
  userId: string;
  /** True if a verdict or checklist answer causes the change. */
  isAutomatic: boolean;
}

/** Returns the local changes that set an item's status and append to its history. */
export async function planStatusChange(
  reader: Queryable,
  { item, toStatus, operationId, userId, isAutomatic }: StatusChange,
): Promise<RecordChange[]> {
  return [
    updateRecord('punchItems', item.id, { status: toStatus, statusOperationId: operationId }),
    createRecord('punchStatusChanges', {
      id: deriveStatusChangeId(item.id, operationId),
      projectId: item.projectId,
      punchItemId: item.id,
      fromStatus: item.status,
      toStatus,
      isAutomatic,
      authorId: userId,
      createdAt: await getServerTime(reader),
    }),
  ];
}
