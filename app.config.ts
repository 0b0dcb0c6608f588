import type { ExpoConfig } from 'expo/config';

import type { ArTrackingOptions } from './modules/ar-tracking/plugin/withArTracking';
import { version } from './package.json';

const CANVAS_COLOR = '#0A0A0A';

// docs/iphone.md describes the environment variables.
const arTrackingOptions: ArTrackingOptions = {
  multicastEntitlement: process.env.IOS_MULTICAST_ENTITLEMENT === '1',
  wifiInfoEntitlement: process.env.IOS_WIFI_INFO_ENTITLEMENT !== '0',
};

const config: ExpoConfig = {
  name: 'Phone Motion Tracker',
  slug: 'phone-motion-tracker',
  scheme: 'phonemotiontracker',
  version,
  platforms: ['ios'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS_COLOR,
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_IDENTIFIER ?? 'app.phonemotiontracker',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The Home Screen truncates the full name.
      CFBundleDisplayName: 'Motion Tracker',
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  plugins: [
    ['./modules/ar-tracking/plugin/withArTracking.ts', arTrackingOptions],
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: CANVAS_COLOR }],
  ],
};

export default config;
