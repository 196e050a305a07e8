import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  default: { configure: jest.fn(), addEventListener: jest.fn() },
  NetInfoStateType: { wifi: 'wifi' },
}));

const SITE_DETAILS = { ipAddress: '192.168.1.20', subnet: '255.255.255.0' };

it.each([
  [
    'site Wi-Fi without internet access',
    { type: 'wifi', isConnected: true, isInternetReachable: false, details: SITE_DETAILS },
    { isConnected: true, wifi: { ipAddress: '192.168.1.20', subnetMask: '255.255.255.0' } },
  ],
  [
    'a cellular network',
    { type: 'cellular', isConnected: true },
    { isConnected: true, wifi: null },
  ],
  ['no network', { type: 'none', isConnected: false }, { isConnected: false, wifi: null }],
  ['an unknown state', { type: 'unknown', isConnected: null }, { isConnected: true, wifi: null }],
])('reports %s', (_description, nativeState, expectedState) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](nativeState as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

it("turns off the library's polling of a third party", () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
