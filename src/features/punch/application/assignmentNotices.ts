import { v4 as uuidV4 } from 'uuid';

import { addNotice } from '@/features/sync';
import type { Database } from '@/shared/database/Database';
import type { PunchItem } from '@/shared/database/schema/punch';
import { formatDate } from '@/shared/domain/calendarDates';
import { groupBy } from '@/shared/domain/collections';
import { formatCount, joinDetails, truncateText } from '@/shared/domain/text';

import { formatPunchNumber } from '../domain/labels';
import { isOpenStatus } from '../domain/lifecycle';
import {
  addKnownAssignments,
  deleteEndedAssignments,
  listUnknownAssignments,
} from '../infrastructure/assignmentRepository';

const MAX_SEPARATE_NOTICE_COUNT = 3;
const MAX_COMBINED_BODY_LENGTH = 140;

/** Stores a notice for the open items that were assigned to userId since the last call. */
export function addAssignmentNotices(database: Database, userId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    await deleteEndedAssignments(transaction, userId);
    const items = await listUnknownAssignments(transaction, userId);
    await addKnownAssignments(
      transaction,
      items.map(item => item.id),
    );

    const openItems = items.filter(item => isOpenStatus(item.status));
    for (const [projectId, projectItems] of groupBy(openItems, item => item.projectId)) {
      const notices =
        projectItems.length > MAX_SEPARATE_NOTICE_COUNT
          ? [describeAssignments(projectItems)]
          : projectItems.map(describeAssignment);
      for (const notice of notices) {
        await addNotice(transaction, { id: uuidV4(), projectId, ...notice });
      }
    }
  });
}

function describeAssignment(item: PunchItem) {
  return {
    title: `Punch item ${formatPunchNumber(item.number)} is assigned to you`,
    body: joinDetails(item.title, item.dueDate && `Due ${formatDate(item.dueDate)}`),
    link: { type: 'punchItem', punchItemId: item.id } as const,
  };
}

function describeAssignments(items: PunchItem[]) {
  return {
    title: `${formatCount(items.length, 'punch item')} are assigned to you`,
    body: truncateText(joinDetails(...items.map(item => item.title)), MAX_COMBINED_BODY_LENGTH),
    link: null,
  };
}
