import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/shared/database/Database';
import { photoFiles, photos, type PhotoFile } from '@/shared/database/schema/photos';
import { projectMembers } from '@/shared/database/schema/projects';

import type { OwnerPhoto } from '../domain/photos';

export const OWNER_PHOTO_TABLES = [photos, photoFiles, projectMembers];

/** Returns saved and draft photos, oldest first. */
export async function listOwnerPhotos(reader: Queryable, ownerId: string): Promise<OwnerPhoto[]> {
  const savedPhotos = await reader
    .select({
      id: photos.id,
      projectId: photos.projectId,
      ownerId: photos.ownerId,
      marks: photos.marks,
      remoteUrl: photos.remoteUrl,
      takenAt: photos.takenAt,
      takenByName: projectMembers.displayName,
      uploadState: photoFiles.uploadState,
      lastError: photoFiles.lastError,
    })
    .from(photos)
    .leftJoin(photoFiles, eq(photoFiles.id, photos.id))
    .leftJoin(
      projectMembers,
      and(
        eq(projectMembers.projectId, photos.projectId),
        eq(projectMembers.userId, photos.takenById),
      ),
    )
    .where(eq(photos.ownerId, ownerId))
    .orderBy(photos.takenAt, photos.id);
  const draftPhotos = (await listDraftFiles(reader, ownerId)).map(file => ({
    ...file,
    marks: file.draftMarks,
    remoteUrl: null,
    takenByName: null,
  }));
  return [...savedPhotos, ...draftPhotos];
}

export function listDraftFiles(reader: Queryable, ownerId: string): Promise<PhotoFile[]> {
  return reader
    .select()
    .from(photoFiles)
    .where(and(eq(photoFiles.ownerId, ownerId), eq(photoFiles.uploadState, 'draft')))
    .orderBy(photoFiles.takenAt, photoFiles.id);
}

export async function hasPhotoRow(reader: Queryable, photoId: string): Promise<boolean> {
  const rows = await reader.select({ id: photos.id }).from(photos).where(eq(photos.id, photoId));
  return rows.length > 0;
}

/** Keeps the existing row, if there is one. */
export async function insertPhotoFile(
  transaction: Queryable,
  file: typeof photoFiles.$inferInsert,
): Promise<void> {
  await transaction.insert(photoFiles).values(file).onConflictDoNothing();
}

export async function updatePhotoFile(
  transaction: Queryable,
  photoId: string,
  fields: Partial<PhotoFile>,
): Promise<void> {
  await transaction.update(photoFiles).set(fields).where(eq(photoFiles.id, photoId));
}

export async function deletePhotoFile(transaction: Queryable, photoId: string): Promise<void> {
  await transaction.delete(photoFiles).where(eq(photoFiles.id, photoId));
}
