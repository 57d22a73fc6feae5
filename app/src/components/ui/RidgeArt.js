import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants';

const FAR =
  'M0 150 60 104l34 22 62-62 40 44 30-18 64 56 58-44 36 18 58-74 30 30 22-14L548 20l44 52 26-12 58 66 50-36 44 26 62-70 48 54 30-16 56 52 70-60 52 40 46-28 66 56V320H0z';
const SNOW =
  'M156 64l22 24-15-5-8 13-9-14-17 9zM442 46l22 22-13-2-8 14-8-12-16 7zM548 20l30 35-17-7-10 20-10-21-22 7-4-8zM832 46l26 29-16-6-9 16-9-17-18 7zM1036 76l22 17-14-1-9 11-7-11-17 5z';
const MIDDLE =
  'M0 196l84-42 70 36 78-50 92 62 76-34 62 24 70-52 58 40 62-30 92 58 88-52 74 38 88-46 92 54 114-40V320H0z';
const NEAR = 'M0 250l130-34 120 30 150-24 110 26 130-40 140 44 130-30 150 30 140-24v92H0z';

/** Three ridges, one behind the other, along the foot of a blue ground. */
export function RidgeArt({ height }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox="0 0 1200 320"
      preserveAspectRatio="xMidYMin slice"
      style={styles.art}
    >
      <Path d={FAR} fill={colors.brandLight} opacity={0.35} />
      <Path d={SNOW} fill={colors.ground} opacity={0.75} />
      <Path d={MIDDLE} fill={colors.brandDark} />
      <Path d={NEAR} fill={colors.brandDeep} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
