import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { photos } from '@/shared/database/schema/photos';
import {
  punchComments,
  punchItems,
  punchStatusChanges,
  type PunchItem,
  type PunchStatus,
} from '@/shared/database/schema/punch';

import { deriveStatusChangeId } from '../domain/automaticPunch';

export async function hasPunchEvidence(reader: Queryable, punchItemId: string): Promise<boolean> {
  const photoCount = await reader.$count(photos, eq(photos.ownerId, punchItemId));
  const commentCount = await reader.$count(
    punchComments,
    eq(punchComments.punchItemId, punchItemId),
  );
  return photoCount + commentCount > 0;
}

/** Returns the item and its earlier status, if operationId set its current status. */
export async function findAutomaticResolution(
  reader: Queryable,
  punchItemId: string,
  operationId: string,
): Promise<{ item: PunchItem; fromStatus: PunchStatus } | null> {
  const [resolution] = await reader
    .select({ item: punchItems, fromStatus: punchStatusChanges.fromStatus })
    .from(punchItems)
    .innerJoin(
      punchStatusChanges,
      eq(punchStatusChanges.id, deriveStatusChangeId(punchItemId, operationId)),
    )
    .where(and(eq(punchItems.id, punchItemId), eq(punchItems.statusOperationId, operationId)));
  return resolution ?? null;
}
