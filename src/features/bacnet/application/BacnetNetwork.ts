import type { Endpoint } from '@/shared/platform/udp';

import type { BacnetClient, SearchScope } from '../domain/BacnetClient';
import type { SiteSettings } from '../domain/commands';

/** The device's BACnet clients, one for each UDP port in use, shared by every screen and account. */
export class BacnetNetwork {
  /** Null while the device has no local network. */
  broadcastHost: string | null = null;
  private readonly clientsByPort = new Map<number, BacnetClient>();

  constructor(private readonly createClient: (port: number) => BacnetClient) {}

  getClient({ port }: SiteSettings): BacnetClient {
    const client = this.clientsByPort.get(port) ?? this.createClient(port);
    this.clientsByPort.set(port, client);
    return client;
  }

  createScope({ port, bbmd }: SiteSettings, endpoints: Endpoint[]): SearchScope {
    const broadcast = this.broadcastHost ? { host: this.broadcastHost, port } : null;
    return { broadcast, bbmd, endpoints };
  }

  /** Sockets fail silently after a suspension or a network change. The next request opens a new one. */
  async closeSockets(): Promise<void> {
    await Promise.all([...this.clientsByPort.values()].map(client => client.closeSocket()));
  }
}
