import type { Endpoint } from '@/shared/platform/udp';

import { formatEndpoint } from '../domain/addresses';
import { waitFor } from '../domain/delay';
import type { Transport } from './Transport';

const TTL_SECONDS = 120;
const RENEWAL_INTERVAL_MS = (TTL_SECONDS / 2) * 1000;
const RESULT_TIMEOUT_MS = 1000;
const SUCCESS_CODE = 0;

/** Registers with a BBMD, so that a tablet on another subnet sends and hears broadcasts. */
export class ForeignDeviceRegistration {
  private readonly resultListeners = new Set<(code: number, source: Endpoint) => void>();
  private renewalTimer?: ReturnType<typeof setTimeout>;
  private hasRecentActivity = false;

  constructor(private readonly transport: Transport) {}

  /** Returns whether `bbmd` accepted. The registration is renewed until the client is idle. */
  async register(bbmd: Endpoint): Promise<boolean> {
    this.stopRenewing();
    this.renewalTimer = setTimeout(() => this.renew(bbmd), RENEWAL_INTERVAL_MS);
    const resultReceived = new AbortController();
    let isAccepted = false;
    const listener = (code: number, source: Endpoint) => {
      if (formatEndpoint(source) === formatEndpoint(bbmd)) {
        isAccepted = code === SUCCESS_CODE;
        resultReceived.abort();
      }
    };
    this.resultListeners.add(listener);
    await this.transport
      .sendFrame({ type: 'registerForeignDevice', ttlSeconds: TTL_SECONDS }, bbmd)
      .then(
        () => waitFor(RESULT_TIMEOUT_MS, resultReceived.signal),
        () => undefined,
      );
    this.resultListeners.delete(listener);
    return isAccepted;
  }

  receiveResult(code: number, source: Endpoint): void {
    this.resultListeners.forEach(listener => listener(code, source));
  }

  recordActivity(): void {
    this.hasRecentActivity = true;
  }

  stopRenewing(): void {
    clearTimeout(this.renewalTimer);
  }

  private renew(bbmd: Endpoint): void {
    if (this.hasRecentActivity) {
      this.hasRecentActivity = false;
      void this.register(bbmd);
    }
  }
}
