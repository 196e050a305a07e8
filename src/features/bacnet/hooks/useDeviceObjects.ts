import { useEffect, useState } from 'react';

import type { DeviceConnection } from '../application/connections';
import { describeBacnetError } from '../application/describeBacnetError';
import type { DeviceObject } from '../domain/readings';

interface DeviceObjects {
  isLoading: boolean;
  errorMessage: string | null;
  /** Grows as replies arrive. */
  objects: DeviceObject[];
  /** Keyed by formatObjectIdentifier. */
  stateTexts: ReadonlyMap<string, string[]>;
}

const LOADING: DeviceObjects = {
  isLoading: true,
  errorMessage: null,
  objects: [],
  stateTexts: new Map(),
};

/** Reads the object list and state texts once for each connection. */
export function useDeviceObjects(connection: DeviceConnection | null): DeviceObjects {
  const [result, setResult] = useState({ connection, state: LOADING });

  useEffect(() => {
    if (!connection) {
      return undefined;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    let state = LOADING;
    function publish(changes: Partial<DeviceObjects>): void {
      state = { ...state, ...changes };
      if (!signal.aborted) {
        setResult({ connection, state });
      }
    }
    async function readObjects({ client, device }: DeviceConnection): Promise<void> {
      const onBatch = (batch: DeviceObject[]) => publish({ objects: [...state.objects, ...batch] });
      const objects = await client.readObjectList(device, { signal, onBatch });
      publish({
        stateTexts: await client.readStateTexts(device, objects, signal),
        isLoading: false,
      });
    }
    readObjects(connection).catch((error: unknown) =>
      publish({ isLoading: false, errorMessage: describeBacnetError(error) }),
    );
    return () => abortController.abort();
  }, [connection]);

  return result.connection === connection ? result.state : LOADING;
}
