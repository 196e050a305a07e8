import { z } from 'zod';

import type { Document, DocumentCopy } from '@/shared/database/schema/documents';
import { formatByteCount, formatCount, joinDetails } from '@/shared/domain/text';
import { UserFacingError } from '@/shared/domain/UserFacingError';

/** The server enforces the same limits. */
const MAX_FILE_MEGABYTES = 100;
const MAX_PAGE_COUNT = 2000;
const MAX_TITLE_LENGTH = 200;

export const documentFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title.')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
});

export const UPLOAD_LIMITS_TEXT = `Upload PDFs of up to ${MAX_FILE_MEGABYTES} MB and ${formatCount(MAX_PAGE_COUNT, 'page')}.`;

/** How many unmarked documents keep their file, so that reopening one needs no download. */
const MAX_RECENT_COPY_COUNT = 5;

export interface DocumentLocation {
  documentId: string;
  page: number;
}

export type DownloadStatus =
  { state: 'running'; fraction: number } | { state: 'failed'; errorMessage: string };

export interface DocumentWithCopy extends Document {
  copy: DocumentCopy | null;
}

type IndexFailure = NonNullable<Document['indexFailure']>;

const INDEX_FAILURES: Record<IndexFailure, { cause: string; remedy: string }> = {
  encrypted: {
    cause: 'This PDF needs a password.',
    remedy: 'Upload a copy without one to make it searchable.',
  },
  corrupt: { cause: 'This PDF is damaged and can’t be opened.', remedy: 'Upload another copy.' },
  no_text: {
    cause: 'This PDF has only pictures, like a scan.',
    remedy: 'Upload a copy with text to make it searchable.',
  },
  too_many_pages: {
    cause: `This PDF has over ${formatCount(MAX_PAGE_COUNT, 'page')}.`,
    remedy: 'Split it to make it searchable.',
  },
  interrupted: {
    cause: 'Indexing stopped before it finished.',
    remedy: 'Index it again to make it searchable.',
  },
};

export function describeIndexFailure(failure: IndexFailure, canManage: boolean): string {
  const { cause, remedy } = INDEX_FAILURES[failure];
  return canManage ? `${cause} ${remedy}` : `${cause} Ask your lead to ${remedy.toLowerCase()}`;
}

export function describeDocument({ pageCount, byteCount }: Document): string {
  return joinDetails(pageCount > 0 && formatCount(pageCount, 'page'), formatByteCount(byteCount));
}

export function isViewable(document: Document): boolean {
  return document.indexFailure !== 'corrupt';
}

/** True if a marked document lacks its file, or text that the server has. */
export function isDownloadNeeded({ copy, indexState }: DocumentWithCopy): boolean {
  return (
    copy !== null && copy.isMarked && (!copy.hasFile || (indexState === 'indexed' && !copy.hasText))
  );
}

/** Returns the unmarked copies beyond the most recently opened ones. */
export function selectEvictedDocuments(documents: DocumentWithCopy[]): DocumentWithCopy[] {
  // A copy has no openedAt until its first download has ended.
  const getOpenedAt = ({ copy }: DocumentWithCopy) =>
    Date.parse(copy?.openedAt ?? '') || Date.now();
  return documents
    .filter(({ copy }) => copy?.isMarked === false)
    .sort((first, second) => getOpenedAt(second) - getOpenedAt(first))
    .slice(MAX_RECENT_COPY_COUNT);
}

export function getTitleFromFileName(fileName: string): string {
  return (
    fileName
      .replace(/\.pdf$/i, '')
      .replace(/_+/g, ' ')
      .trim()
      .slice(0, MAX_TITLE_LENGTH) || 'Untitled'
  );
}

export function requireUploadSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new UserFacingError(
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split or compress it.`,
    );
  }
}
