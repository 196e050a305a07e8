import { eq, isNotNull, notInArray, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { documentCopies, documents, type DocumentCopy } from '@/shared/database/schema/documents';
import { sortNaturally } from '@/shared/domain/text';

import type { DocumentWithCopy } from '../domain/documents';

export const DOCUMENT_TABLES = [documents, documentCopies];

async function selectDocuments(reader: Queryable, condition: SQL): Promise<DocumentWithCopy[]> {
  const rows = await reader
    .select({ document: documents, copy: documentCopies })
    .from(documents)
    .leftJoin(documentCopies, eq(documentCopies.documentId, documents.id))
    .where(condition);
  return sortNaturally(
    rows.map(({ document, copy }) => ({ ...document, copy })),
    document => document.title,
  );
}

export function listDocuments(reader: Queryable, projectId: string): Promise<DocumentWithCopy[]> {
  return selectDocuments(reader, eq(documents.projectId, projectId));
}

/** Lists the documents of every project that have a copy on this device, or are marked for one. */
export function listCopiedDocuments(reader: Queryable): Promise<DocumentWithCopy[]> {
  return selectDocuments(reader, isNotNull(documentCopies.documentId));
}

export async function findDocument(
  reader: Queryable,
  documentId: string,
): Promise<DocumentWithCopy | null> {
  const [document] = await selectDocuments(reader, eq(documents.id, documentId));
  return document ?? null;
}

/** Lists copies whose document was deleted, or whose project has left the device. */
export async function listOrphanedCopyIds(reader: Queryable): Promise<string[]> {
  const rows = await reader
    .select({ id: documentCopies.documentId })
    .from(documentCopies)
    .where(
      notInArray(documentCopies.documentId, reader.select({ id: documents.id }).from(documents)),
    );
  return rows.map(row => row.id);
}

export async function saveCopy(
  transaction: Queryable,
  documentId: string,
  fields: Partial<DocumentCopy>,
): Promise<void> {
  await transaction
    .insert(documentCopies)
    .values({ ...fields, documentId })
    .onConflictDoUpdate({ target: documentCopies.documentId, set: fields });
}

export async function deleteCopy(transaction: Queryable, documentId: string): Promise<void> {
  await transaction.delete(documentCopies).where(eq(documentCopies.documentId, documentId));
}
