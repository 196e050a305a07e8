import { deleteRecord, updateRecord, type RecordChange } from '@/features/sync';
import type { Queryable } from '@/shared/database/Database';

import { findAutomaticResolution, hasPunchEvidence } from '../infrastructure/reversalRepository';
import type { PunchPlan } from './planPointPunchChanges';
import { planStatusChange } from './planStatusChange';

interface Reversal {
  /** What the undone verdict did. */
  plan: PunchPlan;
  undoneCheckId: string;
  operationId: string;
  userId: string;
}

/** Returns the local changes that take back a verdict's punch transition. */
export async function planPunchReversal(
  reader: Queryable,
  { plan, undoneCheckId, operationId, userId }: Reversal,
): Promise<RecordChange[]> {
  const { action, punchItemId } = plan;
  if (action === 'create' && punchItemId) {
    const isKept = await hasPunchEvidence(reader, punchItemId);
    return [
      isKept
        ? updateRecord('punchItems', punchItemId, { source: 'manual' })
        : deleteRecord('punchItems', punchItemId),
    ];
  }
  const resolution =
    punchItemId && (await findAutomaticResolution(reader, punchItemId, undoneCheckId));
  return resolution
    ? planStatusChange(reader, {
        item: resolution.item,
        toStatus: resolution.fromStatus,
        operationId,
        userId,
        isAutomatic: true,
      })
    : [];
}
