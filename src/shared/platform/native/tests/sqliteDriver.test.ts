import { open } from '@op-engineering/op-sqlite';
import FileSystem from 'react-native-fs';

import { sqliteDriver } from '../sqliteDriver';

const mockDatabase = { executeRaw: jest.fn(), close: jest.fn() };
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn(() => mockDatabase) }));
jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents', mkdir: jest.fn() }));

it('opens the database in a directory that is excluded from backups', async () => {
  await sqliteDriver.open('account.db');

  expect(FileSystem.mkdir).toHaveBeenCalledWith('/documents/databases', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(open).toHaveBeenCalledWith({ name: 'account.db', location: '/documents/databases' });
});

it('returns rows as arrays', async () => {
  mockDatabase.executeRaw.mockResolvedValue({
    rawRows: [['a', 'b']],
    columnNames: ['id', 'id'],
    rowsAffected: 0,
  });
  const connection = await sqliteDriver.open('account.db');

  expect(await connection.execute('SELECT ?, ?', ['a', 'b'])).toEqual([['a', 'b']]);
});

it('rejects when a statement fails', async () => {
  mockDatabase.executeRaw.mockRejectedValue(new Error('database or disk is full'));
  const connection = await sqliteDriver.open('account.db');

  await expect(connection.execute('COMMIT', [])).rejects.toThrow('disk is full');
});

it('closes the database', async () => {
  await (await sqliteDriver.open('account.db')).close();

  expect(mockDatabase.close).toHaveBeenCalledTimes(1);
});
