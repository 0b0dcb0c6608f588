import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { openSettings } from 'expo-linking';

import type { SystemService } from '@/services/system';

import { version } from '../../package.json';

export const system: SystemService = {
  appVersion: version,
  // Since iOS 16, the name that the owner gave the phone needs a restricted entitlement.
  deviceName: modelName ?? 'iPhone',
  createUuid: randomUUID,
  openAppSettings: () => void openSettings(),
};
