import { and, eq, inArray } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { OPEN_PUNCH_STATUSES, punchItems, type PunchItem } from '@/shared/database/schema/punch';

export async function findOpenPointItem(
  reader: Queryable,
  pointId: string,
): Promise<PunchItem | null> {
  const [item] = await reader
    .select()
    .from(punchItems)
    .where(
      and(
        eq(punchItems.pointId, pointId),
        eq(punchItems.source, 'point_fail'),
        inArray(punchItems.status, OPEN_PUNCH_STATUSES),
      ),
    );
  return item ?? null;
}
