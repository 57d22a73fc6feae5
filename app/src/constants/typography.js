import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Platform } from 'react-native';

export const fontFiles = {
  JakartaMedium: PlusJakartaSans_500Medium,
  JakartaSemiBold: PlusJakartaSans_600SemiBold,
  JakartaBold: PlusJakartaSans_700Bold,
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
  display: face('JakartaBold', 32, 40, -0.6),
  title: face('JakartaBold', 24, 31, -0.4),
  screenTitle: face('JakartaBold', 20, 26, -0.3),
  heading: face('JakartaBold', 18, 24, -0.1),
  button: face('JakartaSemiBold', 18, 24),
  buttonSmall: face('JakartaSemiBold', 14, 20),
  strong: face('JakartaSemiBold', 16, 22),
  body: face('JakartaMedium', 15, 22),
  // Safari zooms into any field whose text is under 16 px.
  input: { fontFamily: 'JakartaMedium', fontSize: scalable(16) },
  small: face('JakartaMedium', 13, 19),
  smallStrong: face('JakartaSemiBold', 13, 19),
  caption: face('JakartaMedium', 12, 16),
  captionStrong: face('JakartaSemiBold', 12, 16),
  label: { ...face('JakartaSemiBold', 11, 16, 0.8), textTransform: 'uppercase' },
};
