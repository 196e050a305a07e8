import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import { ActivityIndicator, View } from 'react-native';

import type { PhotoMark } from '@/shared/database/schema/photos';
import { Icon, useColors } from '@/shared/ui';

import type { PhotoSource } from '../application/loadPhoto';
import { scaleToFit } from '../domain/geometry';
import { usePhotoImage } from '../hooks/usePhotoImage';
import { MarkedImage } from './MarkedImage';

interface PhotoThumbnailProps {
  photo: PhotoSource & { marks: PhotoMark[] };
  size: number;
}

export function PhotoThumbnail({ photo, size }: PhotoThumbnailProps) {
  const { data: image, isPending, isError } = usePhotoImage(photo, 'thumbnail');
  const colors = useColors();
  const frame = { width: size, height: size };
  return (
    <View style={frame} className="items-center justify-center overflow-hidden rounded-xl bg-muted">
      {image && (
        <MarkedImage
          uri={image.uri}
          size={scaleToFit(image.size, frame, 'cover')}
          marks={photo.marks}
        />
      )}
      {image === null && <Icon icon={Hourglass} color="muted-foreground" />}
      {isError && !image && <Icon icon={ImageOff} color="muted-foreground" />}
      {isPending && <ActivityIndicator color={colors['muted-foreground']} />}
    </View>
  );
}
