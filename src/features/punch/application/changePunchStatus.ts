import { v4 as uuidV4 } from 'uuid';

import { enqueueOperations, updateRecord } from '@/features/sync';
import type { Database, Queryable } from '@/shared/database/Database';
import type { PunchItem, PunchStatus } from '@/shared/database/schema/punch';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { PUNCH_STATUS_LABELS } from '../domain/labels';
import { PUNCH_TRANSITIONS } from '../domain/lifecycle';
import { listPunchItemsByIds } from '../infrastructure/punchQueries';
import { findOpenPointItem } from '../infrastructure/automaticPunchRepository';
import { describeOperation } from './editPunchItems';
import { planStatusChange } from './planStatusChange';

interface StatusChangeRequest {
  punchItemIds: string[];
  toStatus: PunchStatus;
  userId: string;
}

/** Moves every item to toStatus, or none if one of them cannot move there. */
export function changePunchStatus(database: Database, request: StatusChangeRequest): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const item of await listPunchItemsByIds(transaction, request.punchItemIds)) {
      await enqueueStatusChange(transaction, item, request);
    }
  });
}

async function enqueueStatusChange(
  transaction: Queryable,
  item: PunchItem,
  { toStatus, userId }: StatusChangeRequest,
): Promise<void> {
  if (!PUNCH_TRANSITIONS[item.status][toStatus]) {
    throw new UserFacingError(
      `“${item.title}” is now ${PUNCH_STATUS_LABELS[item.status].toLowerCase()}, so it can’t move to that status.`,
    );
  }
  const operationId = uuidV4();
  const changes = await planStatusChange(transaction, {
    item,
    toStatus,
    operationId,
    userId,
    isAutomatic: false,
  });
  // A point has at most one open automatic item.
  if (
    toStatus === 'reopened' &&
    item.pointId &&
    (await findOpenPointItem(transaction, item.pointId))
  ) {
    changes.push(updateRecord('punchItems', item.id, { source: 'manual' }));
  }
  await enqueueOperations(transaction, [
    {
      ...describeOperation(PUNCH_STATUS_LABELS[toStatus], item),
      id: operationId,
      kind: 'punchStatusChanges.create',
      recordId: item.id,
      intendedStatus: toStatus,
      payload: { punchItemId: item.id, baseOperationId: item.statusOperationId, toStatus },
      changes,
    },
  ]);
}
