import type { Point } from '@/shared/database/schema/points';
import { MAX_POINT_LENGTHS } from '@/shared/domain/configurationLimits';
import { optionalText } from '@/shared/domain/formFields';
import { parseNumber } from '@/shared/domain/numbers';

export interface Tolerance {
  amount: number;
  /** True if amount is a percentage of the technician's reading. */
  isRelative: boolean;
}

// Keyed by normalizeUnits.
const DEFAULT_TOLERANCES: Record<string, string> = {
  '°f': '1',
  '°c': '0.5',
  '%rh': '3',
  inwc: '0.05',
  pa: '12.5',
  ppm: '75',
  cfm: '10%',
  'l/s': '10%',
  'm³/h': '10%',
};

/** "in. w.c." and "inWC" become the same text. */
export function normalizeUnits(units: string): string {
  return units.toLowerCase().replace(/[\s.]/g, '');
}

/** Reads "1", "±0,5" or "10%". On a point measured in percent, "3%" means 3 percentage points. */
function parseTolerance(text: string, units: string | null): Tolerance | null {
  const [, numberText, percentSign] = /^\s*±?\s*([\d.,]+)\s*(%?)\s*$/.exec(text) ?? [];
  const amount = parseNumber(numberText);
  return amount === null
    ? null
    : { amount, isRelative: percentSign === '%' && !units?.startsWith('%') };
}

/** A tolerance input. An empty one becomes null. */
export const toleranceSchema = optionalText(MAX_POINT_LENGTHS.tolerance).refine(
  text => text === null || parseTolerance(text, null) !== null,
  'Enter an amount such as 0.5, or a share of the reading such as 10%.',
);

export function getDefaultTolerance(units: string | null): Tolerance | null {
  return parseTolerance(DEFAULT_TOLERANCES[normalizeUnits(units ?? '')] ?? '', units);
}

/** The point's own tolerance, else the project's for its unit, else the default. */
export function findTolerance(
  { tolerance, units }: Pick<Point, 'tolerance' | 'units'>,
  projectTolerances: Record<string, string>,
): Tolerance | null {
  return (
    parseTolerance(tolerance ?? '', units) ??
    parseTolerance(projectTolerances[units ?? ''] ?? '', units) ??
    getDefaultTolerance(units)
  );
}

export function formatTolerance({ amount, isRelative }: Tolerance, units: string | null): string {
  return `±${amount} ${isRelative ? '%' : (units ?? '')}`.trim();
}

export function getAllowedDifference(
  { amount, isRelative }: Tolerance,
  referenceValue: number,
): number {
  return isRelative ? (Math.abs(referenceValue) * amount) / 100 : amount;
}
