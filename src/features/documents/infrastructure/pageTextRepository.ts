/** Drizzle cannot declare the FTS5 table document_pages, so these statements are plain SQL. */
import { sql } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';

import {
  buildMatchQuery,
  MATCH_END,
  MATCH_START,
  parseSnippet,
  type PageMatch,
} from '../domain/textSearch';

const MAX_MATCH_COUNT = 50;
const SNIPPET_WORD_COUNT = 22;

export async function insertPages(
  transaction: Queryable,
  documentId: string,
  pages: { number: number; text: string }[],
): Promise<void> {
  await transaction.run(sql`
    insert into document_pages (text, document_id, page)
    select value ->> '$.text', ${documentId}, value ->> '$.number' from json_each(${JSON.stringify(pages)})`);
}

export async function deletePages(transaction: Queryable, documentId: string): Promise<void> {
  await transaction.run(sql`delete from document_pages where document_id = ${documentId}`);
}

/** Returns the project's saved pages that have every word of searchText, best first. */
export async function searchPages(
  reader: Queryable,
  projectId: string,
  searchText: string,
): Promise<PageMatch[]> {
  const matchQuery = buildMatchQuery(searchText);
  if (matchQuery === null) {
    return [];
  }
  const rows = await reader.values<[string, string, number, string]>(sql`
    select documents.id, documents.title, page,
      snippet(document_pages, 0, ${MATCH_START}, ${MATCH_END}, '…', ${SNIPPET_WORD_COUNT})
    from document_pages join documents on documents.id = document_id
    where document_pages match ${matchQuery} and documents.project_id = ${projectId}
    order by rank limit ${MAX_MATCH_COUNT}`);
  return rows.map(([documentId, title, page, snippet]) => ({
    documentId,
    title,
    page,
    snippet: parseSnippet(snippet),
  }));
}
