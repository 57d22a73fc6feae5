import { colors } from '../../constants/colors';
import { mapColors } from '../../constants/map';

const BODY =
  'M24 4.5c-4.6 0-8.2 1.3-8.9 5.6-.5 3-.5 6-.5 9v16c0 2 .1 3.7.7 5.2.9 2.3 4 3.2 8.7 3.2s7.8-.9 8.7-3.2c.6-1.5.7-3.2.7-5.2v-16c0-3 0-6-.5-9-.7-4.3-4.3-5.6-8.9-5.6z';
const MIRRORS = 'M15 17.2l-3.2 1.2v1.5H15zM33 17.2l3.2 1.2v1.5H33z';
const GLASS =
  'M16.8 15.8c4.5-2.3 9.9-2.3 14.4 0l-1.5 5.4c-3.7-1-7.7-1-11.4 0zM18.4 34c3.6.8 7.6.8 11.2 0l.9 4c-4.1 1.5-8.9 1.5-13 0z';
const ROOF = 'M20.5 21.8h7a2 2 0 0 1 2 2v7.4a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2v-7.4a2 2 0 0 1 2-2z';

const stroked = (d, stroke, strokeWidth) => ({
  d,
  stroke,
  strokeWidth,
  fill: 'none',
  strokeLinecap: 'round',
});

/** The paths of a car seen from above, heading north, in a box of 48. */
export const CAR_ART = [
  stroked(BODY, mapColors.carShadow, 6),
  stroked(BODY, colors.ground, 3.4),
  { d: BODY + MIRRORS, fill: mapColors.car },
  { d: ROOF, fill: mapColors.carRoof },
  { d: GLASS, fill: mapColors.carGlass },
  stroked('M17 8.8l2.6-1.9M31 8.8l-2.6-1.9', mapColors.headlight, 1.6),
  stroked('M17 40.6l2.6 1M31 40.6l-2.6 1', colors.danger, 1.4),
];
