import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { controllers } from '@/shared/database/schema/controllers';
import { projectMembers } from '@/shared/database/schema/projects';
import { type DeviceReport, deviceReports, reports } from '@/shared/database/schema/reports';
import { sortNaturally } from '@/shared/domain/text';

import type { HistoryEntry } from '../domain/reportHistory';

export const HISTORY_TABLES = [reports, deviceReports, controllers, projectMembers];

/** Returns the project's server and device reports, newest first. */
export async function listReportHistory(
  reader: Queryable,
  projectId: string,
): Promise<HistoryEntry[]> {
  const serverRows = await reader
    .select({
      report: reports,
      controllerName: controllers.name,
      requesterName: projectMembers.displayName,
    })
    .from(reports)
    .leftJoin(controllers, eq(controllers.id, reports.controllerId))
    .leftJoin(
      projectMembers,
      and(
        eq(projectMembers.projectId, reports.projectId),
        eq(projectMembers.userId, reports.requestedById),
      ),
    )
    .where(eq(reports.projectId, projectId));
  const deviceRows = await reader
    .select({ report: deviceReports, controllerName: controllers.name })
    .from(deviceReports)
    .leftJoin(controllers, eq(controllers.id, deviceReports.controllerId))
    .where(eq(deviceReports.projectId, projectId));

  const serverEntries = serverRows.map(
    ({ report, controllerName, requesterName }): HistoryEntry => ({
      ...report,
      origin: report.requestedById ? 'requested' : 'automatic',
      scope: describeScope(report.controllerId, controllerName),
      requesterName,
    }),
  );
  const deviceEntries = deviceRows.map(({ report, controllerName }): HistoryEntry => ({
    ...report,
    state: 'ready',
    isWaitingForPhotos: false,
    failureReason: null,
    origin: 'device',
    scope: describeScope(report.controllerId, controllerName),
    requesterName: null,
  }));
  return [...serverEntries, ...deviceEntries].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

function describeScope(controllerId: string | null, controllerName: string | null): string {
  return controllerId === null ? 'Whole project' : (controllerName ?? 'Removed controller');
}

export async function listControllerNames(reader: Queryable, projectId: string) {
  const rows = await reader
    .select({ id: controllers.id, name: controllers.name })
    .from(controllers)
    .where(eq(controllers.projectId, projectId));
  return sortNaturally(rows, controller => controller.name);
}

export async function insertDeviceReport(
  transaction: Queryable,
  report: DeviceReport,
): Promise<void> {
  await transaction.insert(deviceReports).values(report);
}

export async function deleteDeviceReportRow(
  transaction: Queryable,
  reportId: string,
): Promise<void> {
  await transaction.delete(deviceReports).where(eq(deviceReports.id, reportId));
}
