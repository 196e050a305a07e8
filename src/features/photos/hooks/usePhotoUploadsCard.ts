import { useState } from 'react';

import { listUnsentUploads, UNSENT_WORK_TABLES, useSyncEngine } from '@/features/sync';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import type { PhotoFile } from '@/shared/database/schema/photos';
import { useAction } from '@/shared/react/useAction';

import { discardUpload, retryUpload } from '../application/resolveUploads';

export function usePhotoUploadsCard() {
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  const [discardedId, setDiscardedId] = useState<string | null>(null);
  const { data: uploads = [] } = useDatabaseQuery({
    queryKey: ['photos', 'unsentUploads'],
    tables: UNSENT_WORK_TABLES,
    read: listUnsentUploads,
  });
  const failedUploads = uploads.filter(upload => upload.uploadState === 'failed');

  return {
    failedUploads,
    pendingUploads: uploads.filter(upload => upload.uploadState === 'pending'),
    discardedUpload: failedUploads.find(upload => upload.id === discardedId),
    setDiscardedId,
    retryAction: useAction(
      (files: PhotoFile[]) => Promise.all(files.map(file => retryUpload(database, file.id))),
      () => void syncEngine.syncNow(),
    ),
    discardAction: useAction((file: PhotoFile) => discardUpload(database, file)),
  };
}
