export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
};

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, sheet: 28, xxl: 32, drawer: 40, pill: 999 };

export const sizes = {
  touch: 44,
  button: 56,
  input: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  outline: 1.5,
  drawer: 300,
  /** A phone layout grows no wider than this on a desktop. */
  column: 560,
  /** From this window width on, lists sit beside their detail. */
  wide: 1024,
};

export const shadows = {
  sm: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.04)' },
  md: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.06), 0 0 1px rgba(0, 0, 0, 0.08)' },
  lg: { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.08), 0 1px 4px rgba(0, 0, 0, 0.08)' },
};
