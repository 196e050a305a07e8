import type { Database } from '@/shared/database/Database';
import { controllers, type Controller } from '@/shared/database/schema/controllers';
import { points, type Point } from '@/shared/database/schema/points';

import { openTestDatabase } from '../../../../dev/testing/database';
import { createController, createPoint, insertRow, USER_ID } from '../../../../dev/testing/records';
import { deleteController, deletePoint } from '../application/deleteConfiguration';

const TIME = '2027-01-11T09:00:00.000Z';

let database: Database;
let controller: Controller;
let point: Point;

beforeEach(async () => {
  database = await openTestDatabase();
  controller = await createController(database);
  point = await createPoint(database, { controllerId: controller.id });
});

function createVerdict(pointId: string) {
  return insertRow(database, 'pointChecks', {
    pointId,
    checkStatus: 'pass',
    checkedById: USER_ID,
    checkedAt: TIME,
  });
}

const REFERENCE_FACTORIES = {
  'checklist answers': () =>
    insertRow(database, 'checklistResponses', {
      controllerId: controller.id,
      itemTemplateId: 'item',
      answeredById: USER_ID,
      answeredAt: TIME,
    }),
  'install reviews': () =>
    insertRow(database, 'installReviews', {
      controllerId: controller.id,
      action: 'submit',
      authorId: USER_ID,
      createdAt: TIME,
    }),
  'point verdicts': () => createVerdict(point.id),
  'punch items': () =>
    insertRow(database, 'punchItems', {
      pointId: point.id,
      title: 'Open circuit',
      createdById: USER_ID,
      createdAt: TIME,
    }),
  photos: () =>
    insertRow(database, 'photos', {
      ownerType: 'controller',
      ownerId: controller.id,
      takenById: USER_ID,
      takenAt: TIME,
    }),
  'values still commanded': () =>
    insertRow(database, 'commandRecords', {
      event: 'commanded',
      controllerId: controller.id,
      objectType: 'AO',
      objectInstance: 1,
      pointName: 'CHW-V',
      value: 100,
      valueText: '100 %',
      recordedById: USER_ID,
      recordedAt: TIME,
    }),
};

it('deletes a controller with its points', async () => {
  await deleteController(database, controller);

  expect(await database.reader.select().from(controllers)).toEqual([]);
  expect(await database.reader.select().from(points)).toEqual([]);
});

it('deletes a point when another point has a verdict', async () => {
  const other = await createPoint(database, { controllerId: controller.id, objectInstance: 2 });
  await createVerdict(other.id);

  await deletePoint(database, point);

  expect(await database.reader.select().from(points)).toEqual([other]);
});

it.each(Object.entries(REFERENCE_FACTORIES))(
  'refuses to delete a controller with %s',
  async (label, createReference) => {
    await createReference();

    await expect(deleteController(database, controller)).rejects.toThrow(`it has ${label}`);
  },
);

it.each(['point verdicts', 'punch items'] as const)(
  'refuses to delete a point with %s',
  async label => {
    await REFERENCE_FACTORIES[label]();

    await expect(deletePoint(database, point)).rejects.toThrow(`it has ${label}`);
  },
);
