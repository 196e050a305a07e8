import type { Endpoint } from '@/shared/platform/udp';

import { type BacnetDevice, formatAddress, formatEndpoint } from '../domain/addresses';
import type { SearchScope } from '../domain/BacnetClient';
import { encodeApdu } from '../domain/codec/apdus';
import { BacnetError, isBacnetError } from '../domain/codec/BacnetError';
import { UNCONFIRMED_SERVICE } from '../domain/codec/constants';
import { GLOBAL_BROADCAST } from '../domain/codec/frames';
import { encodeWhoIs, type InstanceRange } from '../domain/codec/services';
import { waitFor } from '../domain/delay';
import { splitInstanceRanges } from '../domain/instanceRanges';
import type { ForeignDeviceRegistration } from './ForeignDeviceRegistration';
import type { Transport } from './Transport';

/** The search timeout is divided into this many steps. */
const STEP_COUNT = 5;
/** How long a search for one instance keeps listening for a second device. */
const CLASH_WINDOW_MS = 250;

export interface SearchContext {
  transport: Transport;
  registration: ForeignDeviceRegistration;
  timeoutMs: number;
  /** Reads the device object at `endpoint`, for when its broadcast I-Am cannot reach us. */
  probeEndpoint(endpoint: Endpoint, instance: number | null, signal?: AbortSignal): Promise<void>;
}

interface WhoIsTarget {
  type: 'broadcast' | 'distributeBroadcast' | 'unicast';
  endpoint: Endpoint;
}

/** One run of Who-Is requests. The client passes it every device that answers. */
export class DeviceSearch {
  private readonly devices = new Map<string, BacnetDevice>();
  private readonly firstAnswer = new AbortController();
  private readonly deadline: number;
  private isRegistered = false;
  private hasSent = false;
  private sendError: BacnetError | null = null;

  /** `instance` is null in a search for all devices. */
  constructor(
    private readonly context: SearchContext,
    private readonly scope: SearchScope,
    private readonly instance: number | null,
    private readonly options: { onDevice?(device: BacnetDevice): void; signal?: AbortSignal },
  ) {
    this.deadline = Date.now() + context.timeoutMs;
  }

  addDevice(device: BacnetDevice): void {
    const key = `${device.instance} ${formatAddress(device.address)}`;
    if ((this.instance ?? device.instance) === device.instance && !this.devices.has(key)) {
      this.devices.set(key, device);
      this.firstAnswer.abort();
      this.options.onDevice?.(device);
    }
  }

  async findAll(expectedInstances: number[]): Promise<BacnetDevice[]> {
    await this.sendWhoIs(null, this.scope.endpoints);
    await this.pause(this.stepMs);

    this.probeSilentEndpoints();
    await this.sendToTargets(null, this.listSilentEndpoints().map(createUnicastTarget));
    // Networks drop bursts of I-Am, so ask again for a few devices at a time.
    const foundInstances = [...this.devices.values()].map(device => device.instance);
    const ranges = splitInstanceRanges([...expectedInstances, ...foundInstances]);
    for (const range of ranges) {
      await this.sendWhoIs(range, this.listRouterEndpoints());
      await this.pause(Math.min((2 * this.stepMs) / ranges.length, this.deadline - Date.now()));
    }
    await this.pause(this.deadline - Date.now());
    return this.getResult();
  }

  async findInstance(instance: number): Promise<BacnetDevice[]> {
    for (let step = 0; this.devices.size === 0 && Date.now() < this.deadline; step++) {
      await this.sendWhoIs([instance, instance], this.scope.endpoints);
      if (step === 1) {
        this.probeSilentEndpoints();
      }
      await waitFor(Math.min(this.stepMs, this.deadline - Date.now()), this.firstAnswer.signal);
      await this.pause(this.devices.size > 0 ? CLASH_WINDOW_MS : 0);
    }
    return this.getResult();
  }

  private get stepMs(): number {
    return this.context.timeoutMs / STEP_COUNT;
  }

  private async pause(durationMs: number): Promise<void> {
    await waitFor(durationMs, this.options.signal);
    if (this.options.signal?.aborted) {
      throw new BacnetError({ kind: 'cancelled' });
    }
  }

  private async sendWhoIs(range: InstanceRange | null, endpoints: Endpoint[]): Promise<void> {
    const { broadcast, bbmd } = this.scope;
    // The broadcast goes first: where iOS refuses it, the socket is replaced and replies are lost.
    if (broadcast && !(this.sendError && this.hasSent)) {
      await this.sendToTargets(range, [{ type: 'broadcast', endpoint: broadcast }]);
    }
    await this.sendToTargets(range, endpoints.map(createUnicastTarget));
    if (bbmd && (this.isRegistered ||= await this.context.registration.register(bbmd))) {
      await this.sendToTargets(range, [{ type: 'distributeBroadcast', endpoint: bbmd }]);
    }
  }

  private async sendToTargets(range: InstanceRange | null, targets: WhoIsTarget[]): Promise<void> {
    const payload = Uint8Array.from(encodeWhoIs(range));
    const apdu = encodeApdu({
      type: 'unconfirmedRequest',
      service: UNCONFIRMED_SERVICE.whoIs,
      payload,
    });
    const npdu = { destination: GLOBAL_BROADCAST, source: null, isExpectingReply: false, apdu };
    for (const { type, endpoint } of targets) {
      // A refused send can take a second, and a project can have hundreds of addresses.
      if (Date.now() >= this.deadline || this.options.signal?.aborted) {
        return;
      }
      try {
        await this.context.transport.sendFrame({ type, npdu }, endpoint);
        this.hasSent = true;
      } catch (error) {
        if (!isBacnetError(error, 'sendFailed')) {
          throw error;
        }
        this.sendError = error;
      }
    }
  }

  private listSilentEndpoints(): Endpoint[] {
    const answered = new Set(
      [...this.devices.values()].map(({ address }) => formatEndpoint(address)),
    );
    return this.scope.endpoints.filter(endpoint => !answered.has(formatEndpoint(endpoint)));
  }

  private listRouterEndpoints(): Endpoint[] {
    const routedAddresses = [...this.devices.values()]
      .map(device => device.address)
      .filter(address => address.route);
    return [
      ...new Map(routedAddresses.map(address => [formatEndpoint(address), address])).values(),
    ];
  }

  private probeSilentEndpoints(): void {
    for (const endpoint of this.listSilentEndpoints()) {
      void this.context.probeEndpoint(endpoint, this.instance, this.options.signal);
    }
  }

  private getResult(): BacnetDevice[] {
    if (this.devices.size === 0 && this.sendError && !this.hasSent) {
      throw this.sendError;
    }
    if (this.devices.size === 0 && this.scope.bbmd && !this.isRegistered) {
      throw new BacnetError({ kind: 'bbmdFailed' });
    }
    return [...this.devices.values()];
  }
}

function createUnicastTarget(endpoint: Endpoint): WhoIsTarget {
  return { type: 'unicast', endpoint };
}
