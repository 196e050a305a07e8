/** Arrows and circles on a photo. `contract/photo-marks.json` holds the cases shared with the server. */
import type { PhotoMark } from '@/shared/database/schema/photos';

import type { Position, Size } from './geometry';

export const MAX_MARK_COUNT = 50;

// Lengths are fractions of the image's long edge.
const STROKE_WIDTH = 0.008;
const ARROWHEAD_LENGTH = 0.04;
const ARROWHEAD_ANGLE = Math.PI / 6;
const CIRCLE_SEGMENT_COUNT = 72;

export type MarkStyle = Pick<PhotoMark, 'shape' | 'color'>;

/** Converts a drag in pixels to fractions of the image, clamped to its edges. */
export function createMark(
  style: MarkStyle,
  start: Position,
  end: Position,
  size: Size,
): PhotoMark {
  return {
    ...style,
    x1: toFraction(start.x, size.width),
    y1: toFraction(start.y, size.height),
    x2: toFraction(end.x, size.width),
    y2: toFraction(end.y, size.height),
  };
}

function toFraction(offset: number, length: number): number {
  return Number(Math.min(Math.max(offset / length, 0), 1).toFixed(4));
}

export function getStrokeWidth(size: Size): number {
  return Math.max(2, STROKE_WIDTH * Math.max(size.width, size.height));
}

/** Returns the vertices of `mark` in pixels. A circle is the ellipse inside the drag's bounding box. */
export function getMarkPolyline(mark: PhotoMark, size: Size): Position[] {
  const start = { x: mark.x1 * size.width, y: mark.y1 * size.height };
  const end = { x: mark.x2 * size.width, y: mark.y2 * size.height };
  if (mark.shape === 'circle') {
    return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
      const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
      return {
        x: (start.x + end.x + Math.abs(end.x - start.x) * Math.cos(angle)) / 2,
        y: (start.y + end.y + Math.abs(end.y - start.y) * Math.sin(angle)) / 2,
      };
    });
  }
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const headLength = ARROWHEAD_LENGTH * Math.max(size.width, size.height);
  const getBarb = (angle: number) => ({
    x: end.x - headLength * Math.cos(angle),
    y: end.y - headLength * Math.sin(angle),
  });
  return [
    start,
    end,
    getBarb(direction - ARROWHEAD_ANGLE),
    end,
    getBarb(direction + ARROWHEAD_ANGLE),
  ];
}
