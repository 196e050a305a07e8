import type { BacnetClient } from '@/features/bacnet/domain/BacnetClient';
import { decodeApdu } from '@/features/bacnet/domain/codec/apdus';
import { decodeFrame } from '@/features/bacnet/domain/codec/frames';
import { UdpBacnetClient } from '@/features/bacnet/infrastructure/UdpBacnetClient';
import type { Endpoint, Udp } from '@/shared/platform/udp';

import { createNodeUdp } from './nodeUdp';

const ANY_PORT = 0;

function observeSends(udp: Udp, onSend: (datagram: Uint8Array) => void): Udp {
  return {
    ...udp,
    async openSocket(port, onDatagram) {
      const socket = await udp.openSocket(port, onDatagram);
      return {
        close: () => socket.close(),
        send(datagram, destination) {
          onSend(datagram);
          return socket.send(datagram, destination);
        },
      };
    },
  };
}

function isConfirmedRequest(datagram: Uint8Array): boolean {
  const frame = decodeFrame(datagram);
  return 'npdu' in frame && decodeApdu(frame.npdu.apdu).type === 'confirmedRequest';
}

export async function findOnlyDevice(client: BacnetClient, endpoint: Endpoint, instance: number) {
  const devices = await client.findDevice(instance, {
    broadcast: null,
    bbmd: null,
    endpoints: [endpoint],
  });
  const [device] = devices;
  if (!device || devices.length > 1) {
    throw new Error(
      `Expected one device ${instance} at ${endpoint.host}:${endpoint.port}, found ${devices.length}.`,
    );
  }
  return device;
}

/** Reads a device by unicast. `requestCount` counts confirmed requests, with their retries. */
export async function readDevicePoints(endpoint: Endpoint, instance: number) {
  let requestCount = 0;
  const localHost = endpoint.host.startsWith('127.') ? '127.0.0.1' : '0.0.0.0';
  const udp = observeSends(createNodeUdp(localHost), datagram => {
    requestCount += Number(isConfirmedRequest(datagram));
  });
  const client = new UdpBacnetClient(udp, ANY_PORT);
  try {
    const device = await findOnlyDevice(client, endpoint, instance);
    const startTime = performance.now();
    const objects = await client.readObjectList(device);
    return { objects, requestCount, readDurationMs: performance.now() - startTime };
  } finally {
    await client.closeSocket();
  }
}
