const { withInfoPlist } = require('expo/config-plugins');
const { ios: texts } = require('./locales/en.json');
const { version } = require('./package.json');

const BRAND_BLUE = '#2F70C7';
const LOCALES = { en: './locales/en.json', fr: './locales/fr.json' };
const GLYPH = './assets/glyph.png';
const APP_ID = process.env.APP_ID ?? 'fr.mountainride.app';

/** expo-task-manager asks for background fetch, which no task of ours uses. */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = {
  name: 'Mountain Ride',
  slug: 'mountain-ride',
  scheme: 'mountainride',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: APP_ID,
    appStoreUrl: process.env.APP_STORE_URL ?? 'https://apps.apple.com/',
    infoPlist: texts,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would carry unsent taps and riders' details to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BRAND_BLUE,
    },
    // expo-task-manager's jobs outlive a restart, and Android refuses them without the first.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'].map(
      (name) => `android.permission.${name}`,
    ),
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', themeColor: BRAND_BLUE },
  plugins: [
    // Mods run from the last plugin to the first, so this one sees what the others have added.
    withoutBackgroundFetch,
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    'expo-font',
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: GLYPH,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-notifications', { icon: GLYPH, color: BRAND_BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_BLUE },
    ],
  ],
};
