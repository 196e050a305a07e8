import type { PunchItem, PunchStatus } from '@/shared/database/schema/punch';
import { matchesSearch, sortNaturally } from '@/shared/domain/text';

import { formatPunchNumber } from './labels';
import { isOpenStatus, isOverdue } from './lifecycle';

export interface PunchSummary extends PunchItem {
  controllerName: string | null;
  pointName: string | null;
  assigneeName: string | null;
  photoCount: number;
  commentCount: number;
}

export const ANY = 'any';

export interface PunchFilter {
  searchText: string;
  status: typeof ANY | 'unresolved' | 'overdue' | PunchStatus;
  priority: typeof ANY | PunchItem['priority'];
  /** ANY, a user's ID, or null for unassigned items. */
  assigneeId: string | null;
  /** ANY, a controller's ID, or null for items without a controller. */
  controllerId: string | null;
}

export const EMPTY_FILTER: PunchFilter = {
  searchText: '',
  status: ANY,
  priority: ANY,
  assigneeId: ANY,
  controllerId: ANY,
};

export type PunchSortOrder = 'urgency' | 'newest' | 'oldest' | 'dueDate' | 'controller';

export function filterPunchItems(
  items: PunchSummary[],
  filter: PunchFilter,
  today: string,
): PunchSummary[] {
  return items.filter(
    item =>
      matchesStatus(item, filter.status, today) &&
      (filter.priority === ANY || filter.priority === item.priority) &&
      (filter.assigneeId === ANY || filter.assigneeId === item.assigneeId) &&
      (filter.controllerId === ANY || filter.controllerId === item.controllerId) &&
      matchesSearch(
        filter.searchText,
        formatPunchNumber(item.number),
        item.title,
        item.description,
        item.controllerName,
        item.pointName,
        item.assigneeName,
        item.trade,
      ),
  );
}

function matchesStatus(item: PunchSummary, status: PunchFilter['status'], today: string): boolean {
  switch (status) {
    case ANY:
      return true;
    case 'unresolved':
      return isOpenStatus(item.status);
    case 'overdue':
      return isOverdue(item, today);
    default:
      return item.status === status;
  }
}

const STATUS_RANKS = { open: 0, in_progress: 0, reopened: 0, resolved: 1, closed: 2 };
const PRIORITY_RANKS = { critical: 0, high: 1, medium: 2, low: 3 };
// Sorts after every date and name.
const MISSING_VALUE_KEY = '\uffff';

/** Items that tie are listed newest first. */
export function sortPunchItems(items: PunchSummary[], order: PunchSortOrder): PunchSummary[] {
  const newestItems = items
    .map(item => ({ item, createdTime: Date.parse(item.createdAt) }))
    .sort((first, second) => second.createdTime - first.createdTime)
    .map(({ item }) => item);
  switch (order) {
    case 'newest':
      return newestItems;
    case 'oldest':
      return newestItems.reverse();
    case 'urgency':
      return newestItems.sort(
        (first, second) =>
          STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
          PRIORITY_RANKS[first.priority] - PRIORITY_RANKS[second.priority],
      );
    case 'dueDate':
      return sortNaturally(newestItems, item => item.dueDate ?? MISSING_VALUE_KEY);
    case 'controller':
      return sortNaturally(newestItems, item => item.controllerName ?? MISSING_VALUE_KEY);
  }
}
