import type { Endpoint } from '@/shared/platform/udp';

import type { Route } from './codec/frames';

export interface DeviceAddress extends Endpoint {
  /** Set for a device behind the router at `host`. */
  route: Route | null;
}

export interface BacnetDevice {
  instance: number;
  address: DeviceAddress;
  maxApduLength: number;
}

const MAX_PORT = 65535;
const LIMITED_BROADCAST_HOST = '255.255.255.255';

function parseHost(host: string): number[] | null {
  const octets = /^\d{1,3}(\.\d{1,3}){3}$/.test(host) ? host.split('.').map(Number) : null;
  return octets?.every(octet => octet <= 255) ? octets : null;
}

/** Parses "IPv4" or "IPv4:port". Returns null for anything else. */
export function parseEndpoint(text: string, defaultPort: number): Endpoint | null {
  const [, host = '', portText] = /^([\d.]+)(?::(\d+))?$/.exec(text.trim()) ?? [];
  const octets = parseHost(host);
  const port = portText === undefined ? defaultPort : Number(portText);
  return octets && port >= 1 && port <= MAX_PORT ? { host: octets.join('.'), port } : null;
}

/** Prefers the subnet's broadcast address, since many networks drop 255.255.255.255. */
export function getBroadcastHost(ipAddress: string | null, subnetMask: string | null): string {
  const octets = parseHost(ipAddress ?? '');
  const mask = parseHost(subnetMask ?? '');
  return octets && mask
    ? octets.map((octet, index) => octet | (~(mask[index] ?? 0) & 0xff)).join('.')
    : LIMITED_BROADCAST_HOST;
}

export function formatEndpoint({ host, port }: Endpoint): string {
  return `${host}:${port}`;
}

/** Distinct addresses have distinct text, so it also serves as a map key. */
export function formatAddress(address: DeviceAddress): string {
  const { route } = address;
  return route
    ? `Network ${route.network}, MAC ${route.mac.join('.')} via ${formatEndpoint(address)}`
    : formatEndpoint(address);
}
