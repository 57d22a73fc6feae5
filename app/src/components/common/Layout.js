import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';

export function Row({ gap = 'md', wrap, spread, top, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
      {...props}
    />
  );
}

/** `grow` takes the room that is left in a `Row`. */
export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, grow && styles.grow, style]} {...props} />;
}

export const Divider = () => <View style={styles.divider} />;

/** Keeps a phone layout readable in a desktop window. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.hairline },
});
