import type { DeviceReport, Report } from '@/shared/database/schema/reports';

export type ReportKind = Report['kind'];
export type DeviceReportKind = DeviceReport['kind'];

export interface ReportRequest<Kind = ReportKind> {
  projectId: string;
  kind: Kind;
  /** Null for the whole project. */
  controllerId: string | null;
}

export const REPORT_TITLES: Record<ReportKind, string> = {
  point: 'Point checkout report',
  install: 'Install checkout report',
  punch: 'Punch list report',
  labels: 'Controller labels',
};

export function isDeviceReportKind(kind: ReportKind): kind is DeviceReportKind {
  return kind === 'install' || kind === 'point';
}
