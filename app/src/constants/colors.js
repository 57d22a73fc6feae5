export const colors = {
  brand: '#2F70C7',
  brandLight: '#5899FE',
  brandDark: '#235495',
  brandDeep: '#16365F',
  brandTint: '#F3F8FF',
  brandSoft: '#E3EEFD',
  text: '#0D1B1E',
  textMuted: '#5F6673',
  textFaint: '#6B7280',
  onBrand: '#FFFFFF',
  ground: '#FFFFFF',
  groundQuiet: '#F9FAFB',
  fill: '#F1F3F6',
  hairline: '#E5E7EB',
  border: '#CDD2DA',
  ink: '#0D1B1E',
  scrim: 'rgba(13, 27, 30, 0.45)',
  glint: 'rgba(255, 255, 255, 0.22)',
  clear: 'rgba(255, 255, 255, 0)',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#EF4444',
  successText: '#047857',
  warningText: '#92400E',
  dangerText: '#C81E1E',
  successTint: '#E7F8F1',
  warningTint: '#FEF4E2',
  dangerTint: '#FEF0F0',
};

export const gradients = {
  brand: [colors.brand, colors.brandDark],
  sheen: [colors.clear, colors.glint, colors.clear],
};

/** For each meaning, a ground and the name of a colour that reads on it at 4.5:1. */
export const tones = {
  neutral: { ground: colors.fill, text: 'textMuted' },
  brand: { ground: colors.brandSoft, text: 'brandDark' },
  solid: { ground: colors.brand, text: 'onBrand' },
  success: { ground: colors.successTint, text: 'successText' },
  warning: { ground: colors.warningTint, text: 'warningText' },
  danger: { ground: colors.dangerTint, text: 'dangerText' },
};
