const BRAND_BLUE = '#2F70C7';
const APP_ID = 'fr.mountainride.app';

module.exports = {
  name: 'Mountain Ride',
  slug: 'mountain-ride',
  scheme: 'mountainride',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single', themeColor: BRAND_BLUE },
  plugins: [
    '@rnmapbox/maps',
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { color: BRAND_BLUE }],
  ],
};
