import { open } from '@op-engineering/op-sqlite';

import type { SqliteDriver } from '../sqlite';

export const sqliteDriver: SqliteDriver = {
  async open(fileName) {
    const connection = open({ name: fileName });
    return {
      execute: async (statement, parameters) =>
        (await connection.executeRaw(statement, parameters)).rawRows,
      close: async () => connection.close(),
    };
  },
};
