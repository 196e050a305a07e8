/** Answer rules that the server also runs. `contract/` holds the shared cases. */
import type { ChecklistResponse, SubmittedItem } from '@/shared/database/schema/checklists';
import { UserFacingError } from '@/shared/domain/UserFacingError';
import { parseNumber } from '@/shared/domain/numbers';

export const CHECKED_VALUE = 'true';
export const MAX_ANSWER_LENGTH = 2000;

export type ItemType = SubmittedItem['type'];
type Limits = Pick<SubmittedItem, 'minValue' | 'maxValue'>;

export interface AnsweredItem {
  item: Pick<SubmittedItem, 'type' | 'isRequired' | 'isRetired'> & Limits;
  response: Pick<ChecklistResponse, 'value' | 'hasProblem'> | null;
  photoCount: number;
}

/** Returns the value to store for entered `text`: null if blank, and a number with a decimal point. */
export function normalizeValue(type: ItemType, text: string): string | null {
  const value = text.trim();
  if (value === '' || type !== 'number') {
    return value || null;
  }
  if (parseNumber(value) === null) {
    throw new UserFacingError('Enter a number, such as 24 or 24.5.');
  }
  return value.replace(',', '.');
}

export function isAnswered({ item, response, photoCount }: AnsweredItem): boolean {
  switch (item.type) {
    case 'check':
      return response !== null && (response.value === CHECKED_VALUE || response.hasProblem);
    case 'number':
      return parseNumber(response?.value) !== null;
    case 'photo':
      return photoCount > 0;
    case 'text':
      return Boolean(response?.value?.trim());
  }
}

export function isFailing({ item, response }: AnsweredItem): boolean {
  if (item.type === 'check') {
    return response?.hasProblem ?? false;
  }
  const number = item.type === 'number' ? parseNumber(response?.value) : null;
  return (
    number !== null &&
    (number < (item.minValue ?? -Infinity) || number > (item.maxValue ?? Infinity))
  );
}

export function blocksSubmission(entry: AnsweredItem): boolean {
  return entry.item.isRequired && !entry.item.isRetired && !isAnswered(entry);
}

/** Returns an empty string for an unanswered item. */
export function formatAnswer(entry: AnsweredItem & { item: Pick<SubmittedItem, 'unit'> }): string {
  if (!isAnswered(entry)) {
    return '';
  }
  switch (entry.item.type) {
    case 'check':
      return isFailing(entry) ? 'Problem' : 'Done';
    case 'photo':
      return entry.photoCount === 1 ? '1 photo' : `${entry.photoCount} photos`;
    default:
      return [entry.response?.value, entry.item.unit].filter(Boolean).join(' ');
  }
}

export function formatLimits({
  minValue,
  maxValue,
  unit,
}: Limits & Pick<SubmittedItem, 'unit'>): string | null {
  const suffix = unit ? ` ${unit}` : '';
  if (minValue !== null && maxValue !== null) {
    return `${minValue} to ${maxValue}${suffix}`;
  }
  if (minValue !== null) {
    return `at least ${minValue}${suffix}`;
  }
  return maxValue === null ? null : `at most ${maxValue}${suffix}`;
}

export function describeProblem(
  entry: AnsweredItem & { item: Pick<SubmittedItem, 'unit'> },
): string {
  return entry.item.type === 'number'
    ? `Measured ${formatAnswer(entry)}; expected ${formatLimits(entry.item)}.`
    : 'Marked as a problem during installation.';
}
