export { colors, gradients, tones } from './colors';
export { radius, shadows, sizes, spacing } from './layout';
export { type } from './typography';
