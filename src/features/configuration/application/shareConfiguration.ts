import { strToU8 } from 'fflate';

import type { Database } from '@/shared/database/Database';
import type { Project } from '@/shared/database/schema/projects';
import type { Services } from '@/shared/platform/Services';

import { exportConfiguration, type ExportFormat } from '../domain/exportConfiguration';
import type { ReportProgress } from '../domain/progress';
import { readProjectConfiguration } from '../infrastructure/configurationRepository';

const TEMPORARY_PATH = 'configuration/export';
const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

export async function shareConfiguration(
  database: Database,
  { fileStore, share }: Pick<Services, 'fileStore' | 'share'>,
  project: Project,
  format: ExportFormat,
  reportProgress: ReportProgress,
): Promise<void> {
  const configuration = await database.runTransaction(transaction =>
    readProjectConfiguration(transaction, project.id, reportProgress),
  );
  await fileStore.writeBytes(TEMPORARY_PATH, strToU8(exportConfiguration(configuration, format)));
  try {
    await share.shareFile({
      uri: await fileStore.getUri(TEMPORARY_PATH),
      fileName: `${project.name} configuration.${format}`,
      mimeType: MIME_TYPES[format],
    });
  } finally {
    await fileStore.remove(TEMPORARY_PATH);
  }
}
