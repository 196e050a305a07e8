import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export interface Citation {
  documentId: string;
  page: number;
}

export const assistantMessages = sqliteTable(
  'assistant_messages',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    controllerId: text(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    answerKind: text({ enum: ['quotation', 'written', 'not_found'] }),
    citations: text({ mode: 'json' }).$type<Citation[]>().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('assistant_messages_project').on(table.projectId)],
);

export type AssistantMessage = typeof assistantMessages.$inferSelect;
