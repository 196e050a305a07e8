import { EventEmitter } from 'node:events';

import { PermissionsAndroid, Platform } from 'react-native';
import UdpSockets from 'react-native-udp';

import { createUdp } from '../udp';

jest.mock('react-native-udp', () => ({ createSocket: jest.fn() }));
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const udp = createUdp();
const DEVICE = { host: '192.0.2.11', port: 47808 };
const DATAGRAM = Uint8Array.of(1, 2, 3);

function mockNativeSocket() {
  const createSuccessfulMethod = () => jest.fn((...parameters) => parameters.at(-1)());
  const socket = Object.assign(new EventEmitter(), {
    bind: createSuccessfulMethod(),
    send: createSuccessfulMethod(),
    close: createSuccessfulMethod(),
    setBroadcast: jest.fn(),
    addMembership: jest.fn(),
  });
  jest.mocked(UdpSockets.createSocket).mockReturnValue(socket);
  return socket;
}

function mockAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

it('binds every interface with broadcast enabled', async () => {
  const nativeSocket = mockNativeSocket();

  await udp.openSocket(47808, jest.fn());

  expect(nativeSocket.bind).toHaveBeenCalledWith(47808, '0.0.0.0', expect.any(Function));
  expect(nativeSocket.setBroadcast).toHaveBeenCalledWith(true);
});

it('sends the whole datagram from offset 0', async () => {
  const nativeSocket = mockNativeSocket();

  await (await udp.openSocket(47808, jest.fn())).send(DATAGRAM, DEVICE);

  expect(nativeSocket.send).toHaveBeenCalledWith(
    DATAGRAM,
    0,
    3,
    47808,
    DEVICE.host,
    expect.any(Function),
  );
});

it('passes on datagrams with their source', async () => {
  const nativeSocket = mockNativeSocket();
  const onDatagram = jest.fn();
  await udp.openSocket(47808, onDatagram);

  nativeSocket.emit('message', DATAGRAM, { address: DEVICE.host, port: DEVICE.port });

  expect(onDatagram).toHaveBeenCalledWith(DATAGRAM, DEVICE);
});

it('closes a socket that fails to bind', async () => {
  const nativeSocket = mockNativeSocket();
  nativeSocket.bind.mockImplementation((port, address, callback) => {
    callback(new Error('EADDRINUSE'));
    nativeSocket.emit('error', new Error('EADDRINUSE'));
  });

  await expect(udp.openSocket(47808, jest.fn())).rejects.toThrow('EADDRINUSE');

  expect(nativeSocket.close).toHaveBeenCalled();
});

it('rejects a send that never calls back', async () => {
  mockNativeSocket().send.mockImplementation(() => undefined);
  const sending = (await udp.openSocket(47808, jest.fn())).send(DATAGRAM, DEVICE);

  jest.advanceTimersByTime(1000);

  await expect(sending).rejects.toThrow('did not call back');
});

it('takes the multicast lock on Android', async () => {
  mockAndroid(36);
  const nativeSocket = mockNativeSocket();

  await udp.openSocket(47808, jest.fn());

  expect(nativeSocket.addMembership).toHaveBeenCalled();
});

it.each([
  [36, true],
  [37, false],
])('when Android API %d denies local network access, returns %s', async (apiLevel, expected) => {
  mockAndroid(apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  expect(await createUdp().requestAccess()).toBe(expected);
});

it('checks local network access without another prompt after a denial', async () => {
  mockAndroid(37);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  const { requestAccess } = createUdp();

  const results = [await requestAccess(), await requestAccess()];

  expect(results).toEqual([false, true]);
  expect(request).toHaveBeenCalledTimes(1);
});
