import { v4 as uuidV4 } from 'uuid';

import { planPunchReversal } from '@/features/punch';
import { createRecord, enqueueOperations, getServerTime, updateRecord } from '@/features/sync';
import type { Database, Queryable } from '@/shared/database/Database';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { findPointCheck, listCurrentCheckIds } from '../infrastructure/pointRepository';
import type { RecordedCheck } from './recordPointCheck';

/**
 * Restores each point's previous status with a new operation. The undone verdict stays in history.
 * As on the server, a verdict that another has replaced is not undone.
 */
export function undoPointChecks(
  database: Database,
  checks: RecordedCheck[],
  userId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const currentIds = await listCurrentCheckIds(
      transaction,
      checks.map(check => check.previousPoint.id),
    );
    const currentChecks = checks.filter(check => currentIds.includes(check.id));
    if (currentChecks.length === 0) {
      throw new UserFacingError('Another verdict has replaced yours, so there is nothing to undo.');
    }
    for (const check of currentChecks) {
      await enqueueUndo(transaction, check, userId);
    }
  });
}

async function enqueueUndo(
  transaction: Queryable,
  { id: undoneCheckId, previousPoint, punchPlan }: RecordedCheck,
  userId: string,
): Promise<void> {
  const id = uuidV4();
  const { id: pointId, projectId, controllerId, statusOperationId } = previousPoint;
  const { checkStatus, observedValue, liveValue, naReason, checkedById, checkedAt } = previousPoint;
  const restoredFields = { checkStatus, observedValue, liveValue, naReason };
  const previousCheck = statusOperationId
    ? await findPointCheck(transaction, statusOperationId)
    : undefined;
  const { note = null, tolerance = null, steps = null } = previousCheck ?? {};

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
          note,
          tolerance,
          steps,
          baseOperationId: undoneCheckId,
          isUndo: true,
          checkedById: userId,
          checkedAt: await getServerTime(transaction),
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
