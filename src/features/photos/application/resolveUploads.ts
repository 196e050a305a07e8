import { enqueueOperations } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { PhotoFile } from '@/shared/database/schema/photos';

import { hasPhotoRow, updatePhotoFile } from '../infrastructure/photoRepository';
import { createDeletionDraft } from './editPhotos';

/** The upload starts again after the next sync. */
export function retryUpload(database: Database, photoId: string): Promise<void> {
  return database.runTransaction(transaction =>
    updatePhotoFile(transaction, photoId, { uploadState: 'pending', attempts: 0, lastError: null }),
  );
}

/** Gives up a failed upload. Its row is deleted too, so that nobody waits for the file. */
export function discardUpload(database: Database, file: PhotoFile): Promise<void> {
  return database.runTransaction(async transaction => {
    if (await hasPhotoRow(transaction, file.id)) {
      await enqueueOperations(transaction, [createDeletionDraft(file)]);
    }
    await updatePhotoFile(transaction, file.id, { uploadState: 'discarded' });
  });
}
