import type { Ref } from 'react';

export type PdfFailure = 'passwordRequired' | 'unreadable';

export interface PdfViewHandle {
  showPage(page: number): void;
}

/** Pages are numbered from 1. The view fills its parent, and reads its props once: change its key to reload. */
export interface PdfViewProps {
  /** A URI from FileStore.getUri. */
  uri: string;
  initialPage: number;
  password?: string;
  onLoad: (pageCount: number) => void;
  onPageChange: (page: number) => void;
  onFailure: (failure: PdfFailure) => void;
  ref?: Ref<PdfViewHandle>;
}
