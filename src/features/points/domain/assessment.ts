/** Judges the evidence for a point. The app suggests; the technician decides. */
import { formatValue, isDeviceSilent, isReadingStale, type Reading } from '@/features/bacnet';
import type { Point, StrokeStep } from '@/shared/database/schema/points';
import { parseNumber } from '@/shared/domain/numbers';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';
import { truncateText } from '@/shared/domain/text';

import { getAllowedDifference, type Tolerance } from './tolerance';
import { MAX_VALUE_LENGTH } from './verdict';

export interface Evidence {
  point: Point;
  reading: Reading | undefined;
  observedText: string;
  tolerance: Tolerance | null;
  steps: StrokeStep[] | null;
  now: number;
}

export interface Comparison {
  /** Null if there is no tolerance to judge by. */
  isMatch: boolean | null;
  title: string;
  detail: string;
}

export interface Assessment {
  /** Null unless the reading is current. */
  liveValue: string | null;
  comparison: Comparison | null;
  /** Why a Pass needs a note, or null. */
  concern: string | null;
}

function compareAnalog(
  { point, observedText, tolerance }: Evidence,
  liveValue: number,
): Comparison | null {
  const observedValue = parseNumber(observedText);
  if (observedValue === null) {
    // A sign alone is the start of a number.
    return /^[-+]?$/.test(observedText)
      ? null
      : { isMatch: null, title: 'Not compared', detail: 'Enter only a number to compare it' };
  }
  // Seven digits are what a BACnet Real holds, so that 56.0 against 55 is exactly 1.
  const difference = Number((Number(liveValue.toPrecision(7)) - observedValue).toFixed(6));
  const detail =
    difference === 0
      ? 'Controller reads the same'
      : `Controller is ${formatValue(Math.abs(difference), point)} ${difference > 0 ? 'higher' : 'lower'}`;
  if (!tolerance) {
    return { isMatch: null, title: 'No tolerance set', detail };
  }
  const isMatch = Math.abs(difference) <= getAllowedDifference(tolerance, observedValue);
  return { isMatch, title: isMatch ? 'Within tolerance' : 'Out of tolerance', detail };
}

function compareState({ point, observedText }: Evidence, liveValue: number): Comparison | null {
  if (observedText === '') {
    return null;
  }
  const liveText = formatValue(liveValue, point);
  const isMatch = observedText === liveText || observedText === String(liveValue);
  return {
    isMatch,
    title: isMatch ? 'States match' : 'States differ',
    detail: `Controller shows ${liveText}`,
  };
}

function findConcern({ reading, steps }: Evidence, comparison: Comparison | null): string | null {
  // A fault stays a concern even if the reading that reported it has gone stale.
  if (reading?.flags?.isFaulted) {
    return 'The controller reports a fault on this point.';
  }
  if (reading?.flags?.isOutOfService) {
    return 'This point is out of service, so its value does not come from the field.';
  }
  // Without any answer, the point is checked by hand, as it is without a link.
  if (reading?.error && !isDeviceSilent([reading])) {
    return 'The controller gives no value for this point.';
  }
  if (steps?.some(step => !step.isConfirmed)) {
    return 'Not every step of the stroke test was confirmed.';
  }
  return comparison?.isMatch === false ? `${comparison.title}. ${comparison.detail}.` : null;
}

function getCurrentValue(reading: Reading | undefined, now: number): number | null {
  return reading && !isReadingStale(reading, now) ? reading.value : null;
}

/** Returns the text to record as a live value, or null unless the reading is current at `now`. */
export function formatLiveValue(
  point: Point,
  reading: Reading | undefined,
  now: number,
): string | null {
  const value = getCurrentValue(reading, now);
  return value === null ? null : truncateText(formatValue(value, point), MAX_VALUE_LENGTH);
}

export function assessEvidence(evidence: Evidence): Assessment {
  const { point, reading, now } = evidence;
  const value = getCurrentValue(reading, now);
  const compare =
    OBJECT_TYPES[point.objectType].valueKind === 'analog' ? compareAnalog : compareState;
  const comparison = value === null ? null : compare(evidence, value);
  return {
    liveValue: formatLiveValue(point, reading, now),
    comparison,
    concern: findConcern(evidence, comparison),
  };
}
