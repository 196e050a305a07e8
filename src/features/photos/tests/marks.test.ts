import type { PhotoMark } from '@/shared/database/schema/photos';

import cases from '../../../../contract/photo-marks.json';
import { createMark, getMarkPolyline } from '../domain/marks';

it.each(cases)('draws a $mark.shape as the server does', ({ mark, expectedVertices, ...size }) => {
  const vertices = getMarkPolyline(mark as PhotoMark, size).map(({ x, y }) => [
    Math.round(x),
    Math.round(y),
  ]);

  expect({ ...vertices }).toMatchObject(expectedVertices);
});

it('stores a drag as fractions of the image, clamped to its edges', () => {
  const mark = createMark(
    { shape: 'arrow', color: 'red' },
    { x: 100, y: 50 },
    { x: 900, y: -20 },
    { width: 400, height: 100 },
  );

  expect(mark).toMatchObject({ x1: 0.25, y1: 0.5, x2: 1, y2: 0 });
});
