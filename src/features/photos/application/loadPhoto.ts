import type { Api } from '@/shared/api/Api';
import { downloadFile } from '@/shared/api/fileTransfers';
import type { Photo } from '@/shared/database/schema/photos';
import type { FileStore } from '@/shared/platform/files';

import { getPhotoPath, type PhotoVariant } from '../domain/photos';
import { insertPhotoFile } from '../infrastructure/photoRepository';
import type { PhotoStorage } from './editPhotos';

export type PhotoSource = Pick<Photo, 'id' | 'projectId' | 'ownerId' | 'remoteUrl' | 'takenAt'>;

/** Returns the path of the first of `variants` that is on this device. */
async function findStoredPath(
  fileStore: FileStore,
  photoId: string,
  variants: PhotoVariant[],
): Promise<string | null> {
  for (const path of variants.map(variant => getPhotoPath(photoId, variant))) {
    if (await fileStore.exists(path)) {
      return path;
    }
  }
  return null;
}

/** Returns the largest variant that is on this device, without downloading. */
export async function readPhotoBytes(
  fileStore: FileStore,
  photoId: string,
): Promise<Uint8Array | null> {
  const path = await findStoredPath(fileStore, photoId, ['original', 'thumbnail']);
  return path === null ? null : fileStore.readBytes(path);
}

/**
 * Returns the path of `variant`, which is downloaded once and then kept for offline use.
 * Returns null if another device has yet to upload the file.
 */
export async function loadPhotoPath(
  { database, fileStore, api }: PhotoStorage & { api: Api },
  photo: PhotoSource,
  variant: PhotoVariant,
): Promise<string | null> {
  const { id, projectId, ownerId, remoteUrl, takenAt } = photo;
  const storedPath = await findStoredPath(fileStore, id, [variant, 'original']);
  if (storedPath !== null || remoteUrl === null) {
    return storedPath;
  }
  // The row lets the file be removed with its photo or project.
  await database.runTransaction(transaction =>
    insertPhotoFile(transaction, { id, projectId, ownerId, takenAt, uploadState: 'uploaded' }),
  );
  const path = getPhotoPath(id, variant);
  const apiPath = variant === 'thumbnail' ? `${remoteUrl}/thumbnail` : remoteUrl;
  await downloadFile(api, fileStore, { apiPath, path });
  return path;
}
