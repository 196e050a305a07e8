import { useEffect, useRef, useState } from 'react';

import { formatObjectIdentifier, type ObjectIdentifier } from '@/shared/domain/objectTypes';

import type { DeviceConnection } from '../application/connections';
import { pollReadings } from '../application/pollReadings';
import type { Reading } from '../domain/readings';
import { useBacnetRuntime, useIsScreenVisible } from './useBacnetRuntime';

const DEFAULT_INTERVAL_MS = 1000;
const NO_READINGS: ReadonlyMap<string, Reading> = new Map();

/**
 * Polls `objects` while the screen is visible, pausing `intervalMs` between rounds.
 * The result is keyed by formatObjectIdentifier. `objects` need not be memoized.
 */
export function useLiveReadings(
  connection: DeviceConnection | null,
  objects: ObjectIdentifier[],
  intervalMs = DEFAULT_INTERVAL_MS,
): ReadonlyMap<string, Reading> {
  const { reportError } = useBacnetRuntime();
  const isVisible = useIsScreenVisible();
  const [result, setResult] = useState({ connection, readings: NO_READINGS });
  const objectKeys = objects.map(formatObjectIdentifier).join();
  const latestObjects = useRef(objects);
  useEffect(() => {
    latestObjects.current = objects;
  });

  useEffect(() => {
    if (!connection || !isVisible || objectKeys === '') {
      return undefined;
    }
    const abortController = new AbortController();
    pollReadings(connection, latestObjects.current, {
      intervalMs,
      signal: abortController.signal,
      onBatch: batch =>
        setResult(previous => {
          const readings = new Map(previous.connection === connection ? previous.readings : []);
          batch.forEach(item => readings.set(formatObjectIdentifier(item), item.reading));
          return { connection, readings };
        }),
    }).catch(reportError);
    return () => abortController.abort();
  }, [connection, isVisible, objectKeys, intervalMs, reportError]);

  return result.connection === connection ? result.readings : NO_READINGS;
}
