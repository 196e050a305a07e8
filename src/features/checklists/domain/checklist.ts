import type {
  ChecklistItemTemplate,
  ChecklistResponse,
  SubmittedItem,
} from '@/shared/database/schema/checklists';
import { deriveResponseId } from '@/shared/domain/recordIds';
import { formatCount } from '@/shared/domain/text';

import { blocksSubmission, isAnswered, isFailing } from './answers';

export interface ChecklistEntry {
  item: SubmittedItem;
  /** Null for a submitted item, which needs no more guidance. */
  guidance: Pick<ChecklistItemTemplate, 'instructions' | 'documentId' | 'documentPage'> | null;
  response: ChecklistResponse | null;
  /** Defined even without a response. It is the `ownerId` of the entry's photos. */
  responseId: string;
  photoCount: number;
}

interface ChecklistSource {
  controllerId: string;
  templateId: string | null;
  /** The items of the submission, while the controller is submitted or approved. */
  submittedItems: readonly SubmittedItem[] | null;
  /** All of the project's items in order, including removed ones. */
  itemTemplates: readonly ChecklistItemTemplate[];
  responses: readonly ChecklistResponse[];
  photoCountsByResponseId: ReadonlyMap<string, number>;
}

/** Returns the submitted items, or else the template's items and then answered items that have left it. */
export function buildChecklist(source: ChecklistSource): ChecklistEntry[] {
  const responsesByItemId = new Map(
    source.responses.map(response => [response.itemTemplateId, response]),
  );

  function buildEntry(item: SubmittedItem, guidance: ChecklistEntry['guidance']): ChecklistEntry {
    const response = responsesByItemId.get(item.id) ?? null;
    const responseId = response?.id ?? deriveResponseId(source.controllerId, item.id);
    return {
      item,
      guidance,
      response,
      responseId,
      photoCount: source.photoCountsByResponseId.get(responseId) ?? 0,
    };
  }

  if (source.submittedItems) {
    return source.submittedItems.map(item => buildEntry(item, null));
  }
  const isActive = (item: ChecklistItemTemplate) =>
    item.templateId === source.templateId && !item.isRemoved;
  const activeEntries = source.itemTemplates
    .filter(isActive)
    .map(item => buildEntry(toSubmittedItem(item, { isRetired: false }), item));
  const retiredEntries = source.itemTemplates
    .filter(item => !isActive(item) && responsesByItemId.has(item.id))
    .map(item => buildEntry(toSubmittedItem(item, { isRetired: true }), null))
    .filter(entry => isAnswered(entry) || entry.photoCount > 0 || entry.response?.note);
  return [...activeEntries, ...retiredEntries];
}

function toSubmittedItem(
  item: ChecklistItemTemplate,
  { isRetired }: { isRetired: boolean },
): SubmittedItem {
  const { id, label, type, unit, isRequired, minValue, maxValue } = item;
  return { id, label, type, unit, isRequired, minValue, maxValue, isRetired };
}

export function listActiveEntries(entries: readonly ChecklistEntry[]): ChecklistEntry[] {
  return entries.filter(entry => !entry.item.isRetired);
}

export interface ChecklistSummary {
  itemCount: number;
  answeredCount: number;
  failingCount: number;
  missingCount: number;
}

export function summarizeChecklist(entries: readonly ChecklistEntry[]): ChecklistSummary {
  const activeEntries = listActiveEntries(entries);
  return {
    itemCount: activeEntries.length,
    answeredCount: activeEntries.filter(isAnswered).length,
    failingCount: activeEntries.filter(isFailing).length,
    missingCount: activeEntries.filter(blocksSubmission).length,
  };
}

export function describeMissingItems(missingCount: number): string {
  return `Answer ${formatCount(missingCount, 'required item')} before you submit.`;
}

/**
 * Returns the first unanswered item after the latest answer, or else the first that blocks submission.
 * Returns null when only the review is left. It needs no stored position, so it works on any device.
 */
export function findResumeItemId(entries: readonly ChecklistEntry[]): string | null {
  const activeEntries = listActiveEntries(entries);
  const answerTimes = activeEntries.map(entry =>
    entry.response && isAnswered(entry) ? Date.parse(entry.response.answeredAt) : 0,
  );
  const latestTime = Math.max(0, ...answerTimes);
  const startIndex = latestTime === 0 ? 0 : answerTimes.lastIndexOf(latestTime) + 1;
  const resumeEntry =
    activeEntries.slice(startIndex).find(entry => !isAnswered(entry)) ??
    activeEntries.find(blocksSubmission);
  return resumeEntry?.item.id ?? null;
}
