import { createRecord, type RecordChange } from '@/features/sync';
import type { Queryable } from '@/shared/database/Database';
import type { Point, PointCheck } from '@/shared/database/schema/points';

import { deriveAutomaticPunchId, getAutomaticPunchAction } from '../domain/automaticPunch';
import { findOpenPointItem } from '../infrastructure/automaticPunchRepository';
import { planStatusChange } from './planStatusChange';

export interface PunchPlan {
  action: 'create' | 'resolve' | 'none';
  /** The point's automatic item, if the verdict created it, resolved it or left it open. */
  punchItemId: string | null;
  changes: RecordChange[];
}

/** Returns what a verdict does to the point's automatic punch item. The server derives the same records. */
export async function planPointPunchChanges(
  reader: Queryable,
  point: Point,
  check: Pick<PointCheck, 'id' | 'baseOperationId' | 'checkStatus' | 'checkedById' | 'checkedAt'>,
  defect: { title: string; description: string },
): Promise<PunchPlan> {
  const { projectId } = point;
  const openItem = await findOpenPointItem(reader, point.id);
  const action = getAutomaticPunchAction(check.checkStatus, openItem !== null);

  if (action === 'create') {
    const id = deriveAutomaticPunchId(point.id, check.baseOperationId);
    const item = createRecord('punchItems', {
      id,
      projectId,
      controllerId: point.controllerId,
      pointId: point.id,
      ...defect,
      source: 'point_fail',
      createdById: check.checkedById,
      createdAt: check.checkedAt,
    });
    return { action, punchItemId: id, changes: [item] };
  }
  if (action === 'resolve' && openItem) {
    const changes = await planStatusChange(reader, {
      item: openItem,
      toStatus: 'resolved',
      operationId: check.id,
      userId: check.checkedById,
      isAutomatic: true,
    });
    return { action, punchItemId: openItem.id, changes };
  }
  return { action, punchItemId: openItem?.id ?? null, changes: [] };
}
