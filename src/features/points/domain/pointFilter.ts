import type { Point } from '@/shared/database/schema/points';
import { formatObjectIdentifier, isPhysicalPoint } from '@/shared/domain/objectTypes';
import { matchesSearch } from '@/shared/domain/text';

export const POINT_FILTERS = {
  all: { label: 'All points', matches: () => true },
  unchecked: { label: 'Unchecked', matches: point => point.checkStatus === 'unchecked' },
  failed: { label: 'Failed', matches: point => point.checkStatus === 'fail' },
  physical: { label: 'Physical I/O', matches: point => isPhysicalPoint(point.objectType) },
} satisfies Record<string, { label: string; matches: (point: Point) => boolean }>;

export type PointFilter = keyof typeof POINT_FILTERS;

export function matchesPointSearch(point: Point, searchText: string): boolean {
  return matchesSearch(searchText, point.name, formatObjectIdentifier(point), point.description);
}

/** Returns the next point to check after currentId, wrapping around: a failed one when retesting, else an unchecked one. */
export function findNextPoint(
  points: Point[],
  filter: PointFilter,
  currentId?: string,
  searchText = '',
): Point | undefined {
  const currentIndex = points.findIndex(point => point.id === currentId);
  const candidates = [
    ...points.slice(currentIndex + 1),
    ...points.slice(0, Math.max(currentIndex, 0)),
  ];
  const status = filter === 'failed' ? 'fail' : 'unchecked';
  return candidates.find(
    point =>
      point.checkStatus === status &&
      POINT_FILTERS[filter].matches(point) &&
      matchesPointSearch(point, searchText),
  );
}
