import { and, count, eq, inArray } from 'drizzle-orm';

import { countWhere } from '@/shared/database/bulk';
import type { Queryable } from '@/shared/database/Database';
import { controllers } from '@/shared/database/schema/controllers';
import { points } from '@/shared/database/schema/points';
import {
  projectMembers,
  projects,
  type Project,
  type ProjectMember,
  type Role,
} from '@/shared/database/schema/projects';
import { OPEN_PUNCH_STATUSES, punchItems } from '@/shared/database/schema/punch';
import { calculatePercent } from '@/shared/domain/progress';
import { sortNaturally } from '@/shared/domain/text';

export interface ProjectSummary extends Project {
  installPercent: number | null;
  pointPercent: number | null;
  openPunchCount: number;
}

export async function listProjectSummaries(reader: Queryable): Promise<ProjectSummary[]> {
  const [projectRows, installCounts, pointCounts, punchCounts] = await Promise.all([
    reader.select().from(projects),
    reader
      .select({
        projectId: controllers.projectId,
        total: count(),
        completed: countWhere(eq(controllers.installStatus, 'approved')),
      })
      .from(controllers)
      .groupBy(controllers.projectId),
    reader
      .select({
        projectId: points.projectId,
        total: count(),
        completed: countWhere(inArray(points.checkStatus, ['pass', 'na'])),
      })
      .from(points)
      .groupBy(points.projectId),
    reader
      .select({ projectId: punchItems.projectId, total: count() })
      .from(punchItems)
      .where(inArray(punchItems.status, OPEN_PUNCH_STATUSES))
      .groupBy(punchItems.projectId),
  ]);

  function findPercent(counts: typeof installCounts, projectId: string): number | null {
    const row = counts.find(candidate => candidate.projectId === projectId);
    return row ? calculatePercent(row.completed, row.total) : null;
  }

  return sortNaturally(projectRows, project => `${project.status} ${project.name}`).map(
    project => ({
      ...project,
      installPercent: findPercent(installCounts, project.id),
      pointPercent: findPercent(pointCounts, project.id),
      openPunchCount: punchCounts.find(row => row.projectId === project.id)?.total ?? 0,
    }),
  );
}

/** Returns null if the project has left the device. The role is null until the membership has been pulled. */
export async function findProjectAccess(
  reader: Queryable,
  projectId: string,
  userId: string,
): Promise<{ project: Project; role: Role | null } | null> {
  const [access] = await reader
    .select({ project: projects, role: projectMembers.role })
    .from(projects)
    .leftJoin(
      projectMembers,
      and(eq(projectMembers.projectId, projects.id), eq(projectMembers.userId, userId)),
    )
    .where(eq(projects.id, projectId));
  return access ?? null;
}

/** Includes removed members, whose names history still shows. */
export function listMembers(reader: Queryable, projectId: string): Promise<ProjectMember[]> {
  return reader
    .select()
    .from(projectMembers)
    .where(eq(projectMembers.projectId, projectId))
    .orderBy(projectMembers.displayName);
}
