/**
 * `npm run fixture:sqlite` writes this version's fixture: a device that created a project and worked in
 * it offline. It runs in Jest, which supplies the React Native modules that the features import.
 */
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { recordAnswer } from '@/features/checklists/application/recordAnswer';
import { applyImport } from '@/features/configuration/application/applyImport';
import { updateControllers } from '@/features/controllers/application/editControllers';
import { recordPointCheck } from '@/features/points/application/recordPointCheck';
import { createProject } from '@/features/projects/application/createProject';
import { addPunchComment } from '@/features/punch/application/editPunchItems';
import { listQueueEntries } from '@/features/sync';

import { USER_ID } from '../../dev/testing/records';
import { version } from '../../package.json';
import { SimulatedDevice } from './SimulatedDevice';

const ACCOUNT = { id: USER_ID, displayName: 'Sam Lee', email: 'lead@example.com' };
const LOCATION = { tableName: 'Points', row: 1 };
const POINT_FIELDS = { name: 'SA-T', objectType: 'AI', objectInstance: 1 };
const SOURCE = {
  controllers: [{ ...LOCATION, fields: { name: 'AHU-1', deviceInstance: 1001 } }],
  points: [{ ...LOCATION, deviceInstance: 1001, fields: POINT_FIELDS }],
  ignoredCount: 0,
  errors: [],
};

async function recordOfflineWork(device) {
  const { database, userId } = device;
  const projectId = await createProject(database, ACCOUNT, { name: 'Tower A', siteName: 'Harbor' });
  const options = { mode: 'merge', targetInstances: [], canEditConfiguration: true };
  await applyImport(database, { projectId, source: SOURCE, options });

  const [controller] = await device.listRows('controllers');
  const item = (await device.listRows('checklistItemTemplates')).find(row => row.type === 'check');
  await updateControllers(database, [controller], { checklistTemplateId: item.templateId });
  const answer = { controllerId: controller.id, itemId: item.id, fields: { value: 'true' } };
  await recordAnswer(database, { ...answer, userId });

  const [point] = await device.listRows('points');
  const verdict = { checkStatus: 'fail', observedValue: '41 °F' };
  await recordPointCheck(database, { point, verdict, userId });
  const [punchItem] = await device.listRows('punchItems');
  await addPunchComment(database, { punchItemId: punchItem.id, userId, text: 'Sensor ordered' });
}

it(`writes the fixture of version ${version}`, async () => {
  const device = await new SimulatedDevice({ account: ACCOUNT }).launch();
  await recordOfflineWork(device);
  expect(await listQueueEntries(device.database.reader)).not.toEqual([]);

  const filePath = path.join(__dirname, 'fixtures', `${version}.sqlite`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await rm(filePath, { force: true });
  await device.connection.execute('vacuum into ?', [filePath]);
});
