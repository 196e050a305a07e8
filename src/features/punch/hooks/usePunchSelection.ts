import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { formatCount } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import { useShowToast } from '@/shared/ui';

import { changePunchStatus } from '../application/changePunchStatus';
import { assignPunchItems } from '../application/editPunchItems';
import { PUNCH_TRANSITIONS } from '../domain/lifecycle';
import type { PunchSummary } from '../domain/punchFilter';

/** Bulk actions. They apply only to selected items that are among visibleItems. */
export function usePunchSelection(visibleItems: PunchSummary[]) {
  const database = useDatabase();
  const { id: userId } = useAccount();
  const showToast = useShowToast();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedItems = visibleItems.filter(item => selectedIds?.has(item.id));
  const closableItems = selectedItems.filter(item => PUNCH_TRANSITIONS[item.status].closed);
  const isAllSelected = visibleItems.length > 0 && selectedItems.length === visibleItems.length;

  function finishSelection(message: string) {
    setSelectedIds(null);
    showToast({ message });
  }

  function toggleItem(punchItemId: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(punchItemId)) {
      nextIds.add(punchItemId);
    }
    setSelectedIds(nextIds);
  }

  return {
    /** Null outside selection mode. */
    selectedIds,
    selectedCount: selectedItems.length,
    closableCount: closableItems.length,
    isAllSelected,
    start: () => setSelectedIds(new Set()),
    stop: () => setSelectedIds(null),
    toggleItem,
    toggleAll: () =>
      setSelectedIds(new Set(isAllSelected ? [] : visibleItems.map(item => item.id))),
    reassign: useAction(async (assigneeId: string | null) => {
      await assignPunchItems(database, {
        punchItemIds: selectedItems.map(item => item.id),
        assigneeId,
        userId,
      });
      return `${formatCount(selectedItems.length, 'item')} reassigned`;
    }, finishSelection),
    close: useAction(async () => {
      await changePunchStatus(database, {
        punchItemIds: closableItems.map(item => item.id),
        toStatus: 'closed',
        userId,
      });
      return `${formatCount(closableItems.length, 'item')} closed`;
    }, finishSelection),
  };
}

export type PunchSelection = ReturnType<typeof usePunchSelection>;
