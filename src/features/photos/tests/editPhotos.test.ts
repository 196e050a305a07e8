import { commitOperations, createRecord, listQueueEntries } from '@/features/sync';
import { getUserMessage } from '@/shared/domain/UserFacingError';

import { getRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { attachDraftPhotos, discardDraftPhotos } from '..';
import { savePhotoMarks } from '../application/editPhotos';
import { listOwnerPhotos } from '../infrastructure/photoRepository';
import {
  addTestPhotos,
  createPhotoStorage,
  getPhoto,
  IMAGE,
  OWNER,
  type TestStorage,
} from './photoFixtures';

const ARROW = { shape: 'arrow', color: 'red', x1: 0, y1: 0, x2: 0.5, y2: 0.5 } as const;

let storage: TestStorage;

beforeEach(async () => {
  storage = await createPhotoStorage();
});

const listPhotos = () => listOwnerPhotos(storage.database.reader, OWNER.ownerId);

it('queues a photo behind the operation that creates its owner', async () => {
  const fields = { title: OWNER.name, description: '', priority: 'medium' } as const;
  const row = {
    ...fields,
    id: OWNER.ownerId,
    projectId: PROJECT_ID,
    source: 'manual',
    createdById: USER_ID,
    createdAt: '2026-01-01T00:00:00Z',
  } as const;
  await commitOperations(storage.database, [
    {
      id: 'create-owner',
      kind: 'punchItems.create',
      projectId: PROJECT_ID,
      recordId: row.id,
      payload: fields,
      summary: '',
      changes: [createRecord('punchItems', row)],
    },
  ]);

  await addTestPhotos(storage);

  const entries = await listQueueEntries(storage.database.reader);
  expect(entries[1]).toMatchObject({ kind: 'photos.create', prerequisiteIds: ['create-owner'] });
});

it('refuses the eleventh photo and keeps the first ten', async () => {
  await expect(addTestPhotos(storage, { images: Array(11).fill(IMAGE) })).rejects.toThrow(
    'up to 10 photos',
  );

  expect([(await listPhotos()).length, storage.paths.size]).toEqual([10, 10]);
});

it('reports a corrupt image and keeps the readable ones', async () => {
  await expect(
    addTestPhotos(storage, { images: [{ ...IMAGE, isReadable: false }, IMAGE] }),
  ).rejects.toThrow('damaged');

  expect(await listPhotos()).toHaveLength(1);
});

it('reports a full disk and saves no row', async () => {
  storage.fileStore.copyFromUri.mockRejectedValue(new Error('write failed: ENOSPC'));

  expect(await addTestPhotos(storage).catch(getUserMessage)).toContain('out of storage');
  expect(await listPhotos()).toEqual([]);
});

it('queues nothing for a draft photo', async () => {
  await addTestPhotos(storage, { isDraft: true });

  expect(await listQueueEntries(storage.database.reader)).toEqual([]);
});

it('keeps the marks of a draft photo when it is attached', async () => {
  await addTestPhotos(storage, { isDraft: true });
  const photo = await getPhoto(storage.database);
  await savePhotoMarks(storage.database, { photo, ownerName: OWNER.name, marks: [ARROW] });

  await storage.database.runTransaction(transaction =>
    attachDraftPhotos(transaction, { owner: OWNER, userId: USER_ID }),
  );

  expect(await getRow(storage.database, 'photos', photo.id)).toMatchObject({ marks: [ARROW] });
});

it('drops the photos of a discarded draft', async () => {
  await addTestPhotos(storage, { isDraft: true });

  await storage.database.runTransaction(transaction =>
    discardDraftPhotos(transaction, OWNER.ownerId),
  );

  expect(await listPhotos()).toEqual([]);
});
