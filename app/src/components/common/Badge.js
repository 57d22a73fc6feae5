import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones } from '../../constants';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon: Icon, numberOfLines, style }) {
  const { ground, text } = tones[tone] ?? tones.neutral;
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.badge, { backgroundColor: ground }]}>
        {Icon && <Icon size={13} color={colors[text]} />}
        <Text variant="captionStrong" color={text} numberOfLines={numberOfLines}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame keeps the badge as wide as its text, in a column as in a row.
  frame: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
});
