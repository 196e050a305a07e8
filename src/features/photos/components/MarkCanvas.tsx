import { useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import type { PhotoMark } from '@/shared/database/schema/photos';

import type { Position, Size } from '../domain/geometry';
import { createMark, type MarkStyle } from '../domain/marks';
import { MarkedImage } from './MarkedImage';

const MIN_DRAG_DISTANCE = 12;

interface MarkCanvasProps {
  uri: string;
  size: Size;
  marks: PhotoMark[];
  markStyle: MarkStyle;
  onDraw: (mark: PhotoMark) => void;
}

/** Turns one drag into one mark. */
export function MarkCanvas({ uri, size, marks, markStyle, onDraw }: MarkCanvasProps) {
  const dragStart = useRef<{ local: Position; page: Position }>(null);
  const [previewMark, setPreviewMark] = useState<PhotoMark | null>(null);

  function startDrag({ nativeEvent }: GestureResponderEvent) {
    dragStart.current = {
      local: { x: nativeEvent.locationX, y: nativeEvent.locationY },
      page: { x: nativeEvent.pageX, y: nativeEvent.pageY },
    };
  }

  // Page coordinates stay valid after the finger leaves the view; Android's locationX does not.
  function getDraggedMark({ nativeEvent }: GestureResponderEvent): PhotoMark | null {
    if (!dragStart.current) {
      return null;
    }
    const { local, page } = dragStart.current;
    const deltaX = nativeEvent.pageX - page.x;
    const deltaY = nativeEvent.pageY - page.y;
    if (Math.hypot(deltaX, deltaY) < MIN_DRAG_DISTANCE) {
      return null;
    }
    return createMark(markStyle, local, { x: local.x + deltaX, y: local.y + deltaY }, size);
  }

  function finishDrag(event: GestureResponderEvent) {
    const mark = getDraggedMark(event);
    setPreviewMark(null);
    if (mark) {
      onDraw(mark);
    }
  }

  return (
    <View
      accessibilityLabel="Drawing area"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={event => setPreviewMark(getDraggedMark(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setPreviewMark(null)}
    >
      <MarkedImage uri={uri} size={size} marks={previewMark ? [...marks, previewMark] : marks} />
    </View>
  );
}
