import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants';

/** Two peaks, with a road winding down from the higher one. */
export function Logo({ size = 88 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Circle cx={32} cy={32} r={32} fill={colors.ground} />
      <Path d="M32 33 41 21l13 22H32z" fill={colors.brandLight} />
      <Path d="M10 43 27 14l17 29z" fill={colors.brand} />
      <Path
        d="M27.5 25c-7 3.5 6.5 6 3 10s-7 3.5-7.5 9"
        fill="none"
        stroke={colors.ground}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
