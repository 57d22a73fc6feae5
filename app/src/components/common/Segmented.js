import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../constants';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented({ options, value, onChange, label, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="buttonSmall" color={selected ? 'brand' : 'textMuted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.xl,
  },
  selected: { backgroundColor: colors.ground, ...shadows.md },
});
