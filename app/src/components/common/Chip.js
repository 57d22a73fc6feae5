import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A shortcut, or one choice among several when `selected` is given. */
export function Chip({ label, icon: Icon, selected, style, ...props }) {
  const choice = selected === undefined ? {} : { role: 'radio', 'aria-checked': selected };
  return (
    <Touchable style={[styles.chip, selected && styles.selected, style]} {...choice} {...props}>
      {Icon && <Icon size={sizes.iconSmall} color={colors.brand} />}
      <Text variant="buttonSmall" color={selected ? 'brandDark' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipRow({ wrap, children, style }) {
  if (wrap) {
    return (
      <Row wrap gap="sm" style={style}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  // The row runs under the page's margins, so that a cut chip shows there is more.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
