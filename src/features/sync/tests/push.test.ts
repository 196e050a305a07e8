import { createController, insertRow, PROJECT_ID } from '../../../../dev/testing/records';
import { commitOperations } from '../application/enqueueOperations';
import { discardOperation, retryOperations } from '../application/resolveFailures';
import { startNoticeAnnouncements } from '../application/startNoticeAnnouncements';
import { createRecord } from '../domain/operations';
import { listUnreadNotices } from '../infrastructure/noticeRepository';
import { createTestDevice } from './createTestDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function syncRepeatedly(count) {
  for (let index = 0; index < count; index++) {
    await device.engine.syncNow();
  }
}

async function commitRejectedEdit() {
  await device.editController({ notes: 'Rejected' });
  device.server.decideResult = () => ({ outcome: 'rejected', error: 'Not allowed' });
  await device.engine.syncNow();
  device.server.decideResult = () => ({});
  return (await device.listQueue())[0];
}

async function syncConflict(conflict) {
  await device.editController({ notes: 'A' });
  device.server.decideResult = () => ({ outcome: 'conflict', conflict });
  await device.engine.syncNow();
}

it('fails an operation after 10 attempts', async () => {
  await device.editController({ notes: 'A' });
  device.server.addFault('push', { status: 500 }, 10);

  await syncRepeatedly(10);

  expect(await device.listQueue()).toMatchObject([{ state: 'failed', attempts: 10 }]);
});

it('uses no attempts while there is no route to the server', async () => {
  await device.editController({ notes: 'A' });
  device.server.isReachable = false;

  await syncRepeatedly(12);

  expect(await device.listQueue()).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

it.each([
  [400, 'failed'],
  [403, 'failed'],
  [401, 'pending'],
  [408, 'pending'],
  [429, 'pending'],
])('leaves an operation that got status %i %s', async (status, state) => {
  await device.editController({ notes: 'A' });
  device.server.addFault('push', { status });

  await device.engine.syncNow();

  expect(await device.listQueue()).toMatchObject([{ state }]);
});

it('resends the same operation ID after a lost response', async () => {
  await device.editController({ notes: 'A' });
  device.server.addFault('push', 'lostResponse');

  await syncRepeatedly(2);

  expect(device.server.batches[1]).toEqual(device.server.batches[0]);
});

it('splits a batch that gets 413', async () => {
  await device.editController({ notes: 'A' });
  await device.editController({ notes: 'B' });
  device.server.addFault('push', { status: 413 });

  await device.engine.syncNow();

  expect(device.server.batches.map(batch => batch.length)).toEqual([1, 1]);
});

it('sends a create and its update in one batch, with the create as prerequisite', async () => {
  const row = { id: 'new', externalId: 'VAV-1', name: 'VAV-1', deviceInstance: 7 };
  const changes = [createRecord('controllers', { ...row, projectId: PROJECT_ID })];
  await commitOperations(device.database, [
    {
      id: 'create',
      kind: 'controllers.create',
      projectId: PROJECT_ID,
      recordId: 'import',
      payload: { rows: [row] },
      summary: 'Import',
      changes,
    },
  ]);
  await device.editController({ notes: 'A' }, row.id);

  await device.engine.syncNow();

  expect(device.server.batches).toMatchObject([
    [{ id: 'create' }, { prerequisiteIds: ['create'] }],
  ]);
});

it('holds an operation behind a failed one on its record', async () => {
  await commitRejectedEdit();
  await device.editController({ floor: 'L2' });

  await device.engine.syncNow();

  expect(await device.listQueue()).toMatchObject([{ state: 'failed' }, { state: 'pending' }]);
});

it('sends an operation past an unrelated failed one', async () => {
  await commitRejectedEdit();
  await device.editController({ floor: 'L2' }, (await createController(device.database)).id);

  await device.engine.syncNow();

  expect(await device.listQueue()).toMatchObject([{ state: 'failed' }]);
});

it('sends a retried operation and its dependents', async () => {
  const failed = await commitRejectedEdit();
  await device.editController({ floor: 'L2' });

  await retryOperations(device.database, [failed.id]);
  await device.engine.syncNow();

  expect(await device.listQueue()).toEqual([]);
});

it('restores the server’s values when an operation and its dependents are discarded', async () => {
  const failed = await commitRejectedEdit();
  await device.editController({ floor: 'L2' });

  await discardOperation(device.database, failed.id);

  expect(await device.getController()).toEqual(device.controller);
});

it('stores a notice that names who recorded what in a conflict', async () => {
  await insertRow(device.database, 'projectMembers', {
    userId: 'other',
    role: 'lead',
    displayName: 'Dana',
    email: 'dana@example.com',
  });

  await syncConflict({ serverStatus: 'fail', changedById: 'other' });

  expect(await listUnreadNotices(device.database.reader)).toMatchObject([
    { title: 'Dana recorded Fail' },
  ]);
});

it('stores no notice when both chose the same status', async () => {
  await syncConflict({ serverStatus: 'pass', changedById: null });

  expect(await listUnreadNotices(device.database.reader)).toEqual([]);
});

it('announces a conflict once through system notifications', async () => {
  const notifications = { display: jest.fn() };
  startNoticeAnnouncements(device.database, { ...device.services, notifications });

  await syncConflict({ serverStatus: 'fail', changedById: null });
  await device.engine.syncNow();

  expect(notifications.display).toHaveBeenCalledTimes(1);
});
