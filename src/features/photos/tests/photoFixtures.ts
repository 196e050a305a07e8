import type { Database } from '@/shared/database/Database';
import { syncOperations } from '@/shared/database/schema/sync';
import type { FileStore } from '@/shared/platform/files';

import { openTestDatabase } from '../../../../dev/testing/database';
import { insertRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { addPhotos } from '../application/editPhotos';
import type { PhotoOwner } from '../domain/photos';
import { listOwnerPhotos } from '../infrastructure/photoRepository';

export const OWNER: PhotoOwner = {
  projectId: PROJECT_ID,
  ownerType: 'punch',
  ownerId: 'punch-1',
  name: 'Loose wire',
};
export const IMAGE = { uri: 'file:///tmp/photo.jpg', isReadable: true };

/** A database with a project, and a FileStore that records which paths exist. */
export async function createPhotoStorage() {
  const database = await openTestDatabase();
  await insertRow(database, 'projects', {
    id: PROJECT_ID,
    name: 'Tower A',
    siteName: '',
    createdAt: '2026-01-01T00:00:00Z',
  });
  const paths = new Set<string>();
  const fileStore = {
    exists: async (path: string) => paths.has(path),
    copyFromUri: jest.fn(async (_sourceUri: string, path: string) => void paths.add(path)),
    remove: async (directory: string) =>
      paths.forEach(path => path.startsWith(directory) && paths.delete(path)),
    download: jest.fn(async ({ path }: { path: string }) => {
      paths.add(path);
      return { status: 200 };
    }),
    upload: jest.fn(async () => ({ status: 200, body: '{"remoteUrl":"/api/photos/1"}' })),
  };
  return { database, paths, fileStore: fileStore as typeof fileStore & FileStore };
}

export type TestStorage = Awaited<ReturnType<typeof createPhotoStorage>>;

export async function getPhoto(database: Database) {
  const [photo] = await listOwnerPhotos(database.reader, OWNER.ownerId);
  if (!photo) {
    throw new Error('OWNER has no photo.');
  }
  return photo;
}

export function addTestPhotos(storage: TestStorage, { images = [IMAGE], isDraft = false } = {}) {
  return addPhotos(storage, { owner: OWNER, userId: USER_ID, images, isDraft });
}

export function acknowledgeOperations(database: Database) {
  return database.runTransaction(async transaction => {
    await transaction.update(syncOperations).set({ state: 'acknowledged' });
  });
}
