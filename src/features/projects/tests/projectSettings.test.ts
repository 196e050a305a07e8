import { syncOperations } from '@/shared/database/schema/sync';

import { openTestDatabase } from '../../../../dev/testing/database';
import { insertRow } from '../../../../dev/testing/records';
import { updateProject } from '../application/updateProject';
import { networkFormSchema } from '../domain/networkForm';

it('queues only the changed fields', async () => {
  const database = await openTestDatabase();
  const project = await insertRow(database, 'projects', {
    name: 'Tower A',
    siteName: 'Harbor',
    createdAt: '2026-01-01T00:00:00Z',
  });

  await updateProject(database, project, { name: 'Tower B', siteName: 'Harbor' });

  const operations = await database.reader.select().from(syncOperations);
  expect(operations.map(operation => operation.payload)).toEqual([{ name: 'Tower B' }]);
});

it('reads an empty BBMD address as none', () => {
  expect(networkFormSchema.parse({ bacnetPort: '47809', bbmdAddress: ' ' })).toEqual({
    bacnetPort: 47809,
    bbmdAddress: null,
  });
});

it.each([
  ['0', ''],
  ['65536', ''],
  ['47808', '10.0.4'],
  ['47808', '10.0.4.2:70000'],
])('refuses port "%s" with BBMD "%s"', (bacnetPort, bbmdAddress) => {
  expect(networkFormSchema.safeParse({ bacnetPort, bbmdAddress }).success).toBe(false);
});
