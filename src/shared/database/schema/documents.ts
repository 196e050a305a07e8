import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const documents = sqliteTable('documents', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  title: text().notNull(),
  byteCount: integer().notNull(),
  pageCount: integer().notNull(),
  indexState: text({ enum: ['pending', 'indexed', 'failed'] }).notNull(),
  indexFailure: text({
    enum: ['encrypted', 'corrupt', 'no_text', 'too_many_pages', 'interrupted'],
  }),
  createdAt: text().notNull(),
});

export type Document = typeof documents.$inferSelect;

/** This device's copy of a document. It never syncs. */
export const documentCopies = sqliteTable('document_copies', {
  documentId: text().primaryKey(),
  /** Marked copies are kept for offline use. Others were only opened, and the oldest are evicted. */
  isMarked: integer({ mode: 'boolean' }).notNull().default(false),
  hasFile: integer({ mode: 'boolean' }).notNull().default(false),
  /** True if the pages are in document_pages, the FTS5 table of the custom migration. */
  hasText: integer({ mode: 'boolean' }).notNull().default(false),
  openedAt: text(),
});

export type DocumentCopy = typeof documentCopies.$inferSelect;
