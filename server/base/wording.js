import { inAlps } from '#rules/time.js';

const LOCALES = { fr: 'fr-FR', en: 'en-GB' };

export const moneyText = (cents, language) =>
  new Intl.NumberFormat(LOCALES[language], { style: 'currency', currency: 'EUR' }).format(
    cents / 100,
  );

export const timeText = (instant, language) =>
  inAlps(instant).setLocale(LOCALES[language]).toFormat('ccc d LLL, HH:mm');
