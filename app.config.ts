import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APP_NAME = 'HDR Luminance';
const APP_ID = 'com.hdrluminance.mapping';
const ICLOUD_CONTAINER_ID = `iCloud.${APP_ID}`;
const BACKGROUND_COLOR = '#0B0B0D';
const ACCENT_COLOR = '#FFB547';

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'hdr-luminance-mapping',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER_ID],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER_ID],
    },
    infoPlist: {
      NSCameraUsageDescription: 'The camera takes the exposure series from which luminance is measured.',
      NSMotionUsageDescription: 'Motion keeps images upright and shows when the phone is not steady.',
      NSUbiquitousContainers: {
        [ICLOUD_CONTAINER_ID]: {
          NSUbiquitousContainerIsDocumentScopePublic: true,
          NSUbiquitousContainerName: APP_NAME,
          NSUbiquitousContainerSupportedFolderLevels: 'Any',
        },
      },
    },
  },
  android: {
    package: APP_ID,
    // Photographs of interiors leave the phone only when the user shares them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without an exact alarm, a time-lapse reminder can arrive after the start.
    permissions: ['android.permission.CAMERA', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 144, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

/** Reminders are local, so the push entitlement that expo-notifications adds is not needed. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** The engine is built and tested for 64-bit processors only. */
const with64BitArchitectures: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (modConfig) => {
    for (const item of modConfig.modResults) {
      if (item.type === 'property' && item.key === 'reactNativeArchitectures') {
        item.value = 'arm64-v8a,x86_64';
      }
    }
    return modConfig;
  });

export default withoutPushEntitlement(with64BitArchitectures(config));
