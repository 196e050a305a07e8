import type { CheckStatus, Point, StrokeStep } from '@/shared/database/schema/points';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { truncateText } from '@/shared/domain/text';

export interface Verdict {
  checkStatus: Exclude<CheckStatus, 'unchecked'>;
  observedValue?: string | null;
  liveValue?: string | null;
  naReason?: string | null;
  note?: string | null;
  tolerance?: string | null;
  steps?: StrokeStep[] | null;
}

export const CHECK_STATUS_LABELS: Record<CheckStatus, string> = {
  unchecked: 'Unchecked',
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
};

/** Appends the unit to a number; "On" and "55 °F" stay as they are. */
export function formatPointValue(value: string, units: string | null): string {
  return units && /^[-+]?[\d.,]+$/.test(value) ? `${value} ${units}` : value;
}

/** Returns the text of the punch item that a Fail creates. */
export function describeDefect(
  point: Point,
  verdict: Verdict,
): { title: string; description: string } {
  const lines = [
    `${point.description ?? point.name} (${formatObjectIdentifier(point)})`,
    point.expectedValue && `Expected: ${formatPointValue(point.expectedValue, point.units)}`,
    verdict.observedValue && `Observed: ${formatPointValue(verdict.observedValue, point.units)}`,
    verdict.liveValue && `Controller read: ${formatPointValue(verdict.liveValue, point.units)}`,
    verdict.note,
  ];
  return {
    title: `${truncateText(point.name, 120)} failed checkout`,
    description: lines.filter(Boolean).join('\n'),
  };
}

/** Returns the first unchecked point after currentId, wrapping around. */
export function findNextUncheckedPoint(points: Point[], currentId?: string): Point | undefined {
  const currentIndex = points.findIndex(point => point.id === currentId);
  return [...points.slice(currentIndex + 1), ...points.slice(0, Math.max(currentIndex, 0))].find(
    point => point.checkStatus === 'unchecked',
  );
}
