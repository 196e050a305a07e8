import { formatAddress, formatEndpoint } from '@/features/bacnet/domain/addresses';
import { type Apdu, decodeApdu, encodeApdu } from '@/features/bacnet/domain/codec/apdus';
import {
  decodeFrame,
  encodeFrame,
  type Frame,
  GLOBAL_BROADCAST,
  type Npdu,
} from '@/features/bacnet/domain/codec/frames';
import type { DatagramListener, Endpoint, Udp, UdpSocket } from '@/shared/platform/udp';

import { FakeDevice, type FakeDeviceOptions } from './FakeDevice';

export const FAKE_BROADCAST_HOST = '192.0.2.255';
const SUBNET_PREFIX = '192.0.2.';
const BACNET_PORT = 47808;

/** Returns the delay of each copy of an APDU in milliseconds: [] drops it, and [0, 50] duplicates it. */
export type DeliveryRule = (apdu: Apdu, device: FakeDevice) => number[];

/** An in-memory site network, so that the preview and tests run the app's real client. */
export class FakeNetwork implements Udp {
  readonly devices: FakeDevice[] = [];
  /** Every frame that the client sent. */
  readonly sentFrames: { frame: Frame; destination: Endpoint }[] = [];
  isAccessGranted = true;
  /** Makes a send reject, as iOS does for a broadcast or while local network access is off. */
  isSendRefused: (destination: Endpoint) => boolean = () => false;
  /** Devices outside the tablet's subnet hear broadcasts only through it. */
  bbmd: Endpoint | null = null;
  requestRule: DeliveryRule = () => [0];
  replyRule: DeliveryRule = () => [0];
  private readonly listenersByPort = new Map<number, DatagramListener>();

  addDevice(options: FakeDeviceOptions): FakeDevice {
    const device = new FakeDevice(options);
    this.devices.push(device);
    return device;
  }

  getDevice(instance: number): FakeDevice {
    const device = this.devices.find(({ options }) => options.instance === instance);
    if (!device) {
      throw new Error(`No fake device has instance ${instance}.`);
    }
    return device;
  }

  async requestAccess(): Promise<boolean> {
    return this.isAccessGranted;
  }

  async openSettings(): Promise<void> {
    this.isAccessGranted = true;
  }

  async openSocket(port: number, onDatagram: DatagramListener): Promise<UdpSocket> {
    this.listenersByPort.set(port, onDatagram);
    return {
      send: async (datagram, destination) => this.route(decodeFrame(datagram), destination, port),
      close: async () => void this.listenersByPort.delete(port),
    };
  }

  deliverDatagram(datagram: Uint8Array, source: Endpoint, port = BACNET_PORT): void {
    this.listenersByPort.get(port)?.(datagram, source);
  }

  private route(frame: Frame, destination: Endpoint, clientPort: number): void {
    if (this.isSendRefused(destination)) {
      throw new Error('No route to host');
    }
    this.sentFrames.push({ frame, destination });
    if (frame.type === 'registerForeignDevice' && this.isBbmd(destination)) {
      const result = encodeFrame({ type: 'result', code: 0 });
      runAfter(0, () => this.deliverDatagram(result, destination, clientPort));
    }
    if (!('npdu' in frame)) {
      return;
    }
    const apdu = decodeApdu(frame.npdu.apdu);
    const bbmd = frame.type === 'distributeBroadcast' ? destination : null;
    for (const device of this.devices.filter(candidate =>
      this.isRecipient(candidate, frame, destination),
    )) {
      for (const delayMs of this.requestRule(apdu, device)) {
        runAfter(delayMs, () => this.sendReplies(device, apdu, bbmd, clientPort));
      }
    }
  }

  private isBbmd(destination: Endpoint): boolean {
    return this.bbmd !== null && formatEndpoint(this.bbmd) === formatEndpoint(destination);
  }

  private isRecipient(
    device: FakeDevice,
    frame: Frame & { npdu: Npdu },
    destination: Endpoint,
  ): boolean {
    const { address } = device.options;
    const route = frame.npdu.destination;
    const isGlobal = route?.network === GLOBAL_BROADCAST.network;
    if (frame.type === 'unicast') {
      return (
        formatAddress(address) ===
        formatAddress({ ...destination, route: isGlobal ? address.route : route })
      );
    }
    const isReached =
      frame.type === 'distributeBroadcast'
        ? this.isBbmd(destination)
        : destination.host === FAKE_BROADCAST_HOST &&
          destination.port === address.port &&
          address.host.startsWith(SUBNET_PREFIX);
    return isReached && (isGlobal || address.route === null);
  }

  private sendReplies(
    device: FakeDevice,
    request: Apdu,
    bbmd: Endpoint | null,
    clientPort: number,
  ): void {
    const { route, ...origin } = device.options.address;
    for (const reply of device.isOnline ? device.answer(request) : []) {
      const npdu = {
        destination: null,
        source: route,
        isExpectingReply: false,
        apdu: encodeApdu(reply),
      };
      // I-Am is a broadcast, so it reaches only a client that is bound to the device's port.
      const isBroadcast = reply.type === 'unconfirmedRequest';
      const datagram = encodeFrame(
        bbmd
          ? { type: 'forwarded', origin, npdu }
          : { type: isBroadcast ? 'broadcast' : 'unicast', npdu },
      );
      const port = isBroadcast && !bbmd ? origin.port : clientPort;
      for (const delayMs of this.replyRule(reply, device)) {
        runAfter(delayMs, () => this.deliverDatagram(datagram, bbmd ?? origin, port));
      }
    }
  }
}

/** With no delay it uses no timer, which a hidden browser tab would throttle. */
function runAfter(delayMs: number, action: () => void): void {
  if (delayMs > 0) {
    setTimeout(action, delayMs);
  } else {
    void Promise.resolve().then(action);
  }
}
