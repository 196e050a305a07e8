import { and, eq, notInArray } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { controllers } from '@/shared/database/schema/controllers';
import { projectMembers, projects } from '@/shared/database/schema/projects';
import {
  type DeviceReport,
  deviceReports,
  downloadedReports,
  reports,
} from '@/shared/database/schema/reports';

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

export async function insertDeviceReport(
  transaction: Queryable,
  report: DeviceReport,
): Promise<void> {
  await transaction.insert(deviceReports).values(report);
}

export async function insertDownloadedReport(transaction: Queryable, id: string): Promise<void> {
  await transaction.insert(downloadedReports).values({ id }).onConflictDoNothing();
}

/** Lists the reports with a PDF on this device whose row or project has left the device. */
export async function listOrphanedReportIds(reader: Queryable): Promise<string[]> {
  const downloadedRows = await reader
    .select({ id: downloadedReports.id })
    .from(downloadedReports)
    .where(notInArray(downloadedReports.id, reader.select({ id: reports.id }).from(reports)));
  const deviceRows = await reader
    .select({ id: deviceReports.id })
    .from(deviceReports)
    .where(notInArray(deviceReports.projectId, reader.select({ id: projects.id }).from(projects)));
  return [...downloadedRows, ...deviceRows].map(row => row.id);
}

export async function deleteLocalReportRow(
  transaction: Queryable,
  reportId: string,
): Promise<void> {
  await transaction.delete(deviceReports).where(eq(deviceReports.id, reportId));
  await transaction.delete(downloadedReports).where(eq(downloadedReports.id, reportId));
}
