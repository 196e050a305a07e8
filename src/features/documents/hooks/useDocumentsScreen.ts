import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useProject } from '@/features/projects';
import { useIsOffline } from '@/features/sync';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { matchesSearch } from '@/shared/domain/text';
import type { Action } from '@/shared/react/useAction';

import type { DocumentWithCopy } from '../domain/documents';
import type { PageMatch } from '../domain/textSearch';
import { DOCUMENT_TABLES } from '../infrastructure/documentRepository';
import { searchPages } from '../infrastructure/pageTextRepository';
import { useDocuments, useOfflineToggle } from './useDocuments';
import { useDocumentUpload, type DocumentUpload } from './useDocumentUpload';

export interface DocumentsScreenModel {
  documentsQuery: UseQueryResult<DocumentWithCopy[]>;
  searchText: string;
  setSearchText: (searchText: string) => void;
  titleMatches: DocumentWithCopy[];
  /** Undefined while the search runs. */
  pageMatches: PageMatch[] | undefined;
  /** How many documents the text search covers. */
  searchableCount: number;
  canManage: boolean;
  isOffline: boolean;
  upload: DocumentUpload;
  offlineToggle: Action<DocumentWithCopy>;
}

export function useDocumentsScreen(): DocumentsScreenModel {
  const { project, can } = useProject();
  const [searchText, setSearchText] = useState('');
  const documentsQuery = useDocuments();
  const documents = documentsQuery.data ?? [];
  const pagesQuery = useDatabaseQuery({
    queryKey: ['documents', 'search', project.id, searchText],
    // document_pages changes only together with document_copies.
    tables: DOCUMENT_TABLES,
    read: reader => searchPages(reader, project.id, searchText),
  });

  return {
    documentsQuery,
    searchText,
    setSearchText,
    titleMatches: documents.filter(document => matchesSearch(searchText, document.title)),
    pageMatches: pagesQuery.data,
    searchableCount: documents.filter(document => document.copy?.hasText).length,
    canManage: can('manageDocuments'),
    isOffline: useIsOffline(),
    upload: useDocumentUpload(),
    offlineToggle: useOfflineToggle(),
  };
}
