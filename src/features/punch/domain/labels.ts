import type { PunchItem, PunchStatus } from '@/shared/database/schema/punch';
import { joinDetails } from '@/shared/domain/text';

export const PUNCH_STATUS_LABELS: Record<PunchStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  reopened: 'Reopened',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const PUNCH_PRIORITY_LABELS: Record<PunchItem['priority'], string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const TRADES = [
  'Controls',
  'Electrical',
  'Mechanical',
  'Plumbing',
  'Test and balance',
  'Fire alarm',
  'IT and network',
  'General contractor',
  'Manufacturer',
];

/** The server assigns the number, so an item has none until it has synced. */
export function formatPunchNumber(number: number | null): string {
  return number === null ? 'New' : `#${number}`;
}

const SOURCE_LABELS: Record<PunchItem['source'], string | null> = {
  manual: null,
  point_fail: 'Failed point',
  checklist_fail: 'Checklist problem',
};

/** "Item #12 · Failed point" */
export function describePunchOrigin({
  number,
  source,
}: Pick<PunchItem, 'number' | 'source'>): string {
  return joinDetails(
    number === null ? 'New item' : `Item ${formatPunchNumber(number)}`,
    SOURCE_LABELS[source],
  );
}
