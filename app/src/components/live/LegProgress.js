import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { colors, radius, shadows, sizes } from '../../constants';
import { CAMERA_MS } from '../../constants/map';

const KNOB = 26;

/** How much of the leg is behind the car, which rides on the bar. */
export function LegProgress({ progress, leg, stale }) {
  const { t } = useTranslation();
  const share = useDerivedValue(() => withTiming(progress, { duration: CAMERA_MS }), [progress]);
  const driven = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }), [share]);
  const ink = { backgroundColor: stale ? colors.textFaint : colors.brand };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t(`live.progress.${leg}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.frame}
    >
      <View style={styles.track}>
        <View style={[styles.goal, leg === 'drop' && styles.drop]} />
        <Animated.View style={[styles.driven, ink, driven]}>
          <View style={[styles.knob, ink]}>
            <CarFront size={sizes.iconSmall} color={colors.onBrand} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

const round = (size) => ({ width: size, height: size, borderRadius: radius.pill });

const styles = StyleSheet.create({
  frame: { height: KNOB, justifyContent: 'center', paddingHorizontal: KNOB / 2 },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  driven: { height: 6, justifyContent: 'center', borderRadius: radius.pill },
  knob: {
    ...round(KNOB),
    ...shadows.md,
    position: 'absolute',
    right: -KNOB / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  goal: {
    ...round(14),
    position: 'absolute',
    right: -7,
    borderWidth: 4,
    borderColor: colors.brand,
    backgroundColor: colors.ground,
  },
  drop: { borderColor: colors.danger },
});
