import type { ObjectIdentifier } from '@/shared/domain/objectTypes';
import type { Endpoint } from '@/shared/platform/udp';

import type { BacnetDevice } from './addresses';
import type { PriorityArray } from './priorities';
import type { DeviceObject, Reading } from './readings';

/** Where Who-Is is sent. */
export interface SearchScope {
  broadcast: Endpoint | null;
  bbmd: Endpoint | null;
  /** Imported and typed addresses, which are asked by unicast. */
  endpoints: Endpoint[];
}

export interface DiscoveryOptions {
  /** The project's device instances, which shape the repeated Who-Is ranges. */
  expectedInstances?: number[];
  onDevice?(device: BacnetDevice): void;
  signal?: AbortSignal;
}

export interface ReadOptions<Item> {
  /** Receives each reply's items as they arrive. */
  onBatch?(items: Item[]): void;
  signal?: AbortSignal;
}

export interface ObjectReading extends ObjectIdentifier {
  reading: Reading;
}

/** Tells a device and its object from those at another site that share address and instance. */
export interface TargetIdentity {
  deviceName: string | null;
  vendorId: number | null;
  serialNumber: string | null;
  objectName: string | null;
}

export interface CommandState {
  presentValue: number;
  /** Null if the object is not commandable. */
  priorityArray: PriorityArray | null;
}

export interface WriteRequest extends ObjectIdentifier {
  value: number;
  /** Null for an object that is not commandable. */
  priority: number | null;
}

/** Every method rejects with a BacnetError when the device or the network fails. */
export interface BacnetClient {
  /** Listens for the whole discovery timeout. Devices that share an instance are all returned. */
  discover(scope: SearchScope, options?: DiscoveryOptions): Promise<BacnetDevice[]>;
  /** Returns soon after the first answer. More than one result is a clash. */
  findDevice(instance: number, scope: SearchScope, signal?: AbortSignal): Promise<BacnetDevice[]>;
  /** Returns every device that has answered for `instance` since the last search for it. */
  listKnownDevices(instance: number): BacnetDevice[];

  /** Returns the analog, binary and multi-state objects, with names, units and readings. */
  readObjectList(
    device: BacnetDevice,
    options?: ReadOptions<DeviceObject>,
  ): Promise<DeviceObject[]>;
  readPresent(
    device: BacnetDevice,
    objects: ObjectIdentifier[],
    options?: ReadOptions<ObjectReading>,
  ): Promise<ObjectReading[]>;
  /** Keyed by formatObjectIdentifier. Objects with no texts are left out. */
  readStateTexts(
    device: BacnetDevice,
    objects: ObjectIdentifier[],
    signal?: AbortSignal,
  ): Promise<Map<string, string[]>>;
  /** Keyed by formatObjectIdentifier. Objects with no readable priority array are left out. */
  readPriorityArrays(
    device: BacnetDevice,
    objects: ObjectIdentifier[],
    signal?: AbortSignal,
  ): Promise<Map<string, PriorityArray>>;

  /** Holds back the reads above while `task` runs, which may use only the methods below. */
  runExclusively<Result>(device: BacnetDevice, task: () => Promise<Result>): Promise<Result>;

  // The methods below go ahead of queued reads. Only CommandManager may write.
  readIdentity(device: BacnetDevice, object: ObjectIdentifier): Promise<TargetIdentity>;
  readCommandState(device: BacnetDevice, object: ObjectIdentifier): Promise<CommandState>;
  /** Aborting `signal` stops retries, but a copy already sent may still arrive. */
  write(
    device: BacnetDevice,
    request: WriteRequest,
    signal?: AbortSignal,
  ): Promise<{ attemptCount: number }>;
  relinquish(device: BacnetDevice, object: ObjectIdentifier, priority: number): Promise<void>;

  /** The next request opens a new socket. */
  closeSocket(): Promise<void>;
}

export interface Timeouts {
  apduMs: number;
  discoveryMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = { apduMs: 3000, discoveryMs: 5000 };
