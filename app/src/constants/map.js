import { colors } from './colors';

export const mapColors = {
  ground: '#F2F5F2',
  outside: 'rgba(120, 132, 150, 0.18)',
  route: colors.success,
  routeCasing: colors.successText,
  halo: 'rgba(47, 112, 199, 0.18)',
  credit: 'rgba(255, 255, 255, 0.75)',
  car: '#16222E',
  carRoof: '#2B3B4B',
  carGlass: '#A9CBF7',
  carShadow: 'rgba(13, 27, 30, 0.16)',
  headlight: '#FFF4CC',
};

export const mapSizes = {
  route: 4,
  routeCasing: 7,
  car: 48,
  pinHead: 24,
  pinStem: 12,
  pinLabel: 148,
  userHalo: 44,
};

export const zooms = { least: 5, street: 15.5, most: 18 };

export const STALE_OPACITY = 0.45;

/** The corners of the seven departments, shown while there is nothing else to show. */
export const WHOLE_REGION = [
  { lat: 43.48, lng: 4.65 },
  { lat: 46.41, lng: 7.72 },
];

export const CAMERA_MS = 800;
/** Thirty frames a second look smooth at a car's pace on a map, for half the work. */
export const GLIDE_FRAME_MS = 33;

export const mapText = { credit: { fontSize: 10, lineHeight: 14 } };
