import { Image, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { PhotoMark } from '@/shared/database/schema/photos';
import { MARK_COLORS } from '@/shared/ui/theme/markColors';

import type { Size } from '../domain/geometry';
import { getMarkPolyline, getStrokeWidth } from '../domain/marks';

interface MarkedImageProps {
  uri: string;
  /** The displayed size, in the image's aspect ratio. */
  size: Size;
  marks: PhotoMark[];
}

export function MarkedImage({ uri, size, marks }: MarkedImageProps) {
  return (
    <View style={[size, styles.container]}>
      {/* "resize" makes Android decode a thumbnail at its displayed size instead of 2048 px. */}
      <Image source={{ uri }} style={size} resizeMethod={size.width < 200 ? 'resize' : 'none'} />
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        {marks.map((mark, index) => (
          <Polyline
            key={index}
            testID="photo-mark"
            points={getMarkPolyline(mark, size)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={MARK_COLORS[mark.color]}
            strokeWidth={getStrokeWidth(size)}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
