import { open } from '@op-engineering/op-sqlite';
import FileSystem from 'react-native-fs';

import type { SqliteDriver } from '../sqlite';

// op-sqlite's default directory on iOS is Library, which iCloud backs up.
const DATABASE_DIRECTORY = `${FileSystem.DocumentDirectoryPath}/databases`;

export const sqliteDriver: SqliteDriver = {
  async open(fileName) {
    await FileSystem.mkdir(DATABASE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    const connection = open({ name: fileName, location: DATABASE_DIRECTORY });
    return {
      execute: async (statement, parameters) =>
        (await connection.executeRaw(statement, parameters)).rawRows,
      close: async () => connection.close(),
    };
  },
};
