import { openTestDatabase } from '../../../../dev/testing/database';
import { syncState } from '../schema/sync';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

it('rolls back a transaction that throws', async () => {
  const transaction = database.runTransaction(async queryable => {
    await queryable.insert(syncState).values({ id: 1 });
    throw new Error('Stop');
  });

  await expect(transaction).rejects.toThrow('Stop');
  expect(await database.reader.select().from(syncState)).toEqual([]);
});

it('runs concurrent transactions one at a time', async () => {
  const insertNextRow = async transaction => {
    const rowCount = (await transaction.select().from(syncState)).length;
    await transaction.insert(syncState).values({ id: rowCount + 1 });
  };

  await Promise.all([
    database.runTransaction(insertNextRow),
    database.runTransaction(insertNextRow),
  ]);

  expect(await database.reader.select().from(syncState)).toMatchObject([{ id: 1 }, { id: 2 }]);
});

it('emits the tables that a commit wrote', async () => {
  const listener = jest.fn();
  database.commits.subscribe(listener);

  await database.runTransaction(transaction => transaction.insert(syncState).values({ id: 1 }));

  expect(listener).toHaveBeenCalledWith(new Set(['sync_state']));
});
