import { useEffect, useState } from 'react';

import { useServices } from '@/shared/platform/Services';
import { useObservableValue } from '@/shared/react/useObservableValue';

import { describeBacnetError } from '../application/describeBacnetError';
import type { BacnetDevice } from '../domain/addresses';
import { isBacnetError } from '../domain/codec/BacnetError';
import { useBacnetRuntime, useIsScreenVisible } from './useBacnetRuntime';

export type Search = (
  signal: AbortSignal,
  onDevice: (device: BacnetDevice) => void,
) => Promise<BacnetDevice[]>;

export interface SearchState {
  status: 'noWifi' | 'denied' | 'searching' | 'finished' | 'failed';
  devices: BacnetDevice[];
  errorMessage: string | null;
}

const SEARCHING: SearchState = { status: 'searching', devices: [], errorMessage: null };

/** Runs the memoized `search` whenever the screen becomes visible or the network changes. */
export function useDeviceSearch(search: Search): SearchState & { retry: () => void } {
  const { udp } = useServices();
  const { wifi } = useObservableValue(useBacnetRuntime().conditions);
  const isVisible = useIsScreenVisible();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({ search, state: SEARCHING });

  useEffect(() => {
    if (!wifi || !isVisible) {
      return undefined;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    let state = SEARCHING;
    function publish(changes: Partial<SearchState>): void {
      state = { ...state, ...changes };
      if (!signal.aborted) {
        setResult({ search, state });
      }
    }
    async function runSearch(): Promise<void> {
      publish(SEARCHING);
      if (!(await udp.requestAccess())) {
        return publish({ status: 'denied' });
      }
      const devices = await search(signal, device =>
        publish({ devices: [...state.devices, device] }),
      );
      publish({ status: 'finished', devices });
    }
    runSearch().catch((error: unknown) =>
      publish(
        isBacnetError(error, 'sendFailed')
          ? { status: 'denied' }
          : { status: 'failed', errorMessage: describeBacnetError(error) },
      ),
    );
    return () => abortController.abort();
  }, [search, udp, wifi, isVisible, retryCount]);

  // The devices of another search must never be shown, even for one render.
  const state = result.search === search ? result.state : SEARCHING;
  return {
    ...(wifi === null ? { ...SEARCHING, status: 'noWifi' } : state),
    retry: () => setRetryCount(count => count + 1),
  };
}
