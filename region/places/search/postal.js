/** Takes out of a pasted address what only serves the post, and would match nothing of ours. */
import { DEPARTMENTS } from '../../sources.js';
import { isPostcode, wordsOf } from '../words.js';

const REGIONS = /(?<=. )((auvergne )?rhone alpes|provence alpes cote d azur|paca)\b/g;
const RIVIERA = /,\s*(c[oô]te d.azur|french riviera)\s*(?=,|$)/gi;
const SORTING_CODES = /\b(cedex \d{1,2}|(bp|cs|tsa) \d+)\b/g;
const COUNTRY_PREFIX = /\bf (?=\d{5}\b)/g;
const SPACED_POSTCODE = new RegExp(`\\b(${Object.keys(DEPARTMENTS).join('|')}) (\\d\\d0)\\b`, 'g');
/** "12-14 rue Royale" is found by its first number. */
const NUMBER_RANGE = /\b(\d{1,4})[-/]\d{1,4}(?=,? +\p{L})/gu;

export const isPostcodeOfArea = (word) => isPostcode(word) && word.slice(0, 2) in DEPARTMENTS;

/** `isKnown(word)` tells our postcodes from those of large firms and post boxes ("38001"). */
export function queryWordsOf(text, isKnown) {
  const plain = wordsOf(text.replace(RIVIERA, '').replace(NUMBER_RANGE, '$1'))
    .join(' ')
    .replace(REGIONS, '')
    .replace(SORTING_CODES, '')
    .replace(SPACED_POSTCODE, '$1$2')
    .replace(COUNTRY_PREFIX, '');
  return wordsOf(plain).filter((word) => !isPostcodeOfArea(word) || isKnown(word));
}
