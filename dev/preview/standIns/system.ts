import type {
  AppLifecycle,
  BackgroundFetch,
  CrashReporter,
  NetworkMonitor,
  Notifications,
} from '@/shared/platform/system';

function listenToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): () => void {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () => eventNames.forEach(name => target.removeEventListener(name, listener));
}

/** Set localStorage "preview.network" to "site" (Wi-Fi without internet) or "cellular" to override. */
export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    function reportState(): void {
      const override = localStorage.getItem('preview.network');
      const isConnected = navigator.onLine || override === 'site';
      const hasWifi = isConnected && override !== 'cellular';
      listener({
        isConnected,
        wifi: hasWifi ? { ipAddress: '192.0.2.50', subnetMask: '255.255.255.0' } : null,
      });
    }
    queueMicrotask(reportState);
    return listenToEvents(window, ['online', 'offline'], reportState);
  },
};

export const appLifecycle: AppLifecycle = {
  subscribe: listener =>
    listenToEvents(document, ['visibilitychange'], () =>
      listener(document.hidden ? 'background' : 'foreground'),
    ),
};

/** Runs the task when the window receives a "backgroundfetch" event. */
export const backgroundFetch: BackgroundFetch = {
  schedule: async task => window.addEventListener('backgroundfetch', task),
};

export const notifications: Notifications = {
  display: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
};

export const crashReporter: CrashReporter = {
  reportError: (error, area) => console.error(`Unexpected error in ${area}:`, error),
};
