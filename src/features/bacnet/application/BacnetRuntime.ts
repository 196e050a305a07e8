import { ObservableValue, type Unsubscribe } from '@/shared/domain/Emitter';
import type { Services } from '@/shared/platform/Services';
import type { NetworkState } from '@/shared/platform/system';

import { getBroadcastHost } from '../domain/addresses';
import { UdpBacnetClient } from '../infrastructure/UdpBacnetClient';
import { BacnetNetwork } from './BacnetNetwork';
import { CommandManager } from './CommandManager';
import { CommandStore } from './CommandStore';

export type BacnetServices = Pick<
  Services,
  'appLifecycle' | 'crashReporter' | 'keepAwake' | 'keyValueStore' | 'networkMonitor' | 'udp'
>;

/** Replaced whenever links must be made again: on a network change, and on resume. */
export interface LinkConditions {
  /** Undefined until the system has reported. */
  wifi: NetworkState['wifi'] | undefined;
  isForeground: boolean;
}

/** The device-wide BACnet state. It runs whether or not anyone is signed in. */
export class BacnetRuntime {
  readonly network: BacnetNetwork;
  readonly store: CommandStore;
  readonly commands: CommandManager;
  readonly conditions = new ObservableValue<LinkConditions>({
    wifi: undefined,
    isForeground: true,
  });

  constructor(private readonly services: BacnetServices) {
    this.network = new BacnetNetwork(port => new UdpBacnetClient(services.udp, port));
    this.store = new CommandStore(services.keyValueStore);
    const { network, store, reportError } = this;
    this.commands = new CommandManager({ network, store, reportError });
  }

  readonly reportError = (error: unknown): void =>
    this.services.crashReporter.reportError(error, 'bacnet');

  start(): Unsubscribe {
    const { appLifecycle, keepAwake, networkMonitor } = this.services;
    const subscriptions = [
      networkMonitor.subscribe(({ wifi }) => this.handleWifi(wifi)),
      appLifecycle.subscribe(state => this.handleLifecycle(state === 'foreground')),
      // A screen that turns off suspends the app, which would end the test early.
      this.store.subscribe(() =>
        keepAwake.setEnabled(
          this.store.getSnapshot().commands.some(({ status }) => status !== 'unreleased'),
        ),
      ),
    ];
    void this.commands.resumeReleases();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.commands.stop();
      void this.network.closeSockets();
    };
  }

  private handleWifi(wifi: NetworkState['wifi']): void {
    const conditions = this.conditions.getValue();
    // The system also reports changes of signal strength.
    if (JSON.stringify(wifi) === JSON.stringify(conditions.wifi)) {
      return;
    }
    this.network.broadcastHost = wifi && getBroadcastHost(wifi.ipAddress, wifi.subnetMask);
    if (conditions.wifi !== undefined) {
      this.reconnect();
    }
    this.conditions.setValue({ ...conditions, wifi });
  }

  private handleLifecycle(isForeground: boolean): void {
    const conditions = this.conditions.getValue();
    if (isForeground === conditions.isForeground) {
      return;
    }
    if (isForeground) {
      this.reconnect();
    } else {
      // JavaScript stops within seconds, and a command never expires by itself.
      void this.commands.releaseAll();
    }
    this.conditions.setValue({ ...conditions, isForeground });
  }

  private reconnect(): void {
    void this.network.closeSockets();
    void this.commands.resumeReleases();
  }
}
