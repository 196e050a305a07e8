/** Each released version leaves a SQLite file in fixtures/. This version must migrate it and sync it. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listQueueEntries } from '@/features/sync';

import { openNodeConnection, openTestDatabase } from '../../dev/testing/database';
import { seedScenario } from '../../dev/testing/seedScenario';
import { SimulatedDevice } from './SimulatedDevice';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY);

function openFixture(fileName) {
  return openNodeConnection(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));
}

async function readMigratedSchema(connection) {
  await openTestDatabase(connection);
  return connection.execute('select name, sql from sqlite_master order by name', []);
}

it.each(FIXTURE_NAMES)('migrates %s to the schema of a new database', async fileName => {
  const expectedSchema = await readMigratedSchema(openNodeConnection());

  expect(await readMigratedSchema(openFixture(fileName))).toEqual(expectedSchema);
});

it.each(FIXTURE_NAMES)('pushes the queue of %s', async fileName => {
  const { lead } = await seedScenario(process.env.SERVER_URL, 'empty');
  const device = new SimulatedDevice(lead);
  device.connection = openFixture(fileName);
  await device.launch();

  await device.sync();

  const newDevice = await new SimulatedDevice(lead).launch();
  await newDevice.sync();
  const serverTables = await newDevice.readAllTables();
  expect(await listQueueEntries(device.database.reader)).toEqual([]);
  expect(await device.readAllTables()).toEqual(serverTables);
  expect(serverTables).toMatchObject({
    checklistResponses: [{ value: 'true' }],
    points: [{ name: 'SA-T', checkStatus: 'fail', observedValue: '41 °F' }],
    punchComments: [{ text: 'Sensor ordered' }],
  });
});
