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
