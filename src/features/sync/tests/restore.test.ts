import { photoFiles } from '@/shared/database/schema/photos';

import { createController, getRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { commitOperations } from '../application/enqueueOperations';
import { getSyncState } from '../infrastructure/syncStateRepository';
import { createTestDevice } from './createTestDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
const EPOCH_MISMATCH = { status: 409 };

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

afterEach(() => jest.useRealTimers());

async function syncEdit(notes) {
  await device.editController({ notes });
  await device.engine.syncNow();
}

function listLastSentNotes() {
  return device.server.batches.at(-1).map(operation => operation.payload.notes);
}

async function syncUploadedPhoto() {
  const photo = {
    id: 'photo-1',
    projectId: PROJECT_ID,
    ownerType: 'controller',
    ownerId: device.controller.id,
    takenById: USER_ID,
    takenAt: '2027-01-01T00:00:00Z',
  };
  await commitOperations(device.database, [
    {
      kind: 'photos.create',
      projectId: PROJECT_ID,
      recordId: photo.id,
      payload: {},
      summary: 'Photo',
      changes: [],
    },
  ]);
  await device.engine.syncNow();
  await device.database.runTransaction(transaction =>
    transaction.insert(photoFiles).values({ ...photo, uploadState: 'uploaded' }),
  );
  return photo;
}

it('resends settled operations when a pull meets a restored server', async () => {
  await syncEdit('First');
  await syncEdit('Second');
  device.server.addFault('pull', EPOCH_MISMATCH);

  await device.engine.syncNow();

  expect(listLastSentNotes()).toEqual(['First', 'Second']);
});

it('resends settled operations before new ones when a push meets a restored server', async () => {
  await syncEdit('Settled');
  device.server.addFault('push', EPOCH_MISMATCH);

  await syncEdit('New');

  expect(listLastSentNotes()).toEqual(['Settled', 'New']);
});

it('has a cursor once a push is acknowledged, before any pull', async () => {
  device.server.addFault('pull', 'lostRequest');

  await syncEdit('First');

  expect(await getSyncState(device.database.reader)).toMatchObject({ cursor: '0' });
});

it('keeps settled operations for 30 days', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await syncEdit('31 days old');
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await syncEdit('29 days old');
  jest.setSystemTime(Date.now() + 29 * DAY_MS);
  await syncEdit('Today');
  device.server.addFault('pull', EPOCH_MISMATCH);

  await device.engine.syncNow();

  expect(listLastSentNotes()).toEqual(['29 days old', 'Today']);
});

it('deletes only the rows that no page of the restored server has', async () => {
  const lostController = await createController(device.database, { deviceInstance: 1002 });
  device.server.publishRows({ controllers: [device.controller] });
  device.server.publishRows({});
  await device.engine.syncNow();
  device.server.addFault('pull', EPOCH_MISMATCH);

  await device.engine.syncNow();

  expect(await getRow(device.database, 'controllers', lostController.id)).toBeUndefined();
  expect(await device.getController()).toEqual(device.controller);
});

it('keeps its rows while the pull from 0 is incomplete', async () => {
  device.server.addFault('pull', EPOCH_MISMATCH);
  device.server.addFault('pull', 'lostRequest');

  await device.engine.syncNow();

  expect(await getSyncState(device.database.reader)).toMatchObject({ cursor: null });
  expect(await device.getController()).toEqual(device.controller);
});

it.each([
  ['pending', null],
  ['uploaded', '/api/photos/photo-1'],
])('sets a photo file to %s when its restored remoteUrl is %s', async (uploadState, remoteUrl) => {
  const photo = await syncUploadedPhoto();
  device.server.publishRows({ photos: [{ ...photo, marks: [], remoteUrl }] });
  device.server.addFault('pull', EPOCH_MISMATCH);

  await device.engine.syncNow();

  expect(await device.database.reader.select().from(photoFiles)).toMatchObject([{ uploadState }]);
});
