import { Text as NativeText } from 'react-native';
import { colors, type } from '../../constants';

/** Past this, the system's largest sizes would leave room for one word a line. */
export const MAX_TEXT_SCALE = 1.6;

export function Text({ variant = 'body', color = 'text', center, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        type[variant],
        { color: colors[color], flexShrink: 1 },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
