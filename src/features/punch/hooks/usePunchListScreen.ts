import { useMemo, useState } from 'react';

import { useProject } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { punchItems } from '@/shared/database/schema/punch';
import { punchDrafts } from '@/shared/database/schema/punchDevice';
import { toIsoDate } from '@/shared/domain/calendarDates';
import { formatNumber, joinDetails } from '@/shared/domain/text';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { useIsWide, useShowToast } from '@/shared/ui';

import type { PunchFormTarget } from '../application/punchDrafts';
import { isOpenStatus, isOverdue } from '../domain/lifecycle';
import {
  EMPTY_FILTER,
  filterPunchItems,
  sortPunchItems,
  type PunchSortOrder,
  type PunchSummary,
} from '../domain/punchFilter';
import { listNewItemDrafts } from '../infrastructure/draftRepository';
import { listProjectPunchItems, PUNCH_SUMMARY_TABLES } from '../infrastructure/punchQueries';
import { punchKeys } from './punchKeys';
import { usePunchSelection } from './usePunchSelection';

function describeCounts(items: PunchSummary[], today: string): string {
  const openCount = items.filter(item => isOpenStatus(item.status)).length;
  const overdueCount = items.filter(item => isOverdue(item, today)).length;
  const resolvedCount = items.filter(item => item.status === 'resolved').length;
  return joinDetails(
    `${formatNumber(openCount)} open`,
    overdueCount > 0 && `${formatNumber(overdueCount)} overdue`,
    resolvedCount > 0 && `${formatNumber(resolvedCount)} to close`,
  );
}

export function usePunchListScreen() {
  const { project, can } = useProject();
  const navigation = useProjectNavigation();
  const showToast = useShowToast();
  const hasTwoPanes = useIsWide('twoPanes');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sortOrder, setSortOrder] = useState<PunchSortOrder>('urgency');
  const [activeId, setActiveId] = useState<string | null>(null);
  const [formTarget, setFormTarget] = useState<PunchFormTarget | null>(null);

  const query = useDatabaseQuery({
    queryKey: punchKeys.list(project.id),
    tables: PUNCH_SUMMARY_TABLES,
    read: reader => listProjectPunchItems(reader, project.id),
  });
  const { data: drafts = [] } = useDatabaseQuery({
    queryKey: punchKeys.newItemDrafts(project.id),
    tables: [punchDrafts, punchItems],
    read: reader => listNewItemDrafts(reader, project.id),
  });

  const today = toIsoDate(new Date());
  const sortedItems = useMemo(
    () => sortPunchItems(query.data ?? [], sortOrder),
    [query.data, sortOrder],
  );
  const visibleItems = useMemo(
    () => filterPunchItems(sortedItems, filter, today),
    [sortedItems, filter, today],
  );
  const selection = usePunchSelection(visibleItems);
  const canCreate = can('editPunchItem');

  // Stored, so that the detail pane stays on its item when a change reorders the list.
  if (activeId === null && visibleItems[0]) {
    setActiveId(visibleItems[0].id);
  }

  function openItem(punchItemId: string) {
    if (hasTwoPanes) {
      setActiveId(punchItemId);
    } else {
      navigation.navigate('PunchItem', { punchItemId });
    }
  }

  return {
    query,
    subtitle: query.data && describeCounts(query.data, today),
    hasTwoPanes,
    canCreate,
    canSelect: can('closePunchItem') && sortedItems.length > 0,
    canReassign: can('assignWork'),
    filter,
    changeFilter: (nextFilter: typeof filter) => {
      setFilter(nextFilter);
      setActiveId(null);
    },
    sortOrder,
    setSortOrder,
    visibleItems,
    activeId: hasTwoPanes ? activeId : null,
    selection,
    pressItem: selection.selectedIds ? selection.toggleItem : openItem,
    unfinishedDraft: canCreate && !formTarget ? drafts[0] : undefined,
    formTarget,
    setFormTarget,
    showCreatedItem: (punchItemId: string) => {
      setActiveId(punchItemId);
      showToast({ message: 'Punch item added' });
    },
  };
}
