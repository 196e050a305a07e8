import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';
import UdpSockets from 'react-native-udp';

import type { DatagramListener, Udp, UdpSocket } from '../udp';

const ANDROID_17_API_LEVEL = 37;
const LOCAL_NETWORK_PERMISSION = 'android.permission.ACCESS_LOCAL_NETWORK' as Permission;
/** Many Android devices filter Wi-Fi broadcasts without a multicast lock, which only a join takes. */
const ALL_HOSTS_GROUP = '224.0.0.1';
const CALLBACK_TIMEOUT_MS = 1000;

/** The library never calls back once the system has closed its socket. */
function waitForCallback(start: (callback: (error?: Error) => void) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('react-native-udp did not call back.')),
      CALLBACK_TIMEOUT_MS,
    );
    start(error => {
      clearTimeout(timer);
      return error ? reject(error) : resolve();
    });
  });
}

async function openSocket(port: number, onDatagram: DatagramListener): Promise<UdpSocket> {
  const socket = UdpSockets.createSocket({ type: 'udp4', reusePort: true });
  // An error event with no listener would throw. Bind and send report theirs by callback.
  socket.on('error', () => undefined);
  socket.on('message', (datagram: Uint8Array, source: { address: string; port: number }) =>
    onDatagram(datagram, { host: source.address, port: source.port }),
  );
  const close = () => waitForCallback(callback => socket.close(callback));
  try {
    await waitForCallback(callback => socket.bind(port, '0.0.0.0', callback));
  } catch (error) {
    await close();
    throw error;
  }
  socket.setBroadcast(true);
  if (Platform.OS === 'android') {
    socket.addMembership(ALL_HOSTS_GROUP);
  }
  return {
    // The library treats `length` as an end index, so the offset must be 0.
    send: (datagram, destination) =>
      waitForCallback(callback =>
        socket.send(datagram, 0, datagram.length, destination.port, destination.host, callback),
      ),
    close,
  };
}

export function createUdp(): Udp {
  // A request pauses and resumes the app, and each resume starts a search that requests again.
  let hasPrompted = false;

  /** iOS has no request: it prompts at the first send, and fails sends while access is off. */
  async function requestAccess(): Promise<boolean> {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL) {
      return true;
    }
    if (hasPrompted) {
      return PermissionsAndroid.check(LOCAL_NETWORK_PERMISSION);
    }
    hasPrompted = true;
    const result = await PermissionsAndroid.request(LOCAL_NETWORK_PERMISSION);
    return result === PermissionsAndroid.RESULTS.GRANTED;
  }

  return { openSocket, requestAccess, openSettings: () => Linking.openSettings() };
}
