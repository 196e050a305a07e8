import { useState } from 'react';

import { useProject } from '@/features/projects';
import { useSyncEngine } from '@/features/sync';
import { useApi } from '@/shared/api/ApiContext';
import { getUserMessage, UserFacingError } from '@/shared/domain/UserFacingError';
import { useServices } from '@/shared/platform/Services';
import { useAction, type Action } from '@/shared/react/useAction';

import { uploadDocument } from '../application/documentActions';

export interface DocumentUpload extends Action<void> {
  progress: { fileName: string; fraction: number } | null;
}

/** Lets the user pick PDFs, and uploads them one at a time. One failure does not stop the others. */
export function useDocumentUpload(): DocumentUpload {
  const api = useApi();
  const syncEngine = useSyncEngine();
  const { filePicker, fileStore } = useServices();
  const projectId = useProject().project.id;
  const [progress, setProgress] = useState<DocumentUpload['progress']>(null);

  const action = useAction(async () => {
    const failures: string[] = [];
    for (const file of await filePicker.pickFiles({ kind: 'pdf', allowsMultiple: true })) {
      const onProgress = (fraction: number) => setProgress({ fileName: file.name, fraction });
      onProgress(0);
      try {
        await uploadDocument(api, fileStore, { projectId, file, onProgress });
        await syncEngine.syncNow();
      } catch (error) {
        failures.push(`${file.name}: ${getUserMessage(error)}`);
      }
    }
    setProgress(null);
    if (failures.length > 0) {
      throw new UserFacingError(failures.join('\n'));
    }
  });
  return { ...action, progress };
}
