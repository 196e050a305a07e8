/** Follows "Backup and restore" in docs/deployment.md, on a backend of its own. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PhotoUploader } from '@/features/photos';
import { addPhotos } from '@/features/photos/application/editPhotos';
import { recordPointCheck } from '@/features/points/application/recordPointCheck';
import { listQueueEntries } from '@/features/sync';

import { runManagementCommand, startTestBackend } from '../../dev/scripts/backend';
import { runCommand } from '../../dev/scripts/processes';
import { seedScenario } from '../../dev/testing/seedScenario';
import { SimulatedDevice } from './SimulatedDevice';

const TIMEOUT_MS = 300_000;
const IMAGE_PATH = 'dev/server/devtools/demo/panel.png';

const fileStore = {
  copyFromUri: async () => undefined,
  exists: async () => true,
  async upload({ url, headers, fields, fileName }) {
    const body = new FormData();
    body.set('id', fields.id);
    body.set('file', new Blob([await readFile(IMAGE_PATH)]), fileName);
    const response = await fetch(url, { method: 'POST', headers, body });
    return { status: response.status, body: await response.text() };
  },
};

let backend;
let technician;
let lead;
let serverTables;

async function recordPass(device, pointId, observedValue) {
  const point = (await device.listRows('points')).find(row => row.id === pointId);
  const verdict = { checkStatus: 'pass', observedValue };
  await recordPointCheck(device.database, { point, verdict, userId: device.userId });
}

async function takePhoto({ database, userId }, { projectId, controllerId }) {
  const owner = { projectId, ownerType: 'controller', ownerId: controllerId, name: 'AHU-1' };
  const images = [{ uri: IMAGE_PATH, isReadable: true }];
  await addPhotos({ database, fileStore }, { owner, userId, images });
}

async function syncWithPhotos(device) {
  const { database, api } = device;
  await device.sync();
  await new PhotoUploader({ database, api, services: { fileStore } }).uploadPendingPhotos();
  await device.sync();
}

function launchDevice(session) {
  return new SimulatedDevice(session, backend.serverUrl).launch();
}

beforeAll(async () => {
  backend = await startTestBackend();
  const { environment } = backend;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432');
  databaseUrl.pathname = environment.TEST_INSTANCE_NAME;
  const dumpPath = path.join(path.dirname(environment.MEDIA_ROOT), 'ringout.dump');
  const variables = { DATABASE_URL: databaseUrl.href, DUMP_PATH: dumpPath };

  const scenario = await seedScenario(backend.serverUrl, 'small');
  technician = await launchDevice(scenario.technician);
  lead = await launchDevice(scenario.lead);
  await technician.sync();
  const [point] = await technician.listRows('points');
  await recordPass(technician, point.id, '1 in the backup');
  await technician.sync();
  await runCommand('pg_dump --format custom --file "$DUMP_PATH" "$DATABASE_URL"', variables);

  await recordPass(technician, point.id, '2 after the backup');
  await takePhoto(technician, point);
  await syncWithPhotos(technician);
  // No device has an operation for this row, so the restore loses it.
  await lead.api.send(client =>
    client.POST('/api/reports', { body: { projectId: scenario.projectId, kind: 'labels' } }),
  );
  await lead.sync();
  expect(await lead.listRows('reports')).toHaveLength(1);
  await recordPass(technician, point.id, '3 unsent');

  await backend.runWhileStopped(async () => {
    await runCommand(
      'pg_restore --clean --if-exists --no-owner --single-transaction --dbname "$DATABASE_URL" "$DUMP_PATH"',
      variables,
    );
    await runManagementCommand('renew_server_epoch', environment);
  });

  // The lead's device notices when it pulls, and the technician's when it pushes.
  await lead.sync();
  await syncWithPhotos(technician);
  await lead.sync();
  const newDevice = await launchDevice(scenario.manager);
  await newDevice.sync();
  serverTables = await newDevice.readAllTables();
}, TIMEOUT_MS);

afterAll(() => backend.stop(), TIMEOUT_MS);

it('applies each verdict once, in order', () => {
  const checks = serverTables.pointChecks.map(check => [check.observedValue, check.isApplied]);

  expect(checks.sort()).toEqual([
    ['1 in the backup', true],
    ['2 after the backup', true],
    ['3 unsent', true],
  ]);
});

it('uploads a lost photo again', () => {
  expect(serverTables.photos).toMatchObject([{ remoteUrl: expect.any(String) }]);
});

it('leaves each device with exactly the rows of the server', async () => {
  expect(await technician.readAllTables()).toEqual(serverTables);
  expect(await lead.readAllTables()).toEqual(serverTables);
});

it('leaves nothing queued', async () => {
  expect(await listQueueEntries(technician.database.reader)).toEqual([]);
});
