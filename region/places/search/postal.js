/** Takes out of a pasted address what only serves the post, and would match nothing of ours. */
import { DEPARTMENTS } from '../../sources.js';
import { isPostcode, isStreetWord, wordsOf } from '../words.js';
import { inFrench } from './foreignWords.js';

const REGIONS = /(?<=. )((auvergne )?rhone alpes|provence alpes cote d azur|paca)\b/g;
const RIVIERA = /,\s*(c[oô]te d.azur|french riviera)\s*(?=,|$)/gi;
const SORTING_CODES = /\b(cedex \d{1,2}|(bp|cs|tsa) \d+)\b/g;
const COUNTRY_PREFIX = /\bf (?=\d{5}\b)/g;
const SPACED_POSTCODE = new RegExp(`\\b(${Object.keys(DEPARTMENTS).join('|')}) (\\d\\d0)\\b`, 'g');
/** "12-14 rue Royale" is found by its first number. */
const NUMBER_RANGE = /\b(\d{1,4})[-/]\d{1,4}(?=,? +\p{L})/gu;
const PHONE = /\b(t[eé]l\p{L}*|phone)?[.: ]*(\+33[ (0)]*|\b0)[1-9]([ .-]?\d\d){4}\b/giu;
const STARS = /\b[1-5] ?(\*+|[ée]toiles?\b(?= *(,|$))|-?stars?\b)/gi;
const HOUSE_AT_END = /\b\d{1,4}( (bis|ter|[a-k]))?$/;
const LINE_BREAK = /[,;:|()\n\r]| [-–—] /;

export const isPostcodeOfArea = (word) => isPostcode(word) && word.slice(0, 2) in DEPARTMENTS;

const withoutAsides = (text) =>
  text.replace(PHONE, ',').replace(STARS, ' ').replace(RIVIERA, '').replace(NUMBER_RANGE, '$1');

/** The index's `lexicon` tells our postcodes from those of large firms and post boxes ("38001"). */
export function queryWordsOf(text, lexicon) {
  const plain = wordsOf(withoutAsides(text))
    .join(' ')
    .replace(REGIONS, '')
    .replace(SORTING_CODES, '')
    .replace(SPACED_POSTCODE, '$1$2')
    .replace(COUNTRY_PREFIX, '');
  const words = wordsOf(plain).filter((word) => !isPostcodeOfArea(word) || lexicon.find(word) >= 0);
  return inFrench(words, lexicon);
}

/**
 * The lines of a pasted address, as words. A field of one line loses the line breaks, so a street
 * starts a new line too, and takes its number along.
 */
export function linesOf(text, lexicon) {
  const lines = [];
  for (const part of withoutAsides(text).split(LINE_BREAK)) {
    lines.push([]);
    for (const word of queryWordsOf(part, lexicon)) {
      const line = lines.at(-1);
      if (isStreetWord(word) && !line.some(isStreetWord)) {
        const before = line.length > 0 ? line : (lines.at(-2) ?? []);
        const number = before.join(' ').match(HOUSE_AT_END)?.[0].split(' ') ?? [];
        const isHouse = before === line || number.length === before.length;
        lines.push(isHouse ? before.splice(before.length - number.length) : []);
      }
      lines.at(-1).push(word);
    }
  }
  return lines.filter((line) => line.length > 0);
}
