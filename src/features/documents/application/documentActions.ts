import { v4 as uuidV4 } from 'uuid';

import { commitOperations, deleteRecord, updateRecord } from '@/features/sync';
import type { Api } from '@/shared/api/Api';
import { uploadFile } from '@/shared/api/fileTransfers';
import type { Database } from '@/shared/database/Database';
import type { Document } from '@/shared/database/schema/documents';
import type { FileStore } from '@/shared/platform/files';
import type { PickedFile } from '@/shared/platform/fileSharing';

import { getTitleFromFileName, requireUploadSize } from '../domain/documents';

interface DocumentUpload {
  projectId: string;
  file: PickedFile;
  onProgress: (fraction: number) => void;
}

export async function uploadDocument(
  api: Api,
  fileStore: FileStore,
  { projectId, file, onProgress }: DocumentUpload,
): Promise<void> {
  requireUploadSize(file.byteCount ?? 0);
  const path = `uploads/${uuidV4()}.pdf`;
  try {
    await fileStore.copyFromUri(file.uri, path);
    // Some storage providers report no size until the file is copied.
    requireUploadSize(await fileStore.getByteCount(path));
    await uploadFile(api, fileStore, {
      apiPath: '/api/documents',
      path,
      fileName: 'document.pdf',
      mimeType: 'application/pdf',
      fields: { projectId, title: getTitleFromFileName(file.name) },
      onProgress,
    });
  } finally {
    await fileStore.remove(path);
  }
}

export function renameDocument(
  database: Database,
  { id, projectId }: Document,
  title: string,
): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'documents.update',
      projectId,
      recordId: id,
      summary: `Rename ${title}`,
      payload: { title },
      changes: [updateRecord('documents', id, { title })],
    },
  ]);
}

export function deleteDocument(
  database: Database,
  { id, projectId, title }: Document,
): Promise<void> {
  return commitOperations(database, [
    {
      kind: 'documents.delete',
      projectId,
      recordId: id,
      summary: `Delete ${title}`,
      payload: {},
      changes: [deleteRecord('documents', id)],
    },
  ]);
}

export async function restartIndexing(api: Api, documentId: string): Promise<void> {
  await api.send(client =>
    client.POST('/api/documents/{document_id}/index', {
      params: { path: { document_id: documentId } },
    }),
  );
}
