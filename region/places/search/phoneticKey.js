/** How a name sounds, written so that its French spelling and a visitor's guess come out alike. */

/** Applied in turn to each word. In the result, `C` is the sound of "ch" and `E` a spoken e. */
const RULES = [
  [/s?ch|sh/g, 'C'],
  [/ph/g, 'f'],
  [/h/g, ''],
  [/gn/g, 'n'],
  [/c(?=[eiy])|(?<=.)z(?=.)|^z/g, 's'],
  [/g(?=[eiy])/g, 'j'],
  [/gu(?=[eiy])/g, 'g'],
  [/qu?|c/g, 'k'],
  // English spellings of French vowels.
  [/ee|ea(?!u)/g, 'i'],
  [/w/g, 'u'],
  [/y/g, 'i'],
  // Endings that are not spoken.
  [/(?<=[^aeiou]i)er$|e[tz]s?$|(?<=^[^aeiou]*)es?$/g, 'E'],
  [/(?<=..)(e?s?|[tdxz]+s?|(?<=r)g)$/g, ''],
  [/x/g, 'ks'],
  [/oi/g, 'oa'],
  [/(ai|ei|e|o)[nm](?=[^aeiouEnm])|(ai|ei|e|o)n$/g, 'an'],
  [/ai|ei|o?eu|E/g, 'e'],
  [/e?au|u/g, 'o'],
  [/(?<=...)s$/g, ''],
];

export const phoneticKeyOf = (words) =>
  words
    .map((word) => RULES.reduce((sound, [from, to]) => sound.replace(from, to), word))
    .join('')
    .replace(/(.)\1+/g, '$1');
