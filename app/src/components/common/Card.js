import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { Touchable } from './Touchable';

export function Card({ selected, style, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return <Frame style={[styles.card, selected && styles.selected, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: sizes.outline,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
    ...shadows.sm,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
});
