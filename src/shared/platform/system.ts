import type { Unsubscribe } from '@/shared/domain/Emitter';

export interface NetworkState {
  /** True on any network, including site Wi-Fi that has no route to the server. */
  isConnected: boolean;
  wifi: { ipAddress: string | null; subnetMask: string | null } | null;
}

export interface NetworkMonitor {
  /** Calls listener soon with the current state, then on each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}

export interface BackgroundFetch {
  /** Asks the system to run task periodically while the app is not in the foreground. */
  schedule(task: () => Promise<void>): Promise<void>;
}

export interface Notifications {
  /** Shows nothing if the user has denied notifications. */
  display(notification: { id: string; title: string; body: string }): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown, area: string): void;
}
