import { v4 as uuidV4 } from 'uuid';

import { planPointPunchChanges, type PunchPlan } from '@/features/punch';
import { createRecord, enqueueOperations, getServerTime, updateRecord } from '@/features/sync';
import type { Database, Queryable } from '@/shared/database/Database';
import type { Point } from '@/shared/database/schema/points';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { CHECK_STATUS_LABELS, describeDefect, type Verdict } from '../domain/verdict';

interface PointCheckInput {
  /** The point as the user saw it. Its statusOperationId is the verdict's base. */
  point: Point;
  verdict: Verdict;
  userId: string;
}

export interface RecordedCheck {
  id: string;
  checkStatus: Verdict['checkStatus'];
  /** The point before the verdict, which Undo restores. */
  previousPoint: Point;
  punchPlan: PunchPlan;
}

/** Records a verdict with its automatic punch change. */
export function recordPointCheck(
  database: Database,
  input: PointCheckInput,
): Promise<RecordedCheck> {
  return database.runTransaction(transaction => enqueuePointCheck(transaction, input));
}

/** Sets every point to N/A with one reason, or none of them. */
export function recordNotApplicable(
  database: Database,
  { points, naReason, userId }: { points: Point[]; naReason: string; userId: string },
): Promise<RecordedCheck[]> {
  return database.runTransaction(async transaction => {
    const checks: RecordedCheck[] = [];
    for (const point of points) {
      checks.push(
        await enqueuePointCheck(transaction, {
          point,
          verdict: { checkStatus: 'na', naReason },
          userId,
        }),
      );
    }
    return checks;
  });
}

async function enqueuePointCheck(
  transaction: Queryable,
  { point, verdict, userId }: PointCheckInput,
): Promise<RecordedCheck> {
  const { checkStatus, observedValue = null, liveValue = null, naReason = null } = verdict;
  if (checkStatus === 'na' && !naReason) {
    throw new UserFacingError('N/A needs a reason.');
  }
  const id = uuidV4();
  const { projectId, controllerId } = point;
  const request = { pointId: point.id, baseOperationId: point.statusOperationId, ...verdict };
  const author = { checkedById: userId, checkedAt: await getServerTime(transaction) };
  const check = { id, projectId, ...request, ...author };
  const defect = describeDefect(point, verdict);
  const punchPlan = await planPointPunchChanges(transaction, point, check, defect);
  const isCreatedOnDevice = punchPlan.action === 'create';

  await enqueueOperations(transaction, [
    {
      id,
      kind: 'pointChecks.create',
      projectId,
      recordId: id,
      payload:
        checkStatus === 'fail' ? { ...request, defect: { ...defect, isCreatedOnDevice } } : request,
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
  return { id, checkStatus, previousPoint: point, punchPlan };
}
