import Constants from 'expo-constants';
import { requestForegroundPermissionsAsync } from 'expo-location';
import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import ipaddr from 'ipaddr.js';
import WifiManager from 'react-native-wifi-reborn';

import type { NetworkService, NetworkStatus } from '@/services/network';

import { DevicePrivacy } from '../../modules/ar-tracking';

/** expo-network returns 0.0.0.0 without Wi-Fi, and can return the link-local address of a USB connection. */
const UNUSABLE_ADDRESS_RANGES = ['unspecified', 'linkLocal'];

async function readNetworkStatus({ type }: NetworkState): Promise<NetworkStatus> {
  const address = await getIpAddressAsync().catch(() => '0.0.0.0');
  const ipAddress = UNUSABLE_ADDRESS_RANGES.includes(ipaddr.parse(address).range()) ? null : address;
  // `type` describes the route to the internet, so it is cellular or none on a Wi-Fi network without internet access.
  return { wifiConnected: type === NetworkStateType.WIFI || ipAddress !== null, ipAddress };
}

export const network: NetworkService = {
  async getStatus() {
    return readNetworkStatus(await getNetworkStateAsync());
  },

  addStatusListener(listener) {
    const subscription = addNetworkStateListener((state) => void readNetworkStatus(state).then(listener));
    return () => subscription.remove();
  },

  async getNetworkName() {
    if (!Constants.expoConfig?.extra?.wifiInfoEntitlement) return null;
    const { granted } = await requestForegroundPermissionsAsync();
    // The library rejects when iOS withholds the name, for example when Precise Location is off.
    return granted ? WifiManager.getCurrentWifiSSID().catch(() => null) : null;
  },

  getLocalNetworkPermission({ host, port }) {
    return DevicePrivacy.getLocalNetworkPermission(host, port);
  },
};
