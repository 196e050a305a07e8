import { PROJECT_ID } from '../../../../dev/testing/records';
import { commitOperations } from '../application/enqueueOperations';
import { deleteRecord } from '../domain/operations';
import { getServerTime, updateSyncState } from '../infrastructure/syncStateRepository';
import { createTestDevice } from './createTestDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

/** Runs a sync in which the local write happens after the push, so it is pending when the rows arrive. */
async function pullAfterWrite(serverFields, write) {
  device.server.publishRows({ controllers: [{ ...device.controller, ...serverFields }] });
  device.server.onRequest = write;
  await device.engine.syncNow();
}

it('keeps a pending edit on top of a pulled row', async () => {
  await pullAfterWrite({ notes: 'Remote', floor: 'L9' }, () =>
    device.editController({ notes: 'Local' }),
  );

  expect(await device.getController()).toMatchObject({ notes: 'Local', floor: 'L9' });
});

it('keeps a pending delete on top of a pulled row', async () => {
  const { id } = device.controller;
  const deletion = {
    kind: 'controllers.delete',
    projectId: PROJECT_ID,
    recordId: id,
    payload: { ids: [id] },
    summary: 'Delete',
    changes: [deleteRecord('controllers', id)],
  };

  await pullAfterWrite({ notes: 'Remote' }, () => commitOperations(device.database, [deletion]));

  expect(await device.getController()).toBeUndefined();
});

it('keeps an acknowledged edit visible until a pull succeeds', async () => {
  await device.editController({ notes: 'Local' });
  device.server.addFault('pull', 'lostResponse');

  await device.engine.syncNow();

  expect((await device.getController()).notes).toBe('Local');
});

it('shows the server’s value once an edit has lost last-write-wins', async () => {
  await device.editController({ notes: 'Local' });
  device.server.publishRows({ controllers: [{ ...device.controller, notes: 'Newer' }] });

  await device.engine.syncNow();

  expect((await device.getController()).notes).toBe('Newer');
});

it('pulls every page', async () => {
  device.server.publishRows({ controllers: [{ ...device.controller, notes: 'Page 1' }] });
  device.server.publishRows({ controllers: [{ ...device.controller, notes: 'Page 2' }] });

  await device.engine.syncNow();

  expect((await device.getController()).notes).toBe('Page 2');
});

it('keeps a page when the download of the next one fails', async () => {
  device.server.publishRows({ controllers: [{ ...device.controller, notes: 'Page 1' }] });
  device.server.publishRows({ controllers: [{ ...device.controller, notes: 'Page 2' }] });
  device.server.onRequest = () => device.server.addFault('pull', 'lostRequest');

  await device.engine.syncNow();

  expect((await device.getController()).notes).toBe('Page 1');
});

it('removes a revoked project’s rows and keeps its unsent operations', async () => {
  await device.editController({ notes: 'Local' });
  device.server.decideResult = () => ({ outcome: 'rejected', error: 'Not a member' });
  device.server.revokedProjectIds = [PROJECT_ID];

  await device.engine.syncNow();

  expect(await device.getController()).toBeUndefined();
  expect(await device.listQueue()).toMatchObject([{ lastError: 'Not a member' }]);
});

it('stamps changes with the measured offset from server time', async () => {
  await device.database.runTransaction(transaction =>
    updateSyncState(transaction, { clockOffsetMs: 86_400_000 }),
  );

  const stamp = await getServerTime(device.database.reader);

  expect(Math.round((Date.parse(stamp) - Date.now()) / 3_600_000)).toBe(24);
});
