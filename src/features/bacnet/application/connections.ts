import type { Controller } from '@/shared/database/schema/controllers';
import type { Project } from '@/shared/database/schema/projects';
import type { Endpoint } from '@/shared/platform/udp';

import { type BacnetDevice, formatEndpoint, parseEndpoint } from '../domain/addresses';
import type { BacnetClient } from '../domain/BacnetClient';
import type { SiteSettings } from '../domain/commands';
import type { BacnetNetwork } from './BacnetNetwork';

export interface DeviceConnection {
  client: BacnetClient;
  device: BacnetDevice;
}

export type ControllerAddress = Pick<Controller, 'deviceInstance' | 'ipAddress'>;

export function getSiteSettings({
  bacnetPort,
  bbmdAddress,
}: Pick<Project, 'bacnetPort' | 'bbmdAddress'>): SiteSettings {
  return { port: bacnetPort, bbmd: parseEndpoint(bbmdAddress ?? '', bacnetPort) };
}

/** Returns each distinct address once. Text that is not an IPv4 address is skipped. */
export function parseEndpoints(addresses: (string | null)[], site: SiteSettings): Endpoint[] {
  const endpoints = addresses.flatMap(address => parseEndpoint(address ?? '', site.port) ?? []);
  return [...new Map(endpoints.map(endpoint => [formatEndpoint(endpoint), endpoint])).values()];
}

/** Asks by broadcast, at the imported address, and wherever the controller last answered. */
export function findControllerDevices(
  network: BacnetNetwork,
  site: SiteSettings,
  { deviceInstance, ipAddress }: ControllerAddress,
  signal?: AbortSignal,
): Promise<BacnetDevice[]> {
  const client = network.getClient(site);
  const knownAddresses = client
    .listKnownDevices(deviceInstance)
    .map(({ address }) => formatEndpoint(address));
  const scope = network.createScope(site, parseEndpoints([ipAddress, ...knownAddresses], site));
  return client.findDevice(deviceInstance, scope, signal);
}
