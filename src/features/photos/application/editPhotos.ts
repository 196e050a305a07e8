import { v4 as uuidV4 } from 'uuid';

import {
  commitOperations,
  createRecord,
  deleteRecord,
  enqueueOperations,
  getServerTime,
  updateRecord,
  type OperationDraft,
} from '@/features/sync';
import type { Database, Queryable } from '@/shared/database/Database';
import type { PhotoMark } from '@/shared/database/schema/photos';
import { UserFacingError } from '@/shared/domain/UserFacingError';
import type { FileStore } from '@/shared/platform/files';
import type { PickedImage } from '@/shared/platform/photoPicker';

import {
  getPhotoDirectory,
  getPhotoPath,
  MAX_PHOTO_COUNT,
  PHOTO_LIMIT_MESSAGE,
  UNREADABLE_PHOTO_MESSAGE,
  type OwnerPhoto,
  type PhotoOwner,
} from '../domain/photos';
import {
  insertPhotoFile,
  listDraftFiles,
  listOwnerPhotos,
  updatePhotoFile,
} from '../infrastructure/photoRepository';

export interface PhotoStorage {
  database: Database;
  fileStore: FileStore;
}

interface PhotoAuthorship {
  owner: PhotoOwner;
  userId: string;
}

interface NewPhotos extends PhotoAuthorship {
  images: PickedImage[];
  isDraft?: boolean;
}

/** Adds every readable image up to the limit, then rejects if any image was left out. */
export async function addPhotos(
  storage: PhotoStorage,
  { images, ...options }: NewPhotos,
): Promise<void> {
  for (const image of images.filter(({ isReadable }) => isReadable)) {
    await addPhoto(storage, image.uri, options);
  }
  if (images.some(({ isReadable }) => !isReadable)) {
    throw new UserFacingError(UNREADABLE_PHOTO_MESSAGE);
  }
}

async function addPhoto(
  { database, fileStore }: PhotoStorage,
  sourceUri: string,
  { owner, userId, isDraft }: Omit<NewPhotos, 'images'>,
): Promise<void> {
  const id = uuidV4();
  try {
    // The file is stored first, so that no row ever lacks its file.
    await fileStore.copyFromUri(sourceUri, getPhotoPath(id, 'original'));
    await database.runTransaction(async transaction => {
      if ((await listOwnerPhotos(transaction, owner.ownerId)).length >= MAX_PHOTO_COUNT) {
        throw new UserFacingError(PHOTO_LIMIT_MESSAGE);
      }
      await insertPhotoFile(transaction, {
        id,
        projectId: owner.projectId,
        ownerId: owner.ownerId,
        uploadState: 'draft',
        takenAt: await getServerTime(transaction),
      });
      if (!isDraft) {
        await attachDraftPhotos(transaction, { owner, userId });
      }
    });
  } catch (error) {
    await fileStore.remove(getPhotoDirectory(id));
    throw error;
  }
}

/** Queues the owner's draft photos. Call it after enqueuing the operation that creates the owner. */
export async function attachDraftPhotos(
  transaction: Queryable,
  { owner, userId }: PhotoAuthorship,
): Promise<void> {
  const { projectId, ownerType, ownerId, name } = owner;
  for (const { id, draftMarks: marks, takenAt } of await listDraftFiles(transaction, ownerId)) {
    const payload = { ownerType, ownerId, marks, takenAt };
    await updatePhotoFile(transaction, id, { uploadState: 'pending', ownerName: name });
    await enqueueOperations(transaction, [
      {
        kind: 'photos.create',
        projectId,
        recordId: id,
        payload,
        summary: `Photo of ${name}`,
        changes: [createRecord('photos', { ...payload, id, projectId, takenById: userId })],
      },
    ]);
  }
}

export async function discardDraftPhotos(transaction: Queryable, ownerId: string): Promise<void> {
  for (const { id } of await listDraftFiles(transaction, ownerId)) {
    await discardDraftPhoto(transaction, id);
  }
}

/** The file leaves storage after the next sync, with the files of deleted photos. */
function discardDraftPhoto(transaction: Queryable, photoId: string): Promise<void> {
  return updatePhotoFile(transaction, photoId, { uploadState: 'discarded' });
}

interface PhotoEdit {
  photo: OwnerPhoto;
  ownerName: string;
}

export function savePhotoMarks(
  database: Database,
  { photo, ownerName, marks }: PhotoEdit & { marks: PhotoMark[] },
): Promise<void> {
  if (photo.uploadState === 'draft') {
    return database.runTransaction(transaction =>
      updatePhotoFile(transaction, photo.id, { draftMarks: marks }),
    );
  }
  return commitOperations(database, [
    {
      kind: 'photos.update',
      projectId: photo.projectId,
      recordId: photo.id,
      payload: { marks },
      summary: `Markup on a photo of ${ownerName}`,
      changes: [updateRecord('photos', photo.id, { marks })],
    },
  ]);
}

/** The file stays until the server has accepted the deletion. */
export function removePhoto(database: Database, { photo, ownerName }: PhotoEdit): Promise<void> {
  if (photo.uploadState === 'draft') {
    return database.runTransaction(transaction => discardDraftPhoto(transaction, photo.id));
  }
  return commitOperations(database, [createDeletionDraft({ ...photo, ownerName })]);
}

export function createDeletionDraft(photo: {
  id: string;
  projectId: string;
  ownerName: string;
}): OperationDraft {
  return {
    kind: 'photos.delete',
    projectId: photo.projectId,
    recordId: photo.id,
    payload: {},
    summary: `Remove a photo of ${photo.ownerName}`,
    changes: [deleteRecord('photos', photo.id)],
  };
}
