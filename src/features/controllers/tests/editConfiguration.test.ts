import { listControllerPoints } from '@/features/points';
import type { Database } from '@/shared/database/Database';
import type { Controller } from '@/shared/database/schema/controllers';
import { syncOperations } from '@/shared/database/schema/sync';

import { openTestDatabase } from '../../../../dev/testing/database';
import {
  createController,
  createPoint,
  getRow,
  PROJECT_ID,
  USER_ID,
} from '../../../../dev/testing/records';
import { saveController, updateControllers } from '../application/editControllers';
import { savePoint } from '../application/savePoint';
import {
  controllerFormSchema,
  getControllerFormValues,
  getPointFormValues,
  pointFormSchema,
  type ControllerFormValues,
} from '../domain/configurationForms';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function submitControllerForm(
  controller: Controller | null,
  values: Partial<ControllerFormValues>,
) {
  const fields = controllerFormSchema.parse({ ...getControllerFormValues(controller), ...values });
  return getRow(
    database,
    'controllers',
    await saveController(database, { projectId: PROJECT_ID, controller, fields }),
  );
}

it('refuses a device instance that is in use', async () => {
  await createController(database, { name: 'AHU-1', deviceInstance: 1001 });

  await expect(
    submitControllerForm(null, { name: 'AHU-2', deviceInstance: '1001' }),
  ).rejects.toThrow('already used by AHU-1');
});

it.each([
  { deviceInstance: '4194303' },
  { deviceInstance: '1.5' },
  { ipAddress: '10.0.4' },
  { ipAddress: '10.0.4.1:0' },
  { name: ' ' },
])('rejects the controller field %j', values => {
  const result = controllerFormSchema.safeParse({
    ...getControllerFormValues(null),
    name: 'AHU-1',
    deviceInstance: '1',
    ...values,
  });

  expect(result.error?.issues.map(issue => issue.path[0])).toEqual(Object.keys(values));
});

it('sends only the fields that were edited', async () => {
  const controller = await createController(database, { model: 'NX-400' });

  await submitControllerForm(controller, { floor: 'L2' });

  const [operation] = await database.reader.select().from(syncOperations);
  expect(operation?.payload).toEqual({ ids: [controller.id], floor: 'L2' });
});

it('does not overwrite a readdressed controller with one that takes its old instance', async () => {
  const first = await submitControllerForm(null, { name: 'AHU-1', deviceInstance: '1001' });
  await submitControllerForm(first, { deviceInstance: '1002' });

  await submitControllerForm(null, { name: 'AHU-2', deviceInstance: '1001' });

  expect(await getRow(database, 'controllers', first.id)).toMatchObject({
    name: 'AHU-1',
    deviceInstance: 1002,
  });
});

it('keeps due dates when only the assignee is set', async () => {
  const controller = await createController(database, { dueDate: '2027-02-01' });
  const other = await createController(database, { deviceInstance: 2 });

  await updateControllers(database, [other, controller], { assigneeId: USER_ID });

  expect(await getRow(database, 'controllers', controller.id)).toMatchObject({
    assigneeId: USER_ID,
    dueDate: '2027-02-01',
  });
});

it('adds a point with one state name for each line', async () => {
  const controller = await createController(database);
  const fields = pointFormSchema.parse({
    ...getPointFormValues(null),
    name: 'SF-CMD',
    objectType: 'BO',
    objectInstance: '1',
    stateTexts: 'Off\n On \n',
  });

  await savePoint(database, { controller, point: null, fields });

  expect(await listControllerPoints(database.reader, [controller.id])).toMatchObject([
    { name: 'SF-CMD', stateTexts: ['Off', 'On'] },
  ]);
});

it('rejects a point tolerance that cannot be parsed', () => {
  const result = pointFormSchema.safeParse({
    ...getPointFormValues(null),
    name: 'SA-T',
    objectInstance: '1',
    tolerance: 'tight',
  });

  expect(result.error?.issues.map(issue => issue.path[0])).toEqual(['tolerance']);
});

it('refuses a second point for the same object', async () => {
  const controller = await createController(database);
  await createPoint(database, {
    controllerId: controller.id,
    name: 'SA-T',
    objectType: 'AI',
    objectInstance: 1,
  });
  const fields = pointFormSchema.parse({
    ...getPointFormValues(null),
    name: 'RA-T',
    objectInstance: '1',
  });

  await expect(savePoint(database, { controller, point: null, fields })).rejects.toThrow(
    'AI:1 is already used by SA-T',
  );
});
