import { Linking } from 'react-native';

/** In a new tab: expo-linking would leave the page, and so stop a driver's position. */
export const openLink = (url) => Linking.openURL(url);
