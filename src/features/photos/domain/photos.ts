import type { Photo, PhotoFile } from '@/shared/database/schema/photos';

export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_EDGE = 2048;

export const PHOTO_LIMIT_MESSAGE = `You can add up to ${MAX_PHOTO_COUNT} photos. Remove one to add another.`;
export const UNREADABLE_PHOTO_MESSAGE =
  'That photo is damaged or isn’t a supported image. Take it again or choose another.';

export interface PhotoOwner extends Pick<Photo, 'projectId' | 'ownerType' | 'ownerId'> {
  /** The owner in the user's words: "Wiring at the terminal strip". */
  name: string;
}

/** A saved or draft photo. */
export interface OwnerPhoto extends Pick<
  Photo,
  'id' | 'projectId' | 'ownerId' | 'marks' | 'remoteUrl' | 'takenAt'
> {
  takenByName: string | null;
  /** Null if this device has no file for the photo. */
  uploadState: PhotoFile['uploadState'] | null;
  lastError: string | null;
}

export type PhotoVariant = 'original' | 'thumbnail';

const PHOTOS_DIRECTORY = 'photos';

export function getPhotoDirectory(photoId: string): string {
  return `${PHOTOS_DIRECTORY}/${photoId}`;
}

/** The photo's local URI, relative to the FileStore. */
export function getPhotoPath(photoId: string, variant: PhotoVariant): string {
  return `${getPhotoDirectory(photoId)}/${variant}.jpg`;
}
