import { sql } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { projects } from '@/shared/database/schema/projects';

export async function getDatabaseByteCount(reader: Queryable): Promise<number> {
  const [row] = await reader.values<[number]>(
    sql`select page_count * page_size from pragma_page_count(), pragma_page_size()`,
  );
  return row?.[0] ?? 0;
}

export async function getProjectNames(reader: Queryable): Promise<Record<string, string>> {
  const rows = await reader.select({ id: projects.id, name: projects.name }).from(projects);
  return Object.fromEntries(rows.map(row => [row.id, row.name]));
}
