import { useState } from 'react';

import { useSyncEngine } from '@/features/sync';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { PhotoMark } from '@/shared/database/schema/photos';
import { useAction } from '@/shared/react/useAction';

import { removePhoto, savePhotoMarks } from '../application/editPhotos';
import { retryUpload } from '../application/resolveUploads';
import type { OwnerPhoto } from '../domain/photos';
import { usePhotoImage } from './usePhotoImage';

export interface PhotoViewerOptions {
  photos: OwnerPhoto[];
  photo: OwnerPhoto;
  ownerName: string;
  /** Null closes the viewer. */
  onShowPhoto: (photoId: string | null) => void;
}

export function usePhotoViewer({ photos, photo, ownerName, onShowPhoto }: PhotoViewerOptions) {
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  const originalQuery = usePhotoImage(photo, 'original');
  const thumbnailQuery = usePhotoImage(photo, 'thumbnail');
  // Null unless the mark editor is open.
  const [editedMarks, setEditedMarks] = useState<PhotoMark[] | null>(null);
  const [confirmation, setConfirmation] = useState<'removePhoto' | 'discardMarks' | null>(null);
  const index = photos.indexOf(photo);

  function closeEditor() {
    setConfirmation(null);
    setEditedMarks(null);
  }

  function goBack() {
    if (editedMarks === null) {
      onShowPhoto(null);
    } else if (JSON.stringify(editedMarks) === JSON.stringify(photo.marks)) {
      closeEditor();
    } else {
      setConfirmation('discardMarks');
    }
  }

  return {
    index,
    originalQuery,
    /** The cached thumbnail stands in while the original downloads, and offline. */
    image: originalQuery.data ?? thumbnailQuery.data,
    editedMarks,
    setEditedMarks,
    confirmation,
    setConfirmation,
    closeEditor,
    goBack,
    stepToPhoto: (step: number) => onShowPhoto((photos[index + step] ?? photo).id),
    saveMarksAction: useAction(
      (marks: PhotoMark[]) => savePhotoMarks(database, { photo, ownerName, marks }),
      closeEditor,
    ),
    removeAction: useAction(
      () => removePhoto(database, { photo, ownerName }),
      () => onShowPhoto(null),
    ),
    retryAction: useAction(
      () => retryUpload(database, photo.id),
      () => void syncEngine.syncNow(),
    ),
  };
}
