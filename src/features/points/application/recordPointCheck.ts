import { v4 as uuidV4 } from 'uuid';

import { planPointPunchChanges, type PunchPlan } from '@/features/punch';
import { createRecord, enqueueOperations, getServerTime, updateRecord } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Point } from '@/shared/database/schema/points';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { CHECK_STATUS_LABELS, describeDefect, type Verdict } from '../domain/verdict';

interface PointCheckInput {
  /** The point as the user saw it. Its statusOperationId is the verdict's base. */
  point: Point;
  verdict: Verdict;
  userId: string;
}

/** Records a verdict with its automatic punch change, and returns that change. */
export async function recordPointCheck(
  database: Database,
  { point, verdict, userId }: PointCheckInput,
): Promise<PunchPlan> {
  if (verdict.checkStatus === 'na' && !verdict.naReason) {
    throw new UserFacingError('N/A needs a reason.');
  }
  return database.runTransaction(async transaction => {
    const id = uuidV4();
    const { projectId, controllerId } = point;
    const { checkStatus, observedValue = null, liveValue = null, naReason = null } = verdict;
    const request = { pointId: point.id, baseOperationId: point.statusOperationId, ...verdict };
    const author = { checkedById: userId, checkedAt: await getServerTime(transaction) };
    const check = { id, projectId, ...request, ...author };
    const defect = describeDefect(point, verdict);
    const punchPlan = await planPointPunchChanges(transaction, point, check, defect);

    await enqueueOperations(transaction, [
      {
        id,
        kind: 'pointChecks.create',
        projectId,
        recordId: id,
        payload: {
          ...request,
          defect:
            checkStatus === 'fail'
              ? { ...defect, isCreatedOnDevice: punchPlan.action === 'create' }
              : undefined,
        },
        summary: `${CHECK_STATUS_LABELS[checkStatus]} on ${point.name}`,
        link: { type: 'point', controllerId, pointId: point.id },
        intendedStatus: checkStatus,
        changes: [
          createRecord('pointChecks', check),
          updateRecord('points', point.id, {
            checkStatus,
            observedValue,
            liveValue,
            naReason,
            ...author,
            statusOperationId: id,
          }),
          ...punchPlan.changes,
        ],
      },
    ]);
    return punchPlan;
  });
}
