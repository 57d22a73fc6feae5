import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { Row, Text } from '../common';

export function StatusPill({ label, icon: Icon, children, style }) {
  return (
    <Row gap="sm" role="status" style={[styles.pill, style]}>
      {Icon && <Icon size={sizes.iconSmall} color={colors.onBrand} />}
      <Text variant="buttonSmall" color="onBrand" numberOfLines={2}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.ink,
    ...shadows.lg,
  },
});
