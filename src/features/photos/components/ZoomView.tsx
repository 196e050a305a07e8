import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, NO_ZOOM, type Size, zoomAround } from '../domain/geometry';

const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomViewProps {
  viewport: Size;
  contentSize: Size;
  /** Called for a horizontal swipe while not zoomed: 1 for the next photo, -1 for the previous. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomView({ viewport, contentSize, onSwipe, children }: ZoomViewProps) {
  const zoom = useSharedValue(NO_ZOOM);

  function getZoomAround(factor: number, x: number, y: number) {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return clampZoom(zoomAround(zoom.get(), factor, focus), contentSize, viewport);
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      zoom.set(getZoomAround(event.scaleChange, event.focalX, event.focalY));
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: event => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(
        clampZoom({ scale, x: x + event.changeX, y: y + event.changeY }, contentSize, viewport),
      );
    },
    onDeactivate: event => {
      'worklet';
      const isSwipe = !event.canceled && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe && zoom.get().scale === 1) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: event => {
      'worklet';
      const isZoomed = zoom.get().scale > 1;
      const target = isZoomed ? NO_ZOOM : getZoomAround(DOUBLE_TAP_SCALE, event.x, event.y);
      zoom.set(withTiming({ ...target }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [zoom]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={viewport}
        className="items-center justify-center overflow-hidden"
      >
        <Animated.View testID="zoom-content" style={zoomStyle}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
