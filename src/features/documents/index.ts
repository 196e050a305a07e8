export { DocumentCache } from './application/DocumentCache';
export { DocumentCacheCard } from './components/DocumentCacheCard';
export { DocumentPageField } from './components/DocumentPageField';
export { DocumentPageLink } from './components/DocumentPageLink';
export { DocumentPane } from './components/DocumentPane';
export type { DocumentLocation } from './domain/documents';
export { useDocumentPane } from './hooks/useDocumentPane';
export { DocumentCacheContext, useDocuments } from './hooks/useDocuments';
