import { v4 as createUuid } from 'uuid';

import { readPhotoBytes } from '@/features/photos';
import { getServerTime } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { Photo } from '@/shared/database/schema/photos';
import type { FileStore } from '@/shared/platform/files';
import type { Services } from '@/shared/platform/Services';

import type { DeviceReportKind, ReportRequest } from '../domain/reportKinds';
import { renderPdf, type RenderOptions } from '../infrastructure/renderPdf';
import { insertDeviceReport } from '../infrastructure/reportRepository';
import { readSnapshot } from '../infrastructure/snapshotRepository';
import { buildDocument } from './buildDocument';
import { getReportPath } from './reportFiles';

/** The whole PDF is held in memory, and again as Base64 while it is written. */
const MAX_TOTAL_PHOTO_BYTES = 20_000_000;

export interface DeviceReportContext {
  database: Database;
  services: Pick<Services, 'bundledFonts' | 'fileStore'>;
  authorName: string;
}

/** Makes a report from this device's data, adds it to the history and returns its ID. */
export async function createDeviceReport(
  { database, services, authorName }: DeviceReportContext,
  request: ReportRequest<DeviceReportKind>,
  onProgress: RenderOptions['onProgress'],
): Promise<string> {
  const generatedAt = await getServerTime(database.reader);
  const snapshot = await database.runTransaction(transaction => readSnapshot(transaction, request));
  const { bytes, pageCount } = await renderPdf(
    buildDocument(snapshot, { authorName, generatedAt }),
    {
      readFont: fontName => services.bundledFonts.readBytes(fontName),
      readPhoto: createPhotoReader(services.fileStore, snapshot.photos),
      onProgress,
    },
  );
  const id = createUuid();
  await services.fileStore.writeBytes(getReportPath(id), bytes);
  await database.runTransaction(transaction =>
    insertDeviceReport(transaction, { ...request, id, createdAt: generatedAt, pageCount }),
  );
  return id;
}

function createPhotoReader(fileStore: FileStore, photos: Photo[]): RenderOptions['readPhoto'] {
  const marksByPhotoId = new Map(photos.map(photo => [photo.id, photo.marks]));
  let totalByteCount = 0;
  return async photoId => {
    const bytes =
      totalByteCount < MAX_TOTAL_PHOTO_BYTES ? await readPhotoBytes(fileStore, photoId) : null;
    totalByteCount += bytes?.length ?? 0;
    return bytes && { bytes, marks: marksByPhotoId.get(photoId) ?? [] };
  };
}
