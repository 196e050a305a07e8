import { Api } from '@/shared/api/Api';
import { photoFiles } from '@/shared/database/schema/photos';
import { ObservableValue } from '@/shared/domain/Emitter';

import { PROJECT_ID } from '../../../../dev/testing/records';
import { generateReport } from '../application/generateReport';
import { loadReportUri } from '../application/reportFiles';
import { createReportContext } from './context';

let context;
let events: string[];

function createApi(fetch) {
  const getToken = async () => 'token';
  return new Api({
    serverUrl: 'http://127.0.0.1',
    fetch,
    tokenSource: { getAccessToken: getToken, refreshAccessToken: getToken },
  });
}

beforeEach(async () => {
  events = [];
  context = {
    ...(await createReportContext()),
    syncEngine: {
      isOffline: new ObservableValue(false),
      syncNow: async () => void events.push('sync'),
    },
    api: createApi(async request => {
      events.push(request.method);
      return Response.json({ id: 'report-1' });
    }),
  };
});

function generate({ kind = 'point', ignoresUnsentWork = false, onProgress = jest.fn() } = {}) {
  return generateReport(
    context,
    { projectId: PROJECT_ID, kind, controllerId: null },
    { ignoresUnsentWork, onProgress },
  );
}

function addPhotoFile(uploadState) {
  const file = {
    id: 'photo-1',
    projectId: PROJECT_ID,
    ownerId: 'owner-1',
    takenAt: '2026-03-02T09:04:00Z',
    uploadState,
  };
  return context.database.runTransaction(transaction =>
    transaction.insert(photoFiles).values(file),
  );
}

it('syncs before it requests the report', async () => {
  await generate();

  expect(events.slice(0, 2)).toEqual(['sync', 'POST']);
});

it('makes the report on the device if the sync finds no route', async () => {
  context.syncEngine.syncNow = async () => context.syncEngine.isOffline.setValue(true);

  expect(await generate()).toMatchObject({ outcome: 'madeOnDevice' });
});

it('refuses a punch list report while offline', async () => {
  context.syncEngine.isOffline.setValue(true);

  await expect(generate({ kind: 'punch' })).rejects.toThrow('needs a connection');
});

it('stops for work that could not be sent', async () => {
  await addPhotoFile('failed');

  expect(await generate()).toEqual({ outcome: 'hasUnsentWork', unsentCount: 1 });
});

it('requests the report without unsent work when the user agrees', async () => {
  await addPhotoFile('failed');

  expect(await generate({ ignoresUnsentWork: true })).toEqual({
    outcome: 'queued',
    reportId: 'report-1',
  });
});

it('waits for a photo that is uploading', async () => {
  await addPhotoFile('pending');
  const finishUpload = ({ label }) =>
    label === 'Uploading 1 photo…' &&
    context.database.runTransaction(transaction =>
      transaction.update(photoFiles).set({ uploadState: 'uploaded' }),
    );

  expect(await generate({ onProgress: finishUpload })).toMatchObject({ outcome: 'queued' });
});

it('downloads a server report only once', async () => {
  await loadReportUri(context, { id: 'report-1', origin: 'requested' });

  await loadReportUri(context, { id: 'report-1', origin: 'requested' });

  expect(context.fileStore.download).toHaveBeenCalledTimes(1);
});

it('asks for a connection to open a report that is not downloaded', async () => {
  context.api = createApi(() => Promise.reject(new TypeError('Network request failed')));

  await expect(loadReportUri(context, { id: 'report-1', origin: 'automatic' })).rejects.toThrow(
    'Connect to download it.',
  );
});

it('does not blame the connection for a full disk', async () => {
  const error = new Error('ENOSPC: no space left on device');
  context.fileStore.download.mockRejectedValueOnce(error);

  await expect(loadReportUri(context, { id: 'report-1', origin: 'requested' })).rejects.toBe(error);
});
