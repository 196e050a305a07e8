/** Statements that pass many values as one JSON parameter: fast, and free of SQLite's parameter limit. */
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queryable } from './Database';

export function isInList(column: SQLiteColumn, values: Iterable<string>): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;
}

/** Inserts whole rows, replacing those with the same key. A missing field takes its column's default. */
export async function replaceRows(
  transaction: Queryable,
  table: SQLiteTable,
  rows: readonly object[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const fieldNames = Object.keys(getTableColumns(table));
  const columns = fieldNames.map(name => `"${toSnakeCase(name)}"`).join(', ');
  const values = fieldNames.map(name => `value ->> '$.${name}'`).join(', ');
  // "or replace" also substitutes the default for a null in a NOT NULL column.
  // jsonb_each (SQLite 3.51) yields parsed rows, which json_each would parse a second time.
  await transaction.run(
    sql`insert or replace into ${table} (${sql.raw(columns)}) select ${sql.raw(values)} from jsonb_each(${JSON.stringify(rows)})`,
  );
}

export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}
