export const NO_BREAK = '\u00A0';

export function formatMinutes(minutes) {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole}${NO_BREAK}min`;
  const rest = whole % 60 === 0 ? [] : [String(whole % 60).padStart(2, '0')];
  return [Math.floor(whole / 60), 'h', ...rest].join(NO_BREAK);
}
