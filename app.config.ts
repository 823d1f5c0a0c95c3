import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { palettes } from './theme.config';

const identifier = 'fi.luuri.app';

const permissionTexts = {
  en: {
    NSContactsUsageDescription: 'Luuri names callers from your contacts. They stay on this phone unless you share one.',
    NSMicrophoneUsageDescription: 'Luuri uses the microphone to record voice messages for your callers.',
  },
  fi: {
    NSContactsUsageDescription:
      'Luuri tunnistaa soittajat yhteystiedoistasi. Tiedot pysyvät tässä puhelimessa, ellet itse jaa niitä.',
    NSMicrophoneUsageDescription: 'Luuri käyttää mikrofonia, kun äänität tiedotteita soittajille.',
  },
  sv: {
    NSContactsUsageDescription:
      'Luuri visar vem som ringer med hjälp av dina kontakter. De stannar i telefonen om du inte delar dem.',
    NSMicrophoneUsageDescription: 'Luuri använder mikrofonen när du spelar in talmeddelanden.',
  },
};

/** Libraries ask for these, and Luuri uses none of them. */
const unusedOnAndroid = [
  // Expo's template and plugins.
  'android.permission.WRITE_CONTACTS',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // The rest come with expo-notifications, and show only in a built app: the install referrer and launchers' badges.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Luuri',
  slug: 'luuri',
  scheme: 'luuri',
  description: 'The switchboard in your pocket',
  version,
  icon: './assets/images/icon.png',
  // A phone is lifted to the ear and back throughout a call. An iPad turns all the same.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets the push for a ringing call through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // HTTPS only, but for a developer's server on the same network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
    blockedPermissions: unusedOnAndroid,
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: palettes.light.primary },
  // Pushes need the publisher's own Expo project and, on Android, its Firebase file. The app works without them.
  extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-asset',
    'expo-font',
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-contacts', { contactsPermission: permissionTexts.en.NSContactsUsageDescription }],
    [
      'expo-audio',
      { microphonePermission: permissionTexts.en.NSMicrophoneUsageDescription, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: palettes.light.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 112,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
  ],
};

export default config;
