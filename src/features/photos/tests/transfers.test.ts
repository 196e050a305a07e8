import { deleteProjectRows } from '@/features/sync/infrastructure/recordRepository';
import { countUnsentWork } from '@/features/sync/infrastructure/uploadRepository';
import { Api } from '@/shared/api/Api';

import { PROJECT_ID } from '../../../../dev/testing/records';
import { removePhoto } from '../application/editPhotos';
import { loadPhotoPath } from '../application/loadPhoto';
import { PhotoUploader } from '../application/PhotoUploader';
import { retryUpload } from '../application/resolveUploads';
import {
  acknowledgeOperations,
  addTestPhotos,
  createPhotoStorage,
  getPhoto,
  OWNER,
  type TestStorage,
} from './photoFixtures';

const getToken = async () => 'token';
const api = new Api({
  serverUrl: 'http://127.0.0.1',
  tokenSource: { getAccessToken: getToken, refreshAccessToken: getToken },
  fetch: () => Promise.reject(new Error('No route to the server.')),
});

let storage: TestStorage;
let uploader: PhotoUploader;

beforeEach(async () => {
  storage = await createPhotoStorage();
  const crashReporter = { reportError: jest.fn() };
  uploader = new PhotoUploader({
    ...storage,
    api,
    services: { fileStore: storage.fileStore, crashReporter },
  });
  await addTestPhotos(storage);
});

afterEach(() => jest.restoreAllMocks());

const countUnsent = () => countUnsentWork(storage.database.reader);
const revokeProject = () =>
  storage.database.runTransaction(transaction => deleteProjectRows(transaction, PROJECT_ID));

async function uploadRepeatedly(runCount: number) {
  const clock = jest.spyOn(Date, 'now');
  for (let index = 0; index < runCount; index++) {
    clock.mockReturnValue(index * 61_000);
    await uploader.uploadPendingPhotos();
  }
}

describe('while the row is queued', () => {
  it('does not upload the file', async () => {
    await uploader.uploadPendingPhotos();

    expect(storage.fileStore.upload).not.toHaveBeenCalled();
  });

  it('counts the photo once', async () => {
    expect(await countUnsent()).toEqual({ pendingCount: 1, failedCount: 0 });
  });
});

describe('after the row is accepted', () => {
  beforeEach(() => acknowledgeOperations(storage.database));

  it('counts the photo until its file is uploaded', async () => {
    expect((await countUnsent()).pendingCount).toBe(1);

    await uploader.uploadPendingPhotos();

    expect((await countUnsent()).pendingCount).toBe(0);
  });

  it('keeps the file and the reason when the server refuses it', async () => {
    storage.fileStore.upload.mockResolvedValue({ status: 400, body: '{"detail":"Damaged."}' });

    await uploadRepeatedly(2);

    expect(await getPhoto(storage.database)).toMatchObject({
      uploadState: 'failed',
      lastError: 'Damaged.',
    });
    expect(storage.paths.size).toBe(1);
  });

  it('stops after ten server errors', async () => {
    storage.fileStore.upload.mockResolvedValue({ status: 500, body: '' });

    await uploadRepeatedly(12);

    expect(storage.fileStore.upload).toHaveBeenCalledTimes(10);
  });

  it('waits before another attempt', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(0);
    storage.fileStore.upload.mockResolvedValue({ status: 500, body: '' });

    await uploader.uploadPendingPhotos();
    await uploader.uploadPendingPhotos();

    expect(storage.fileStore.upload).toHaveBeenCalledTimes(1);
  });

  it('uses no attempt while offline', async () => {
    storage.fileStore.upload.mockRejectedValue(new Error('Network request failed'));

    await uploadRepeatedly(12);

    expect((await getPhoto(storage.database)).uploadState).toBe('pending');
  });

  it('does not take a captive portal’s page for success', async () => {
    storage.fileStore.upload.mockResolvedValue({ status: 200, body: '<html>' });

    await uploader.uploadPendingPhotos();

    expect((await getPhoto(storage.database)).uploadState).toBe('pending');
  });

  it('uploads a failed photo on retry', async () => {
    storage.fileStore.upload.mockResolvedValueOnce({ status: 403, body: '' });
    await uploader.uploadPendingPhotos();

    await retryUpload(storage.database, (await getPhoto(storage.database)).id);
    await uploader.uploadPendingPhotos();

    expect((await getPhoto(storage.database)).uploadState).toBe('uploaded');
  });

  it('keeps an unsent photo of a revoked project, as failed', async () => {
    storage.fileStore.upload.mockResolvedValue({ status: 404, body: '' });
    await revokeProject();

    await uploadRepeatedly(2);

    expect([(await countUnsent()).failedCount, storage.paths.size]).toEqual([1, 1]);
  });

  it('removes the uploaded files of a revoked project', async () => {
    await uploader.uploadPendingPhotos();
    await revokeProject();

    await uploader.uploadPendingPhotos();

    expect(storage.paths.size).toBe(0);
  });

  it('removes a deleted photo’s file only once the deletion is accepted', async () => {
    await removePhoto(storage.database, {
      photo: await getPhoto(storage.database),
      ownerName: OWNER.name,
    });
    await uploader.uploadPendingPhotos();
    expect(storage.paths.size).toBe(1);

    await acknowledgeOperations(storage.database);
    await uploader.uploadPendingPhotos();

    expect(storage.paths.size).toBe(0);
  });
});

it('downloads another device’s photo once', async () => {
  const photo = {
    ...(await getPhoto(storage.database)),
    id: 'remote',
    remoteUrl: '/api/photos/remote',
  };

  await loadPhotoPath({ ...storage, api }, photo, 'thumbnail');
  await loadPhotoPath({ ...storage, api }, photo, 'thumbnail');

  expect(storage.fileStore.download).toHaveBeenCalledTimes(1);
});
