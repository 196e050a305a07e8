import type { Api } from '@/shared/api/Api';
import type { Unsubscribe } from '@/shared/domain/Emitter';

import { calculateRetryDelayMs } from '../domain/queue';
import type { SyncEngine } from './SyncEngine';

/** Keeps a socket open that says when to pull. Without it, changes still arrive every 60 s. */
export function startLiveUpdates(api: Api, syncEngine: SyncEngine): Unsubscribe {
  let socket: WebSocket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function disconnect(): void {
    clearTimeout(retryTimer);
    if (socket) {
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function connect(): void {
    disconnect();
    const newSocket = new WebSocket(`${api.serverUrl.replace(/^http/, 'ws')}/api/live`);
    newSocket.onopen = () =>
      api
        .getAccessToken()
        .then(token => newSocket.send(token))
        .catch(() => newSocket.close());
    newSocket.onmessage = () => {
      failureCount = 0;
      syncEngine.requestSync();
    };
    newSocket.onclose = () => {
      if (!isStopped) {
        retryTimer = setTimeout(connect, calculateRetryDelayMs(failureCount++, Math.random()));
      }
    };
    socket = newSocket;
  }

  connect();
  // A socket can stay half-open through an outage, so it is replaced when the server is back.
  const unsubscribe = syncEngine.isOffline.subscribe(isOffline => !isOffline && connect());

  return () => {
    isStopped = true;
    unsubscribe();
    disconnect();
  };
}
