import {
  type ChecklistEntry,
  formatAnswer,
  formatLimits,
  isAnswered,
  isFailing,
} from '@/features/checklists';
import { getInstallStatusBadge } from '@/features/controllers';
import type { InstallReview } from '@/shared/database/schema/checklists';
import type { Controller } from '@/shared/database/schema/controllers';
import { groupBy } from '@/shared/domain/collections';
import { joinDetails } from '@/shared/domain/text';

import { createCell, createColumns, formatReportTime, listControllerFacts } from '../domain/cells';
import type { Cell, Picture, Row, Section, Table } from '../domain/reportDocument';
import { STYLES } from '../domain/textStyles';
import type { Snapshot } from '../infrastructure/snapshotRepository';

const CHECKLIST_COLUMNS = createColumns({
  'No.': 28,
  'Checklist item': 242,
  Answer: 150,
  Limits: 86,
  'Answered by': 120,
  Time: 94,
});
const NOTE_COLUMNS = createColumns({ 'Controller notes and photos': 1 });
const REVIEW_COLUMNS = createColumns({ 'Sign-off': 98, Comment: 408, By: 120, Time: 94 });

const REVIEW_CELLS: Record<InstallReview['action'], Cell> = {
  submit: createCell('Submitted', STYLES.strong),
  approve: createCell('Approved', STYLES.success),
  reject: createCell('Returned', STYLES.destructive),
  reopen: createCell('Reopened', STYLES.warning),
};

export function buildInstallSections(snapshot: Snapshot): Section[] {
  const { memberNames } = snapshot;
  const photosByOwner = groupBy(snapshot.photos, photo => photo.ownerId);
  const reviewsByController = groupBy(snapshot.reviews, review => review.controllerId);

  function listPictures(ownerId: string): Picture[] {
    const photos = photosByOwner.get(ownerId) ?? [];
    return photos.map(photo => ({ photoId: photo.id, caption: formatReportTime(photo.takenAt) }));
  }

  function buildAnswerRow(entry: ChecklistEntry, index: number): Row {
    const { item, response } = entry;
    return {
      cells: [
        createCell(String(index + 1), STYLES.muted),
        createCell(item.label, STYLES.body, item.isRetired ? 'No longer in the checklist' : null),
        createAnswerCell(entry),
        createCell(formatLimits(item)),
        createCell(response && memberNames.get(response.answeredById)),
        createCell(response && formatReportTime(response.answeredAt)),
      ],
      notes: response?.note ? [`Note: ${response.note}`] : [],
      pictures: listPictures(entry.responseId),
    };
  }

  function buildNoteTables(controller: Controller): Table[] {
    const row = { cells: [createCell(controller.notes)], pictures: listPictures(controller.id) };
    return controller.notes || row.pictures.length > 0
      ? [{ columns: NOTE_COLUMNS, rows: [row] }]
      : [];
  }

  function buildReviewRow(review: InstallReview): Row {
    return {
      cells: [
        REVIEW_CELLS[review.action],
        createCell(review.comment),
        createCell(memberNames.get(review.authorId)),
        createCell(formatReportTime(review.createdAt)),
      ],
    };
  }

  return snapshot.controllers.map(controller => {
    const entries = snapshot.checklists.get(controller.id) ?? [];
    const reviews = reviewsByController.get(controller.id) ?? [];
    return {
      title: controller.name,
      summary: summarizeInstall(controller, entries),
      facts: listControllerFacts(controller),
      tables: [
        {
          columns: CHECKLIST_COLUMNS,
          rows: entries.map(buildAnswerRow),
          emptyText: 'This controller has no checklist.',
        },
        ...buildNoteTables(controller),
        {
          columns: REVIEW_COLUMNS,
          rows: reviews.map(buildReviewRow),
          emptyText: 'Not submitted for approval yet.',
        },
      ],
    };
  });
}

function summarizeInstall(controller: Controller, entries: ChecklistEntry[]): string {
  const problemCount = entries.filter(isFailing).length;
  return joinDetails(
    getInstallStatusBadge(controller).label,
    `${entries.filter(isAnswered).length} of ${entries.length} answered`,
    problemCount > 0 && `${problemCount} with a problem`,
  );
}

function createAnswerCell(entry: ChecklistEntry): Cell {
  if (!isAnswered(entry)) {
    return createCell(
      entry.item.isRequired ? 'Not answered' : 'Not answered (optional)',
      STYLES.muted,
    );
  }
  return isFailing(entry)
    ? createCell(
        formatAnswer(entry),
        STYLES.destructive,
        formatLimits(entry.item) && 'Outside limits',
      )
    : createCell(formatAnswer(entry), STYLES.strong);
}
