import { v4 as uuidV4 } from 'uuid';

import { planPunchReversal } from '@/features/punch';
import { createRecord, enqueueOperations, getServerTime, updateRecord } from '@/features/sync';
import type { Database } from '@/shared/database/Database';

import type { RecordedCheck } from './recordPointCheck';

/** Restores each point's previous status with a new operation. The undone verdict stays in history. */
export function undoPointChecks(
  database: Database,
  checks: RecordedCheck[],
  userId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const undoneAt = await getServerTime(transaction);
    for (const { id: undoneCheckId, previousPoint, punchPlan } of checks) {
      const id = uuidV4();
      const {
        id: pointId,
        projectId,
        controllerId,
        checkStatus,
        observedValue,
        liveValue,
        naReason,
        checkedById,
        checkedAt,
      } = previousPoint;
      const restoredFields = { checkStatus, observedValue, liveValue, naReason };
      await enqueueOperations(transaction, [
        {
          id,
          kind: 'pointChecks.undo',
          projectId,
          recordId: id,
          payload: { undoneCheckId },
          summary: `Undo on ${previousPoint.name}`,
          link: { type: 'point', controllerId, pointId },
          intendedStatus: checkStatus,
          changes: [
            createRecord('pointChecks', {
              id,
              projectId,
              pointId,
              ...restoredFields,
              baseOperationId: undoneCheckId,
              isUndo: true,
              checkedById: userId,
              checkedAt: undoneAt,
            }),
            updateRecord('points', pointId, {
              ...restoredFields,
              checkedById,
              checkedAt,
              statusOperationId: id,
            }),
            ...(await planPunchReversal(transaction, {
              plan: punchPlan,
              undoneCheckId,
              operationId: id,
              userId,
            })),
          ],
        },
      ]);
    }
  });
}
