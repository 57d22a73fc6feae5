import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { Text } from '../common';

/** Drawn like a French plate, so that it is quick to match with the car at the kerb. */
export function PlateBadge({ plate }) {
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <Text variant="buttonSmall" style={styles.number}>
        {plate}
      </Text>
      <View style={styles.band} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.sm - 2,
    borderWidth: sizes.outline,
    borderColor: colors.ink,
    backgroundColor: colors.ground,
  },
  band: { width: 7, backgroundColor: colors.brand },
  number: { paddingHorizontal: spacing.sm, paddingVertical: 3, letterSpacing: 0.6 },
});
