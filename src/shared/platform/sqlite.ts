export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays, in column order. */
  execute(statement: string, parameters: SqliteValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  open(fileName: string): Promise<SqliteConnection>;
}
