import { colors } from './colors';

export const deskSizes = {
  panel: 420,
  tableRow: 44,
  axis: 28,
  /** A mouse takes smaller targets than a thumb. `hour` is the least width of an hour. */
  timeline: {
    wide: { row: 32, block: 24, names: 196, hour: 52 },
    narrow: { row: 52, block: 44, names: 104, hour: 84 },
  },
};

/** How a trip is drawn on the timeline. */
export const legLooks = {
  unplanned: { ground: colors.dangerTint, border: colors.danger, text: 'dangerText' },
  planned: { ground: colors.ground, border: colors.brandLight, text: 'brandDark' },
  proposed: { ground: '#C9DEFB', border: colors.brandLight, text: 'brandDeep' },
  confirmed: { ground: colors.brand, border: colors.brand, text: 'onBrand' },
  under_way: { ground: colors.successText, border: colors.successText, text: 'onBrand' },
  done: { ground: colors.hairline, border: colors.border, text: 'textMuted' },
  late: { ground: colors.dangerText, border: colors.dangerText, text: 'onBrand' },
};

export const linkColors = { empty: '#98A2B3', tight: colors.warning, late: colors.danger };

export const timelineColors = {
  shift: 'rgba(47, 112, 199, 0.09)',
  chosenTime: 'rgba(245, 158, 11, 0.13)',
  now: colors.dangerText,
};
