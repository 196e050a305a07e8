import type { ObjectIdentifier } from '@/shared/domain/objectTypes';

import type { ObjectReading } from '../domain/BacnetClient';
import { BacnetError } from '../domain/codec/BacnetError';
import { waitFor } from '../domain/delay';
import { createFailedReading } from '../domain/readings';
import type { DeviceConnection } from './connections';

interface PollOptions {
  intervalMs: number;
  signal: AbortSignal;
  onBatch(readings: ObjectReading[]): void;
}

/** Reads `objects` until `signal` aborts. A round that gets no answer fails every object's reading. */
export async function pollReadings(
  { client, device }: DeviceConnection,
  objects: ObjectIdentifier[],
  { intervalMs, signal, onBatch }: PollOptions,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await client.readPresent(device, objects, { signal, onBatch });
    } catch (error) {
      if (!(error instanceof BacnetError)) {
        throw error;
      }
      if (!signal.aborted) {
        onBatch(
          objects.map(object => ({ ...object, reading: createFailedReading(error, Date.now()) })),
        );
      }
    }
    await waitFor(intervalMs, signal);
  }
}
