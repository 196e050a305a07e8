import type { Endpoint, Udp, UdpSocket } from '@/shared/platform/udp';

import type { DeviceAddress } from '../domain/addresses';
import { type Apdu, decodeApdu, encodeApdu } from '../domain/codec/apdus';
import { BacnetError } from '../domain/codec/BacnetError';
import { tryDecode } from '../domain/codec/bytes';
import { decodeFrame, encodeFrame, type Frame } from '../domain/codec/frames';

export interface TransportListener {
  onApdu(apdu: Apdu, source: DeviceAddress): void;
  onBvlcResult(code: number, source: Endpoint): void;
}

/** Owns the socket, which opens on first use, and drops datagrams that do not decode. */
export class Transport {
  private socket: Promise<UdpSocket> | null = null;
  private lastClose: Promise<void> = Promise.resolve();

  constructor(
    private readonly udp: Udp,
    private readonly port: number,
    private readonly listener: TransportListener,
  ) {}

  async sendFrame(frame: Frame, { host, port }: Endpoint): Promise<void> {
    const datagram = encodeFrame(frame);
    const opening = (this.socket ??= this.openSocket());
    let failureKind: 'bindFailed' | 'sendFailed' = 'bindFailed';
    try {
      const socket = await opening;
      failureKind = 'sendFailed';
      await socket.send(datagram, { host, port });
    } catch {
      // A native socket can be unusable after an error without saying so.
      if (this.socket === opening) {
        await this.closeSocket();
      }
      throw new BacnetError({ kind: failureKind });
    }
  }

  sendApdu(apdu: Apdu, address: DeviceAddress): Promise<void> {
    const npdu = {
      destination: address.route,
      source: null,
      isExpectingReply: apdu.type === 'confirmedRequest',
      apdu: encodeApdu(apdu),
    };
    return this.sendFrame({ type: 'unicast', npdu }, address);
  }

  closeSocket(): Promise<void> {
    if (this.socket) {
      // A socket that failed to open or close has nothing left to free.
      this.lastClose = this.socket.then(socket => socket.close()).catch(() => undefined);
      this.socket = null;
    }
    return this.lastClose;
  }

  private async openSocket(): Promise<UdpSocket> {
    await this.lastClose;
    return this.udp.openSocket(this.port, (datagram, source) => this.receive(datagram, source));
  }

  private receive(datagram: Uint8Array, sender: Endpoint): void {
    const frame = tryDecode(() => decodeFrame(datagram));
    if (frame?.type === 'result') {
      this.listener.onBvlcResult(frame.code, sender);
    } else if (frame && 'npdu' in frame) {
      const apdu = tryDecode(() => decodeApdu(frame.npdu.apdu));
      const origin = frame.type === 'forwarded' ? frame.origin : sender;
      if (apdu) {
        this.listener.onApdu(apdu, { ...origin, route: frame.npdu.source });
      }
    }
  }
}
