import { useCallback, useMemo } from 'react';

import {
  type ControllerAddress,
  type DeviceConnection,
  findControllerDevices,
} from '../application/connections';
import type { BacnetDevice } from '../domain/addresses';
import { useBacnetRuntime, useSiteSettings } from './useBacnetRuntime';
import { type SearchState, useDeviceSearch } from './useDeviceSearch';

export type LinkStatus =
  'noWifi' | 'denied' | 'searching' | 'notFound' | 'failed' | 'clash' | 'linked';

export interface ControllerLink {
  status: LinkStatus;
  /** Set while `linked`, and stable until the next search. */
  connection: DeviceConnection | null;
  /** The devices that answered for the instance. */
  devices: BacnetDevice[];
  errorMessage: string | null;
  retry: () => void;
}

function getLinkStatus(searchStatus: SearchState['status'], deviceCount: number): LinkStatus {
  if (deviceCount > 0) {
    return deviceCount === 1 ? 'linked' : 'clash';
  }
  return searchStatus === 'finished' ? 'notFound' : searchStatus;
}

/** Derives the link to `instance` from a search that may cover many devices. */
export function useInstanceLink(
  search: ReturnType<typeof useDeviceSearch>,
  instance: number,
): ControllerLink {
  const client = useBacnetRuntime().network.getClient(useSiteSettings());
  const devices = search.devices.filter(device => device.instance === instance);
  const device = devices.length === 1 ? devices[0] : undefined;
  const connection = useMemo(() => (device ? { client, device } : null), [client, device]);
  const { errorMessage, retry } = search;
  return {
    status: getLinkStatus(search.status, devices.length),
    connection,
    devices,
    errorMessage,
    retry,
  };
}

/** Links to one controller of the open project while the screen is visible. */
export function useControllerLink({
  deviceInstance,
  ipAddress,
}: ControllerAddress): ControllerLink {
  const { network } = useBacnetRuntime();
  const site = useSiteSettings();
  const search = useCallback(
    (signal: AbortSignal) =>
      findControllerDevices(network, site, { deviceInstance, ipAddress }, signal),
    [network, site, deviceInstance, ipAddress],
  );
  return useInstanceLink(useDeviceSearch(search), deviceInstance);
}

/** For work on many controllers. The result is empty if none answers, and longer than 1 in a clash. */
export function useConnectToController(): (
  controller: ControllerAddress,
  signal?: AbortSignal,
) => Promise<DeviceConnection[]> {
  const { network } = useBacnetRuntime();
  const site = useSiteSettings();
  return useCallback(
    async (controller, signal) => {
      const devices = await findControllerDevices(network, site, controller, signal);
      return devices.map(device => ({ client: network.getClient(site), device }));
    },
    [network, site],
  );
}
