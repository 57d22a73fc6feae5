import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, radius, shadows, spacing } from '../../constants';
import { mapColors, mapSizes } from '../../constants/map';
import { Text } from '../common';

const { pinHead, pinStem, pinLabel, userHalo } = mapSizes;

/** It stands on its point: the middle of its bottom edge. */
export function Pin({ kind, label }) {
  const isDrop = kind === 'drop';
  return (
    <View style={styles.pin}>
      {label ? (
        <View style={styles.label}>
          <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      ) : null}
      <View style={[styles.head, isDrop && styles.dropHead]}>
        <View style={[styles.eye, isDrop && styles.dropEye]} />
      </View>
      <View style={styles.stem} />
    </View>
  );
}

export const UserDot = () => (
  <View style={styles.halo}>
    <View style={styles.dot} />
  </View>
);

const BODY =
  'M24 4.5c-4.6 0-8.2 1.3-8.9 5.6-.5 3-.5 6-.5 9v16c0 2 .1 3.7.7 5.2.9 2.3 4 3.2 8.7 3.2s7.8-.9 8.7-3.2c.6-1.5.7-3.2.7-5.2v-16c0-3 0-6-.5-9-.7-4.3-4.3-5.6-8.9-5.6z';
const MIRRORS = 'M15 17.2l-3.2 1.2v1.5H15zM33 17.2l3.2 1.2v1.5H33z';
const GLASS =
  'M16.8 15.8c4.5-2.3 9.9-2.3 14.4 0l-1.5 5.4c-3.7-1-7.7-1-11.4 0zM18.4 34c3.6.8 7.6.8 11.2 0l.9 4c-4.1 1.5-8.9 1.5-13 0z';

/** Seen from above, heading north. */
export const Car = () => (
  <Svg width={mapSizes.car} height={mapSizes.car} viewBox="0 0 48 48">
    <Path d={BODY} fill="none" stroke={mapColors.carShadow} strokeWidth={6} />
    <Path d={BODY} fill="none" stroke={colors.ground} strokeWidth={3.4} />
    <Path d={BODY + MIRRORS} fill={mapColors.car} />
    <Rect x={18.5} y={21.8} width={11} height={11.4} rx={2} fill={mapColors.carRoof} />
    <Path d={GLASS} fill={mapColors.carGlass} />
    <Path
      d="M17 8.8l2.6-1.9M31 8.8l-2.6-1.9"
      stroke={mapColors.headlight}
      strokeWidth={1.6}
      strokeLinecap="round"
    />
    <Path
      d="M17 40.6l2.6 1M31 40.6l-2.6 1"
      stroke={colors.danger}
      strokeWidth={1.4}
      strokeLinecap="round"
    />
  </Svg>
);

const centred = { alignItems: 'center', justifyContent: 'center' };
const disc = (size) => ({ width: size, height: size, borderRadius: radius.pill });
const ringed = { borderWidth: 2.5, borderColor: colors.ground, ...shadows.lg };

const styles = StyleSheet.create({
  pin: { width: pinLabel, alignItems: 'center' },
  label: {
    maxWidth: pinLabel,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
    ...shadows.lg,
  },
  head: { ...disc(pinHead), ...centred, ...ringed, backgroundColor: colors.brand },
  dropHead: { backgroundColor: colors.danger },
  eye: { ...disc(7), backgroundColor: colors.ground },
  dropEye: { borderRadius: 1 },
  stem: {
    width: 3,
    height: pinStem,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.ink,
  },
  halo: { ...disc(userHalo), ...centred, backgroundColor: mapColors.halo },
  dot: { ...disc(18), ...ringed, backgroundColor: colors.brand },
});
