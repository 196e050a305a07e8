import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { Udp } from '@/shared/platform/udp';

/** UDP through Node's dgram, bound to `localHost`. It never enables broadcast. */
export function createNodeUdp(localHost = '127.0.0.1'): Udp {
  return {
    requestAccess: async () => true,
    openSettings: async () => undefined,
    async openSocket(port, onDatagram) {
      const socket = createSocket('udp4');
      socket.on('message', (datagram, source) =>
        onDatagram(datagram, { host: source.address, port: source.port }),
      );
      await once(socket.bind(port, localHost), 'listening');
      return {
        send: (datagram, destination) =>
          new Promise((resolve, reject) =>
            socket.send(datagram, destination.port, destination.host, error =>
              error ? reject(error) : resolve(),
            ),
          ),
        close: () => new Promise(resolve => socket.close(resolve)),
      };
    },
  };
}
