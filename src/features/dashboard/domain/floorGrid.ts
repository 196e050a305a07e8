import { groupBy, splitIntoChunks } from '@/shared/domain/collections';
import { sortNaturally } from '@/shared/domain/text';

export interface GridRow<Item> {
  key: string;
  /** Set on a floor's first row only. */
  floorLabel: string | null;
  items: Item[];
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
