import { groupBy } from '@/shared/domain/collections';
import { OBJECT_TYPES, type ObjectIdentifier } from '@/shared/domain/objectTypes';
import type { Endpoint, Udp } from '@/shared/platform/udp';

import { type BacnetDevice, type DeviceAddress, formatAddress } from '../domain/addresses';
import {
  type BacnetClient,
  DEFAULT_TIMEOUTS,
  type DiscoveryOptions,
  type ObjectReading,
  type ReadOptions,
  type SearchScope,
  type WriteRequest,
} from '../domain/BacnetClient';
import type { Apdu } from '../domain/codec/apdus';
import { isBacnetError } from '../domain/codec/BacnetError';
import { tryDecode } from '../domain/codec/bytes';
import {
  DEVICE_OBJECT_TYPE,
  PROPERTY,
  UNCONFIRMED_SERVICE,
  WILDCARD_INSTANCE,
} from '../domain/codec/constants';
import { decodeIAm } from '../domain/codec/services';
import { getNumber } from '../domain/codec/values';
import {
  createObjectGroup,
  createPriorityArrayGroup,
  createReadingGroup,
  createStateTextGroup,
  toPresentValue,
} from '../domain/objectProperties';
import { type DeviceObject, getFirstValue } from '../domain/readings';
import { DeviceSearch } from './DeviceSearch';
import { DeviceSession } from './DeviceSession';
import { ForeignDeviceRegistration } from './ForeignDeviceRegistration';
import { readEachProperty } from './PropertyReader';
import { RequestQueue } from './RequestQueue';
import { Transport } from './Transport';

/** BACnet/IP on one local UDP port. */
export class UdpBacnetClient implements BacnetClient {
  private readonly transport: Transport;
  private readonly registration: ForeignDeviceRegistration;
  private readonly queuesByAddress = new Map<string, RequestQueue>();
  private readonly sessions = new Map<string, DeviceSession>();
  private readonly searches = new Set<DeviceSearch>();
  private readonly knownDevices = new Map<number, BacnetDevice[]>();

  constructor(
    udp: Udp,
    port: number,
    private readonly timeouts = DEFAULT_TIMEOUTS,
  ) {
    this.transport = new Transport(udp, port, {
      onApdu: (apdu, source) => this.receiveApdu(apdu, source),
      onBvlcResult: (code, source) => this.registration.receiveResult(code, source),
    });
    this.registration = new ForeignDeviceRegistration(this.transport);
  }

  async discover(scope: SearchScope, options: DiscoveryOptions = {}) {
    const search = this.startSearch(scope, null, options);
    const devices = await search
      .findAll(options.expectedInstances ?? [])
      .finally(() => this.searches.delete(search));
    // A device that has moved or been renumbered would otherwise still count as a clash.
    for (const [instance, instanceDevices] of groupBy(devices, device => device.instance)) {
      this.knownDevices.set(instance, instanceDevices);
    }
    return devices;
  }

  async findDevice(instance: number, scope: SearchScope, signal?: AbortSignal) {
    const search = this.startSearch(scope, instance, { signal });
    const devices = await search.findInstance(instance).finally(() => this.searches.delete(search));
    this.knownDevices.set(instance, devices);
    return devices;
  }

  listKnownDevices(instance: number) {
    return this.knownDevices.get(instance) ?? [];
  }

  async readObjectList(device: BacnetDevice, options: ReadOptions<DeviceObject> = {}) {
    const session = this.getSession(device);
    const objects = await session.listObjects(options.signal);
    return session.reader.readGroups(objects.map(createObjectGroup), options);
  }

  readPresent(
    device: BacnetDevice,
    objects: ObjectIdentifier[],
    options: ReadOptions<ObjectReading> = {},
  ) {
    return this.getSession(device).reader.readGroups(objects.map(createReadingGroup), options);
  }

  async readStateTexts(device: BacnetDevice, objects: ObjectIdentifier[], signal?: AbortSignal) {
    const groups = objects
      .filter(({ objectType }) => OBJECT_TYPES[objectType].valueKind !== 'analog')
      .map(createStateTextGroup);
    return new Map((await this.getSession(device).reader.readGroups(groups, { signal })).flat());
  }

