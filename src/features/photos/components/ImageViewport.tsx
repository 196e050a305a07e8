import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { scaleToFit, type Size } from '../domain/geometry';

interface ImageViewportProps {
  imageSize: Size;
  children: (fittedSize: Size, viewport: Size) => ReactNode;
}

/** Fills its parent, and gives children the size at which the whole image fits. */
export function ImageViewport({ imageSize, children }: ImageViewportProps) {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      testID="image-viewport"
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {viewport && children(scaleToFit(imageSize, viewport, 'contain'), viewport)}
    </View>
  );
}
