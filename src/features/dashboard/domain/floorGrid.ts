import { groupBy, splitIntoChunks } from '@/shared/domain/collections';
import { sortNaturally } from '@/shared/domain/text';

export interface GridRow<Item> {
  key: string;
  /** Set on a floor's first row only. */
  floorLabel: string | null;
  items: Item[];
}

export interface FloorGrid<Item> {
  rows: GridRow<Item>[];
  cellWidth: number;
  /** True if the cells are wide enough to show names. */
  hasNames: boolean;
}

const MIN_CELL_WIDTH = 48;
const MIN_NAMED_CELL_WIDTH = 72;
const MIN_WIDE_CELL_WIDTH = 120;
const MAX_WIDE_ROW_COUNT = 6;

/** Uses wide cells if they need few rows, or no more than small cells would. */
export function layOutFloorGrid<Item extends { floor: string | null }>(
  items: Item[],
  width: number,
): FloorGrid<Item> {
  function layOutCells(minCellWidth: number) {
    const columnCount = getColumnCount(items, Math.max(1, Math.floor(width / minCellWidth)));
    return { rows: buildFloorRows(items, columnCount), cellWidth: width / columnCount };
  }
  const compactGrid = layOutCells(MIN_CELL_WIDTH);
  const wideGrid = layOutCells(MIN_WIDE_CELL_WIDTH);
  const isWide = wideGrid.rows.length <= Math.max(MAX_WIDE_ROW_COUNT, compactGrid.rows.length);
  const grid = isWide ? wideGrid : compactGrid;
  return { ...grid, hasNames: grid.cellWidth >= MIN_NAMED_CELL_WIDTH };
}

/** The columns that split the largest floor into even rows, so that no row holds a short remainder. */
export function getColumnCount(items: { floor: string | null }[], maxColumnCount: number): number {
  const floorSizes = [...groupBy(items, item => item.floor).values()].map(group => group.length);
  const largestSize = Math.max(maxColumnCount, ...floorSizes);
  return Math.ceil(largestSize / Math.ceil(largestSize / maxColumnCount));
}

/** Lays controllers out like the building: the top floor first, and those without a floor last. */
export function buildFloorRows<Item extends { floor: string | null }>(
  items: Item[],
  columnCount: number,
): GridRow<Item>[] {
  const floors = sortNaturally(
    [...groupBy(items, item => item.floor)],
    ([floor]) => floor ?? '',
  ).reverse();
  return floors.flatMap(([floor, floorItems]) =>
    splitIntoChunks(floorItems, columnCount).map((rowItems, index) => ({
      key: `${floor}:${index}`,
      floorLabel: index === 0 ? (floor ?? 'No floor') : null,
      items: rowItems,
    })),
  );
}