  async readPriorityArrays(
    device: BacnetDevice,
    objects: ObjectIdentifier[],
    signal?: AbortSignal,
  ) {
    const groups = objects
      .filter(({ objectType }) => OBJECT_TYPES[objectType].direction !== 'input')
      .map(createPriorityArrayGroup);
    return new Map((await this.getSession(device).reader.readGroups(groups, { signal })).flat());
  }

  runExclusively<Result>(device: BacnetDevice, task: () => Promise<Result>) {
    return this.getQueue(device.address).runExclusively(task);
  }

  readIdentity(device: BacnetDevice, object: ObjectIdentifier) {
    return this.getSession(device).readIdentity(object);
  }

  readCommandState(device: BacnetDevice, object: ObjectIdentifier) {
    return this.getSession(device).readCommandState(object);
  }

  write(device: BacnetDevice, request: WriteRequest, signal?: AbortSignal) {
    const value = toPresentValue(request.objectType, request.value);
    return this.getSession(device).writePresentValue(request, value, request.priority, signal);
  }

  async relinquish(device: BacnetDevice, object: ObjectIdentifier, priority: number) {
    await this.getSession(device).writePresentValue(object, { type: 'null' }, priority);
  }

  closeSocket() {
    this.registration.stopRenewing();
    // Limits learned from timeouts may have been the old network's fault.
    this.sessions.clear();
    return this.transport.closeSocket();
  }

  private getQueue(address: DeviceAddress): RequestQueue {
    const key = formatAddress(address);
    const queue =
      this.queuesByAddress.get(key) ??
      new RequestQueue(apdu => this.transport.sendApdu(apdu, address), this.timeouts.apduMs);
    this.queuesByAddress.set(key, queue);
    return queue;
  }

  private getSession(device: BacnetDevice): DeviceSession {
    this.registration.recordActivity();
    const key = `${device.instance} ${formatAddress(device.address)}`;
    const session =
      this.sessions.get(key) ?? new DeviceSession(this.getQueue(device.address), device);
    this.sessions.set(key, session);
    return session;
  }

  private startSearch(scope: SearchScope, instance: number | null, options: DiscoveryOptions) {
    const context = {
      transport: this.transport,
      registration: this.registration,
      timeoutMs: this.timeouts.discoveryMs,
      probeEndpoint: this.probeEndpoint.bind(this),
    };
    const search = new DeviceSearch(context, scope, instance, options);
    this.searches.add(search);
    return search;
  }

  private async probeEndpoint(endpoint: Endpoint, instance: number | null, signal?: AbortSignal) {
    const address = { ...endpoint, route: null };
    const object = { type: DEVICE_OBJECT_TYPE, instance: instance ?? WILDCARD_INSTANCE };
    const references = [PROPERTY.objectIdentifier, PROPERTY.maxApduLengthAccepted].map(
      property => ({
        object,
        property,
      }),
    );
    try {
      const options = { signal, maxAttemptCount: 1 };
      const results = await readEachProperty(this.getQueue(address), references, options);
      const [identifier, maxApduValue] = results.map(getFirstValue);
      const maxApduLength = getNumber(maxApduValue);
      if (identifier?.type === 'objectIdentifier' && maxApduLength !== null) {
        this.addDevice({ instance: identifier.value.instance, address, maxApduLength });
      }
    } catch (error) {
      if (!isBacnetError(error, 'timeout', 'cancelled')) {
        throw error;
      }
    }
  }

  private receiveApdu(apdu: Apdu, source: DeviceAddress): void {
    if (apdu.type !== 'unconfirmedRequest') {
      this.queuesByAddress.get(formatAddress(source))?.receive(apdu);
    } else if (apdu.service === UNCONFIRMED_SERVICE.iAm) {
      const iAm = tryDecode(() => decodeIAm(apdu.payload));
      if (iAm) {
        this.addDevice({ ...iAm, address: source });
      }
    }
  }

  private addDevice(device: BacnetDevice): void {
    const otherDevices = this.listKnownDevices(device.instance).filter(
      ({ address }) => formatAddress(address) !== formatAddress(device.address),
    );
    this.knownDevices.set(device.instance, [...otherDevices, device]);
    this.searches.forEach(search => search.addDevice(device));
  }
}
