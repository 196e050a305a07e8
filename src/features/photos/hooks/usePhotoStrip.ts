import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { UserFacingError } from '@/shared/domain/UserFacingError';
import type { PhotoPickResult } from '@/shared/platform/photoPicker';
import { useServices } from '@/shared/platform/Services';
import { useAction } from '@/shared/react/useAction';

import { addPhotos } from '../application/editPhotos';
import {
  MAX_PHOTO_COUNT,
  MAX_PHOTO_EDGE,
  PHOTO_LIMIT_MESSAGE,
  type PhotoOwner,
} from '../domain/photos';
import { listOwnerPhotos, OWNER_PHOTO_TABLES } from '../infrastructure/photoRepository';

export interface PhotoStripOptions {
  owner: PhotoOwner;
  /** The owner is not saved yet. Its photos wait for attachDraftPhotos or discardDraftPhotos. */
  isDraft?: boolean;
  /** Runs between picking and saving, to create the owner if it does not exist. */
  onBeforeAdd?: () => Promise<unknown>;
}

export type PhotoInput = 'camera' | 'library';

export function usePhotoStrip({ owner, isDraft, onBeforeAdd }: PhotoStripOptions) {
  const database = useDatabase();
  const { fileStore, photoPicker } = useServices();
  const account = useAccount();
  const { data: photos = [] } = useDatabaseQuery({
    queryKey: ['photos', 'owner', owner.ownerId],
    tables: OWNER_PHOTO_TABLES,
    read: reader => listOwnerPhotos(reader, owner.ownerId),
  });
  const [pickStatus, setPickStatus] = useState<PhotoPickResult['status'] | null>(null);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  const addAction = useAction(async (input: PhotoInput) => {
    setPickStatus(null);
    const maxCount = MAX_PHOTO_COUNT - photos.length;
    if (maxCount <= 0) {
      throw new UserFacingError(PHOTO_LIMIT_MESSAGE);
    }
    const result =
      input === 'camera'
        ? await photoPicker.takePhoto({ maxEdge: MAX_PHOTO_EDGE })
        : await photoPicker.choosePhotos({ maxEdge: MAX_PHOTO_EDGE, maxCount });
    setPickStatus(result.status);
    if (result.status !== 'picked') {
      return;
    }
    const { images } = result;
    if (images.some(image => image.isReadable)) {
      await onBeforeAdd?.();
    }
    await addPhotos({ database, fileStore }, { owner, userId: account.id, images, isDraft });
  });

  return {
    photos,
    addAction,
    pickStatus,
    openSettings: () => photoPicker.openSettings(),
    openPhoto: photos.find(photo => photo.id === openPhotoId),
    showPhoto: (photoId: string | null) => {
      addAction.reset();
      setOpenPhotoId(photoId);
    },
  };
}
