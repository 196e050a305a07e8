import type {
  PunchComment,
  PunchItem,
  PunchStatus,
  PunchStatusChange,
} from '@/shared/database/schema/punch';

interface EntryBase {
  id: string;
  authorId: string;
  createdAt: string;
}

export type TimelineEntry =
  | (EntryBase & { kind: 'creation'; source: PunchItem['source'] })
  | (PunchComment & { kind: 'comment' })
  | (PunchStatusChange & { kind: 'statusChange' });

/** Merges comments and status changes, oldest first, after the item's creation. */
export function buildTimeline(
  item: Pick<PunchItem, 'id' | 'source' | 'createdById' | 'createdAt'>,
  comments: PunchComment[],
  statusChanges: PunchStatusChange[],
): TimelineEntry[] {
  const { id, source, createdById: authorId, createdAt } = item;
  const laterEntries = [
    ...statusChanges.map(change => ({ ...change, kind: 'statusChange' as const })),
    ...comments.map(comment => ({ ...comment, kind: 'comment' as const })),
  ].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return [{ kind: 'creation', id, source, authorId, createdAt }, ...laterEntries];
}

const CREATION_TEXTS: Record<PunchItem['source'], string> = {
  manual: 'raised this item',
  point_fail: 'failed the point, which raised this item',
  checklist_fail: 'found a checklist problem, which raised this item',
};

const STATUS_CHANGE_TEXTS: Record<PunchStatus, string> = {
  open: 'opened this item',
  in_progress: 'started work',
  resolved: 'resolved this item',
  closed: 'closed this item',
  reopened: 'reopened this item',
};

/** Returns the text that follows the author's name. */
export function describeTimelineEntry(entry: TimelineEntry): string {
  switch (entry.kind) {
    case 'creation':
      return CREATION_TEXTS[entry.source];
    case 'comment':
      return 'commented';
    case 'statusChange':
      return entry.isAutomatic
        ? `recorded a check, which ${STATUS_CHANGE_TEXTS[entry.toStatus]}`
        : STATUS_CHANGE_TEXTS[entry.toStatus];
  }
}
