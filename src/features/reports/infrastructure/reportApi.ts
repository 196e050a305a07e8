import type { Api, ApiSchemas } from '@/shared/api/Api';

import type { ReportRequest } from '../domain/reportKinds';

type ServerReport = ApiSchemas['Report'];

export function requestReport(api: Api, request: ReportRequest): Promise<ServerReport> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return api.send(client => client.POST('/api/reports', { body: { ...request, timeZone } }));
}

export function fetchReport(api: Api, reportId: string): Promise<ServerReport> {
  return api.send(client =>
    client.GET('/api/reports/{report_id}', { params: { path: { report_id: reportId } } }),
  );
}

export function retryReport(api: Api, reportId: string): Promise<ServerReport> {
  return api.send(client =>
    client.POST('/api/reports/{report_id}/retry', { params: { path: { report_id: reportId } } }),
  );
}
