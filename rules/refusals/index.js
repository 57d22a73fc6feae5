import en from './en.js';
import fr from './fr.js';

const TEXTS = { en, fr };

/** A key is a refusal's code, or `code.variant` for another wording of the same code. */
export const isRefusalKey = (key) => Object.hasOwn(en, key);

export const refusalCode = (key) => key.split('.')[0];

export function refusalText(key, language, details = {}) {
  const text = TEXTS[language][key];
  return typeof text === 'function' ? text(details) : text;
}
