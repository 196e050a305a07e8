import { and, eq } from 'drizzle-orm';

import { listQueueEntries } from '@/features/sync';
import type { Queryable } from '@/shared/database/Database';
import { type PhotoFile, photoFiles } from '@/shared/database/schema/photos';

export interface UnsentWork {
  operationCount: number;
  pendingPhotoCount: number;
  failedPhotoCount: number;
}

export async function countUnsentWork(reader: Queryable, projectId: string): Promise<UnsentWork> {
  const countPhotos = (uploadState: PhotoFile['uploadState']) =>
    reader.$count(
      photoFiles,
      and(eq(photoFiles.projectId, projectId), eq(photoFiles.uploadState, uploadState)),
    );
  const entries = await listQueueEntries(reader);
  return {
    operationCount: entries.filter(entry => entry.projectId === projectId).length,
    pendingPhotoCount: await countPhotos('pending'),
    failedPhotoCount: await countPhotos('failed'),
  };
}
