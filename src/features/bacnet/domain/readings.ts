import { OBJECT_TYPES, type ObjectIdentifier } from '@/shared/domain/objectTypes';

import { BacnetError } from './codec/BacnetError';
import type { PropertyResult } from './codec/services';
import { getNumber, type Value } from './codec/values';

export interface StatusFlags {
  isInAlarm: boolean;
  isFaulted: boolean;
  /** A local switch, such as hand-off-auto, has taken over. */
  isOverridden: boolean;
  isOutOfService: boolean;
}

export interface Reading {
  /** Binary values are 0 or 1, and states start at 1. Null if `error` is set. */
  value: number | null;
  /** Null if the device did not report them. */
  flags: StatusFlags | null;
  /** The error class and its cause, for display. */
  error: string | null;
  /** Epoch milliseconds. */
  readAt: number;
}

export interface DeviceObject extends ObjectIdentifier {
  name: string | null;
  /** A symbol from the engineering-unit table. */
  units: string | null;
  reading: Reading;
}

/** What is needed to show an object's value. A Point has these fields. */
export interface ValueFormat extends ObjectIdentifier {
  units: string | null;
  stateTexts: string[] | null;
}

const STALE_AFTER_MS = 10_000;
const DEFAULT_BINARY_TEXTS = ['Inactive', 'Active'];

export function getFirstValue(result: PropertyResult | undefined): Value | undefined {
  return result instanceof BacnetError ? undefined : result?.[0];
}

export function createFailedReading(error: BacnetError, readAt: number): Reading {
  return { value: null, flags: null, error: error.message, readAt };
}

export function createReading(results: PropertyResult[], readAt: number): Reading {
  const [valueResult, flagsResult] = results;
  if (valueResult instanceof BacnetError) {
    return createFailedReading(valueResult, readAt);
  }
  const value = getNumber(valueResult?.[0]);
  const flags = getStatusFlags(getFirstValue(flagsResult));
  return Number.isFinite(value)
    ? { value, flags, error: null, readAt }
    : { value: null, flags, error: 'Property: not a number', readAt };
}

function getStatusFlags(value: Value | undefined): StatusFlags | null {
  if (value?.type !== 'bitString') {
    return null;
  }
  const [isInAlarm = false, isFaulted = false, isOverridden = false, isOutOfService = false] =
    value.value;
  return { isInAlarm, isFaulted, isOverridden, isOutOfService };
}

export function isReadingStale(reading: Reading, now: number): boolean {
  return now - reading.readAt > STALE_AFTER_MS;
}

/** Returns whether the last poll got no answer at all. */
export function isDeviceSilent(readings: (Reading | null)[]): boolean {
  const { message } = new BacnetError({ kind: 'timeout' });
  return readings.length > 0 && readings.every(reading => reading?.error === message);
}

export function formatReadingAge(reading: Reading, now: number): string {
  const seconds = Math.max(0, Math.floor((now - reading.readAt) / 1000));
  return seconds < 60 ? `${seconds} s ago` : `${Math.floor(seconds / 60)} min ago`;
}

/** Returns each value of a binary or multi-state object with its text. Empty if they are unknown. */
export function listStates(format: ValueFormat): { value: number; label: string }[] {
  const { objectType, stateTexts } = format;
  switch (OBJECT_TYPES[objectType].valueKind) {
    case 'analog':
      return [];
    case 'binary':
      return DEFAULT_BINARY_TEXTS.map((text, value) => ({
        value,
        label: stateTexts?.[value] || text,
      }));
    case 'multiState':
      return (stateTexts ?? []).map((text, index) => ({
        value: index + 1,
        label: text || `State ${index + 1}`,
      }));
  }
}

export function formatValue(value: number, format: ValueFormat): string {
  if (!Number.isFinite(value)) {
    return 'an unknown value';
  }
  if (OBJECT_TYPES[format.objectType].valueKind !== 'analog') {
    return listStates(format).find(state => state.value === value)?.label ?? `State ${value}`;
  }
  const magnitude = Math.abs(value);
  const decimalCount = magnitude < 1 ? 3 : magnitude < 10 ? 2 : 1;
  const text = String(Number(value.toFixed(decimalCount)));
  return format.units ? `${text} ${format.units}` : text;
}
