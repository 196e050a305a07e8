import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'react-native';

import { useIsOffline } from '@/features/sync';
import { useApi } from '@/shared/api/ApiContext';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { useServices } from '@/shared/platform/Services';

import { loadPhotoPath, type PhotoSource } from '../application/loadPhoto';
import type { Size } from '../domain/geometry';
import type { PhotoVariant } from '../domain/photos';

export interface PhotoImage {
  uri: string;
  size: Size;
}

function measureImage(uri: string): Promise<Size> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
}

/** The data is null while the file is still on another device. A failure is retried on reconnecting. */
export function usePhotoImage(
  photo: PhotoSource,
  variant: PhotoVariant,
): UseQueryResult<PhotoImage | null> {
  const database = useDatabase();
  const api = useApi();
  const { fileStore } = useServices();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: ['photos', 'image', photo.id, variant, photo.remoteUrl, isOffline],
    queryFn: async () => {
      const path = await loadPhotoPath({ database, fileStore, api }, photo, variant);
      if (path === null) {
        return null;
      }
      const uri = await fileStore.getUri(path);
      return { uri, size: await measureImage(uri) };
    },
    // Keeps the image on screen when its key changes, but never shows another photo's.
    placeholderData: (image, query) => (query?.queryKey[2] === photo.id ? image : undefined),
  });
}
