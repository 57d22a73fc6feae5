import { memo } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { HOUR, SECOND } from '#rules/time.js';
import { colors, radius, spacing } from '../../constants';
import { deskSizes, timelineColors } from '../../constants/desk';
import { useNow } from '../../hooks/common/useNow';
import { formatClock } from '../../utils/format';
import { Text } from '../common';

const NOW_EVERY = 15 * SECOND;
const NOW_WIDTH = 46;

const hoursOf = ({ from, to }) =>
  Array.from({ length: (to - from) / HOUR }, (_, index) => from + index * HOUR);

function useNowWithin({ from, to }) {
  const now = useNow(NOW_EVERY);
  return now >= from && now <= to ? now : null;
}

/** Stays above the rows, and follows them sideways. A click on an hour scrolls to it, for a plain mouse. */
export function HourAxis({ scale, scrollX, inset, onPress }) {
  const now = useNowWithin(scale);
  return (
    <View aria-hidden style={[styles.axis, { paddingLeft: inset }]}>
      <View style={styles.window}>
        <Animated.View
          style={{
            flex: 1,
            width: scale.width,
            transform: [{ translateX: Animated.multiply(scrollX, -1) }],
          }}
        >
          {hoursOf(scale).map((hour) => (
            <Pressable
              key={hour}
              tabIndex={-1}
              disabled={!onPress}
              onPress={() => onPress(hour)}
              style={[styles.hour, scale.box(hour, hour + HOUR)]}
            >
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {formatClock(hour)}
              </Text>
            </Pressable>
          ))}
          {now && (
            <View style={[styles.nowLabel, { left: scale.x(now) - NOW_WIDTH / 2 }]}>
              <Text variant="captionStrong" color="onBrand" center maxFontSizeMultiplier={1.2}>
                {formatClock(now)}
              </Text>
            </View>
          )}
        </Animated.View>
      </View>
    </View>
  );
}

export const HourLines = memo(function HourLines({ scale }) {
  return hoursOf(scale)
    .slice(1)
    .map((hour) => <View key={hour} style={[styles.line, { left: scale.x(hour) }]} />);
});

export function NowLine({ scale }) {
  const now = useNowWithin(scale);
  return (
    now && (
      <View
        testID="now-line"
        pointerEvents="none"
        style={[styles.line, styles.now, { left: scale.x(now) - 1 }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  axis: {
    height: deskSizes.axis,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.groundQuiet,
  },
  window: { flex: 1, overflow: 'hidden' },
  hour: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.fill },
  now: { width: 2, backgroundColor: timelineColors.now },
  nowLabel: {
    position: 'absolute',
    top: spacing.xs,
    minWidth: NOW_WIDTH,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: timelineColors.now,
  },
});
