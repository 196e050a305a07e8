import { calculateScrollStep, findDropIndex } from '../domain/reordering';

const VIEWPORT_HEIGHT = 600;

it.each([
  { offset: 49, expected: 1 },
  { offset: 51, expected: 2 },
  { offset: 900, expected: 3 },
  { offset: -31, expected: 0 },
])('drops row 1 at index $expected after a drag of $offset', ({ offset, expected }) => {
  expect(findDropIndex([60, 60, 100, 60], 1, offset)).toBe(expected);
});

it.each([
  { position: 'in the middle', top: 300, translation: 100, expected: 0 },
  { position: 'near the bottom', top: 516, translation: 100, expected: 7 },
  { position: 'past the bottom', top: 900, translation: 500, expected: 14 },
  { position: 'at the top', top: 0, translation: -100, expected: -14 },
  { position: 'leaving the top', top: 5, translation: 5, expected: 0 },
])('scrolls by $expected for a row $position', ({ top, translation, expected }) => {
  expect(calculateScrollStep({ top, height: 60, translation }, VIEWPORT_HEIGHT)).toBe(expected);
});
