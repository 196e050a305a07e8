import { and, count, eq, inArray, lt, or } from 'drizzle-orm';

import { countWhere } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { OPEN_PUNCH_STATUSES, punchItems } from '@/shared/database/schema/punch';

export interface PunchSummary {
  openCount: number;
  criticalCount: number;
  overdueCount: number;
  /** Neither critical nor overdue. */
  otherCount: number;
}

export async function getPunchSummary(
  reader: Queryable,
  projectId: string,
  today: string,
): Promise<PunchSummary> {
  const isCritical = eq(punchItems.priority, 'critical');
  const isOverdue = lt(punchItems.dueDate, today);
  const [counts] = await reader
    .select({
      openCount: count(),
      criticalCount: countWhere(isCritical),
      overdueCount: countWhere(isOverdue),
      urgentCount: countWhere(or(isCritical, isOverdue)),
    })
    .from(punchItems)
    .where(
      and(eq(punchItems.projectId, projectId), inArray(punchItems.status, OPEN_PUNCH_STATUSES)),
    );
  const { openCount = 0, criticalCount = 0, overdueCount = 0, urgentCount = 0 } = counts ?? {};
  return { openCount, criticalCount, overdueCount, otherCount: openCount - urgentCount };
}
