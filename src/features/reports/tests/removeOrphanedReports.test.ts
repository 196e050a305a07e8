import { projects } from '@/shared/database/schema/projects';
import { reports } from '@/shared/database/schema/reports';

import { insertRow, PROJECT_ID } from '../../../../dev/testing/records';
import { getReportPath, loadReportUri, removeOrphanedReports } from '../application/reportFiles';
import { insertDeviceReport } from '../infrastructure/reportRepository';
import { createReportContext } from './context';

const REPORT_FIELDS = {
  projectId: PROJECT_ID,
  kind: 'point',
  createdAt: '2026-03-02T12:00:00Z',
} as const;

let context;

beforeEach(async () => {
  const api = { send: async () => ({}), getAccessToken: async () => 'token' };
  context = { ...(await createReportContext()), api };
  const { database, files } = context;
  const { id } = await insertRow(database, 'reports', {
    ...REPORT_FIELDS,
    state: 'ready',
    isWaitingForPhotos: false,
  });
  await loadReportUri(context, { id, origin: 'requested' });
  await database.runTransaction(transaction =>
    insertDeviceReport(transaction, {
      ...REPORT_FIELDS,
      id: 'offline',
      controllerId: null,
      pageCount: 1,
    }),
  );
  files.set(getReportPath('offline'), new Uint8Array(1));
});

it('keeps the PDFs of a current project', async () => {
  await removeOrphanedReports(context);

  expect(context.files.size).toBe(2);
});

it('removes the PDFs of a revoked project', async () => {
  await context.database.runTransaction(async transaction => {
    await transaction.delete(projects);
    await transaction.delete(reports);
  });

  await removeOrphanedReports(context);

  expect(context.files.size).toBe(0);
});
