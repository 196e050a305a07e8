import type { UseQueryResult } from '@tanstack/react-query';

import { useProject } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { createRequiredContext } from '@/shared/react/createRequiredContext';
import { useAction, type Action } from '@/shared/react/useAction';
import { useObservableValue } from '@/shared/react/useObservableValue';

import type { DocumentCache } from '../application/DocumentCache';
import type { DocumentWithCopy, DownloadStatus } from '../domain/documents';
import { DOCUMENT_TABLES, findDocument, listDocuments } from '../infrastructure/documentRepository';

export const [DocumentCacheContext, useDocumentCache] =
  createRequiredContext<DocumentCache>('DocumentCacheContext');

export function useDocuments(): UseQueryResult<DocumentWithCopy[]> {
  const projectId = useProject().project.id;
  return useDatabaseQuery({
    queryKey: ['documents', 'list', projectId],
    tables: DOCUMENT_TABLES,
    read: reader => listDocuments(reader, projectId),
  });
}

export function useDocument(documentId: string): UseQueryResult<DocumentWithCopy | null> {
  return useDatabaseQuery({
    queryKey: ['documents', 'detail', documentId],
    tables: DOCUMENT_TABLES,
    read: reader => findDocument(reader, documentId),
  });
}

export function useDownloadStatus(documentId: string): DownloadStatus | undefined {
  return useObservableValue(useDocumentCache().downloads)[documentId];
}

export function useOfflineToggle(): Action<DocumentWithCopy> {
  const cache = useDocumentCache();
  return useAction(({ id, copy }: DocumentWithCopy) =>
    copy?.isMarked ? cache.removeCopy(id) : cache.markDocument(id),
  );
}
