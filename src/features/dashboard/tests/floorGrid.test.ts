import { buildFloorRows, getColumnCount, layOutFloorGrid } from '../domain/floorGrid';

function listFloorLabels(floors, columnCount) {
  return buildFloorRows(
    floors.map(floor => ({ floor })),
    columnCount,
  ).map(row => row.floorLabel);
}

it('puts the top floor first and controllers without a floor last', () => {
  expect(listFloorLabels(['L2', null, 'L10', 'L1'], 4)).toEqual(['L10', 'L2', 'L1', 'No floor']);
});

it('labels only the first row of a floor that wraps', () => {
  expect(listFloorLabels(['L1', 'L1', 'L1'], 2)).toEqual(['L1', null]);
});

it.each([
  { floorCount: 1, floorSize: 20, expected: true },
  { floorCount: 30, floorSize: 2, expected: true },
  { floorCount: 6, floorSize: 14, expected: false },
])(
  'has names = $expected for $floorCount floors of $floorSize controllers',
  ({ floorCount, floorSize, expected }) => {
    const items = Array.from({ length: floorCount * floorSize }, (_, index) => ({
      floor: `L${index % floorCount}`,
    }));

    expect(layOutFloorGrid(items, 672).hasNames).toBe(expected);
  },
);

it.each([
  { floorSize: 14, maxColumnCount: 12, expected: 7 },
  { floorSize: 14, maxColumnCount: 14, expected: 14 },
  { floorSize: 3, maxColumnCount: 12, expected: 12 },
])(
  'uses $expected of $maxColumnCount columns for a floor of $floorSize',
  ({ floorSize, maxColumnCount, expected }) => {
    const items = Array.from({ length: floorSize }, () => ({ floor: 'L1' }));

    expect(getColumnCount(items, maxColumnCount)).toBe(expected);
  },
);
