import { useQuery } from '@tanstack/react-query';

import { useIsOffline } from '@/features/sync';
import { getUserMessage } from '@/shared/domain/UserFacingError';

import type { DocumentWithCopy } from '../domain/documents';
import { useDocumentCache, useDownloadStatus } from './useDocuments';

type DocumentFile =
  | { state: 'ready'; uri: string }
  | { state: 'loading'; fraction: number | null }
  | { state: 'offline' }
  | { state: 'failed'; errorMessage: string; retry: () => void };

/** Opens the document's file, which is downloaded first if the device lacks it. */
export function useDocumentFile(document: DocumentWithCopy): DocumentFile {
  const { id, copy } = document;
  const cache = useDocumentCache();
  const download = useDownloadStatus(id);
  const isUnavailable = useIsOffline() && !copy?.hasFile;
  // gcTime: the file may be removed after the viewer closes, so its URI is not kept.
  const query = useQuery({
    queryKey: ['documents', 'file', id],
    queryFn: () => cache.openFile(document),
    enabled: !isUnavailable,
    gcTime: 0,
  });

  if (query.data !== undefined) {
    return { state: 'ready', uri: query.data };
  }
  if (isUnavailable) {
    return { state: 'offline' };
  }
  if (query.isError && !query.isFetching) {
    return { state: 'failed', errorMessage: getUserMessage(query.error), retry: query.refetch };
  }
  return { state: 'loading', fraction: download?.state === 'running' ? download.fraction : null };
}
