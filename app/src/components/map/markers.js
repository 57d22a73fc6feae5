import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radius, shadows, spacing } from '../../constants';
import { mapColors, mapSizes } from '../../constants/map';
import { Text } from '../common';
import { CAR_ART } from './carArt';

const { pinHead, pinStem, pinLabel, userHalo } = mapSizes;

/** It stands on its point: the middle of its bottom edge. */
export function Pin({ kind, label, number }) {
  return (
    <View style={styles.pin}>
      {label ? (
        <View style={styles.label}>
          <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      ) : null}
      <View style={[styles.head, styles[kind]]}>
        {kind === 'stop' ? (
          <Text variant="captionStrong" color="onBrand" maxFontSizeMultiplier={1}>
            {number}
          </Text>
        ) : (
          <View style={[styles.eye, kind === 'drop' && styles.dropEye]} />
        )}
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

export const Car = () => (
  <Svg width={mapSizes.car} height={mapSizes.car} viewBox="0 0 48 48">
    {CAR_ART.map((path, index) => (
      <Path key={index} {...path} />
    ))}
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
  stop: { backgroundColor: colors.ink },
  drop: { backgroundColor: colors.danger },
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
