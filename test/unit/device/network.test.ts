import Constants from 'expo-constants';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import WifiManager from 'react-native-wifi-reborn';

import { network } from '@/device/network';

jest.mock('../../../modules/ar-tracking', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('react-native-wifi-reborn', () => ({ getCurrentWifiSSID: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.wifiInfoEntitlement = true;
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  WifiManager.getCurrentWifiSSID.mockResolvedValue('Studio 5G');
});

test.each([
  ['Wi-Fi', 'WIFI', '192.168.1.57', { wifiConnected: true, ipAddress: '192.168.1.57' }],
  ['Wi-Fi without internet access', 'CELLULAR', '10.0.0.8', { wifiConnected: true, ipAddress: '10.0.0.8' }],
  ['Wi-Fi with a USB cable', 'WIFI', '169.254.7.9', { wifiConnected: true, ipAddress: null }],
  ['cellular', 'CELLULAR', '0.0.0.0', { wifiConnected: false, ipAddress: null }],
  ['only a USB cable', 'NONE', '169.254.7.9', { wifiConnected: false, ipAddress: null }],
])('reports the status on %s', async (_title, type, address, expectedStatus) => {
  getNetworkStateAsync.mockResolvedValue({ type });
  getIpAddressAsync.mockResolvedValue(address);

  expect(await network.getStatus()).toEqual(expectedStatus);
});

test('reports Wi-Fi without an address when the address lookup fails', async () => {
  getNetworkStateAsync.mockResolvedValue({ type: 'WIFI' });
  getIpAddressAsync.mockRejectedValue(new Error('getifaddrs failed'));

  expect(await network.getStatus()).toEqual({ wifiConnected: true, ipAddress: null });
});

test('adds the current address to a status change', async () => {
  getIpAddressAsync.mockResolvedValue('10.0.0.8');
  const nextStatus = new Promise((resolve) => network.addStatusListener(resolve));

  addNetworkStateListener.mock.lastCall[0]({ type: 'WIFI' });

  expect(await nextStatus).toEqual({ wifiConnected: true, ipAddress: '10.0.0.8' });
});

test('returns the network name when location access is granted', async () => {
  expect(await network.getNetworkName()).toBe('Studio 5G');
});

test('returns no network name when location access is denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await network.getNetworkName()).toBeNull();
});

test('returns no network name when iOS withholds it', async () => {
  WifiManager.getCurrentWifiSSID.mockRejectedValue(new Error('Cannot detect SSID'));

  expect(await network.getNetworkName()).toBeNull();
});

test('does not ask for location access in a build without the Wi-Fi information entitlement', async () => {
  Constants.expoConfig.extra.wifiInfoEntitlement = false;

  await network.getNetworkName();

  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
