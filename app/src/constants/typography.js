import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { FontDisplay } from 'expo-font';
import { Platform } from 'react-native';

/** A browser draws text in its own typeface until ours has arrived. */
const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
const file = (uri) => ({ uri, display: FontDisplay.SWAP });

const MEDIUM = family('PlusJakartaSans_500Medium');
const SEMIBOLD = family('PlusJakartaSans_600SemiBold');
const BOLD = family('PlusJakartaSans_700Bold');

/** The base map's labels ask for these by the same names. */
export const fontFiles = {
  PlusJakartaSans_500Medium: file(PlusJakartaSans_500Medium),
  PlusJakartaSans_600SemiBold: file(PlusJakartaSans_600SemiBold),
  PlusJakartaSans_700Bold: file(PlusJakartaSans_700Bold),
};

// Phones scale text by themselves. A browser applies its text-size setting only to relative units.
const scalable = (size) => (Platform.OS === 'web' ? `${size / 16}rem` : size);

const face = (fontFamily, size, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
  letterSpacing,
});

export const type = {
  display: face(BOLD, 32, 40, -0.6),
  title: face(BOLD, 24, 31, -0.4),
  screenTitle: face(BOLD, 20, 26, -0.3),
  heading: face(BOLD, 18, 24, -0.1),
  button: face(SEMIBOLD, 18, 24),
  buttonSmall: face(SEMIBOLD, 14, 20),
  strong: face(SEMIBOLD, 16, 22),
  body: face(MEDIUM, 15, 22),
  // Safari zooms into any field whose text is under 16 px.
  input: { fontFamily: MEDIUM, fontSize: scalable(16) },
  small: face(MEDIUM, 13, 19),
  smallStrong: face(SEMIBOLD, 13, 19),
  caption: face(MEDIUM, 12, 16),
  captionStrong: face(SEMIBOLD, 12, 16),
  label: { ...face(SEMIBOLD, 11, 16, 0.8), textTransform: 'uppercase' },
};
