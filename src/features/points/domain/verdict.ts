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

export const MAX_VALUE_LENGTH = 120;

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
    ...(verdict.steps ?? [])
      .filter(step => !step.isConfirmed)
      .slice(0, 10)
      .map(step => `Stroke test: ${step.label} not seen`),
    verdict.note,
  ];
  return {
    title: `${truncateText(point.name, 120)} failed checkout`,
    description: lines.filter(Boolean).join('\n'),
  };
}
